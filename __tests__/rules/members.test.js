import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getMemberDocumentId } from '../../functions/shared/documents';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import { buildSavedEventCopy } from '../../functions/shared/savedEvents';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { fixture, seed, getClient } = setUpRules();

describe('users', () => {
  const location = { lat: 29.958, lng: -90.065, geohash: '9vrfq3bcde', updatedAt: serverTimestamp() };
  const getProfileRef = (reader, user = fixture.member) => doc(getClient(reader), 'users', user.id);

  async function updateOwnProfile(changes, storedFields) {
    const user = await seed.addUser(fixture.city, storedFields);
    return updateDoc(getProfileRef(user, user), changes);
  }

  test('a member can read their profile', () => expectAllowed(getDoc(getProfileRef(fixture.member))));

  test.each(['guest', 'owner', 'moderator'])('the %s cannot read it', (role) =>
    expectDenied(getDoc(getProfileRef(fixture[role]))),
  );

  test('a moderator cannot update it', () =>
    expectDenied(updateDoc(getProfileRef(fixture.moderator), { notifyLive: false })));

  test('a member cannot delete it', () => expectDenied(deleteDoc(getProfileRef(fixture.member))));

  test('a signed-in user cannot create a profile', () => {
    const user = { id: 'no-profile' };
    return expectDenied(setDoc(getProfileRef(user, user), { role: 'moderator' }));
  });

  test.each([
    ['displayName', { displayName: '🦞'.repeat(MAX_TEXT_LENGTH.displayName) }],
    ['notifyLive', { notifyLive: false }],
    ['a location when opted in', { notifyNearby: true, lastLocation: location }],
  ])('a member can set %s', (subject, changes) => expectAllowed(updateOwnProfile(changes)));

  test('a member can choose another city', async () =>
    expectAllowed(updateOwnProfile({ homeCity: (await seed.addCity()).id })));

  test.each([
    ['role', { role: 'moderator' }],
    ['authId', { authId: 'someone' }],
    ['pushToken', { pushToken: 'token' }],
    ['an overlong displayName', { displayName: 'a'.repeat(MAX_TEXT_LENGTH.displayName + 1) }],
    ['an unknown city', { homeCity: 'atlantis' }],
    ['a location without opting in', { lastLocation: location }],
    ['a postdated location', { notifyNearby: true, lastLocation: { ...location, updatedAt: new Date(2100, 0) } }],
  ])('a member cannot set %s', (subject, changes) => expectDenied(updateOwnProfile(changes)));

  describe('opting out of nearby alerts', () => {
    const optedIn = { notifyNearby: true, lastLocation: { ...location, updatedAt: new Date() } };

    test('is accepted when it deletes the location', () =>
      expectAllowed(updateOwnProfile({ notifyNearby: false, lastLocation: null }, optedIn)));

    test('is refused when it keeps the location', () =>
      expectDenied(updateOwnProfile({ notifyNearby: false }, optedIn)));
  });
});

async function buildSavedEventFields() {
  const event = await seed.addEvent(fixture.business);
  return { eventId: event.id, ...buildSavedEventCopy(event, fixture.business) };
}

describe.each([
  ['follows', 'businessId', async () => ({ businessId: fixture.business.id, isMuted: false })],
  ['blocks', 'businessId', async () => ({ businessId: fixture.business.id, businessName: fixture.business.name })],
  ['savedEvents', 'eventId', buildSavedEventFields],
])('%s', (collectionName, targetField, buildFields) => {
  async function buildDocument(user = fixture.member) {
    const data = { userId: user.id, createdAt: serverTimestamp(), ...(await buildFields()) };
    const id = getMemberDocumentId(user.id, data[targetField]);
    return { data, getRef: (writer) => doc(getClient(writer), collectionName, id) };
  }

  async function createDocument() {
    const document = await buildDocument();
    await setDoc(document.getRef(fixture.member), document.data);
    return document;
  }

  const listDocuments = (reader) =>
    getDocs(query(collection(getClient(reader), collectionName), where('userId', '==', fixture.member.id)));

  test('a member can create their own', () => expectAllowed(createDocument()));

  test('a member can repeat the create', async () => {
    const { data, getRef } = await createDocument();
    await expectAllowed(setDoc(getRef(fixture.member), data));
  });

  test('another user cannot create it', async () => {
    const { data, getRef } = await buildDocument();
    await expectDenied(setDoc(getRef(fixture.owner), data));
  });

  test('a deleted account cannot create one', async () => {
    const deletedUser = { id: 'deleted' };
    const { data, getRef } = await buildDocument(deletedUser);
    await expectDenied(setDoc(getRef(deletedUser), data));
  });

  test('the ID must match the fields', async () => {
    const { data } = await buildDocument();
    await expectDenied(setDoc(doc(getClient(fixture.member), collectionName, `${fixture.member.id}_other`), data));
  });

  test('an unknown field is refused', async () => {
    const { data, getRef } = await buildDocument();
    await expectDenied(setDoc(getRef(fixture.member), { ...data, note: 'padding' }));
  });

  test('a member can list their own', () => expectAllowed(listDocuments(fixture.member)));

  test('another user cannot list them', () => expectDenied(listDocuments(fixture.owner)));

  test('a member can delete their own', async () =>
    expectAllowed(deleteDoc((await createDocument()).getRef(fixture.member))));

  test('another user cannot delete it', async () =>
    expectDenied(deleteDoc((await createDocument()).getRef(fixture.owner))));

  test('a member can look up their own missing one', async () =>
    expectAllowed(getDoc((await buildDocument()).getRef(fixture.member))));

  test('another user cannot learn that it is missing', async () =>
    expectDenied(getDoc((await buildDocument()).getRef(fixture.owner))));
});
