import { collection, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { fixture, seed, getClient } = setUpRules();

async function seedMemberDocument(collectionName, reader) {
  const { id } = await seed.addDocument(collectionName, {
    userId: fixture.member.id,
    businessId: fixture.business.id,
    status: 'pending',
  });
  return doc(getClient(reader), collectionName, id);
}

describe.each(['claims', 'proofs', 'reports'])('%s', (collectionName) => {
  test.each(['member', 'moderator'])('the %s can read the member’s', async (role) =>
    expectAllowed(getDoc(await seedMemberDocument(collectionName, fixture[role]))),
  );

  test.each(['guest', 'owner'])('the %s cannot read the member’s', async (role) =>
    expectDenied(getDoc(await seedMemberDocument(collectionName, fixture[role]))),
  );

  test.each(['member', 'moderator'])('the %s cannot update one', async (role) =>
    expectDenied(updateDoc(await seedMemberDocument(collectionName, fixture[role]), { status: 'approved' })),
  );

  test('a member cannot create one', () =>
    expectDenied(setDoc(doc(getClient(fixture.member), collectionName, 'new'), { userId: fixture.member.id })));
});

describe('photo metadata', () => {
  test.each(['owner', 'moderator'])('the %s can read it', async (role) =>
    expectAllowed(getDoc(await seedMemberDocument('photos', fixture[role]))),
  );

  test('another owner cannot read it', async () =>
    expectDenied(getDoc(await seedMemberDocument('photos', fixture.otherOwner))));

  test('the owner cannot unhide a photo', async () =>
    expectDenied(updateDoc(await seedMemberDocument('photos', fixture.owner), { hidden: false })));
});

describe('moderationLog', () => {
  test('a moderator can read it', () =>
    expectAllowed(getDocs(collection(getClient(fixture.moderator), 'moderationLog'))));

  test('a member cannot read it', () => expectDenied(getDocs(collection(getClient(fixture.member), 'moderationLog'))));

  test('a moderator cannot edit it', async () =>
    expectDenied(updateDoc(await seedMemberDocument('moderationLog', fixture.moderator), { reason: 'None' })));
});

describe.each([
  'signInCodes',
  'passkeys',
  'rateLimits',
  'broadcasts',
  'alertPages',
  'futureEvents',
  'invitations',
  'photoRenditions',
  'devOutbox',
])('the server-only collection %s', (collectionName) => {
  test('cannot be read by the member that it names', async () =>
    expectDenied(getDoc(await seedMemberDocument(collectionName, fixture.member))));

  test('cannot be written by a moderator', async () =>
    expectDenied(updateDoc(await seedMemberDocument(collectionName, fixture.moderator), { count: 0 })));
});
