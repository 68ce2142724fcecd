import { getMemberDocumentId } from '../../functions/shared/documents';
import { setUpServer } from '../support/server';

const { firestore, functions, seed, readDocument, recordChange } = setUpServer();

let business;

beforeEach(async () => {
  business = await seed.addBusiness(await seed.addCity());
});

function recordFollowChange(userId, write) {
  return recordChange(`follows/${getMemberDocumentId(userId, business.id)}`, write);
}

const recordFollow = (userId) => recordFollowChange(userId, () => seed.addFollow({ id: userId }, business));
const recordUnfollow = (userId) => recordFollowChange(userId, (followRef) => followRef.delete());
const readStats = () => readDocument(`businessStats/${business.id}`);

test('each follow is counted', async () => {
  await functions.onFollowWritten.run(await recordFollow('first'));
  await functions.onFollowWritten.run(await recordFollow('second'));

  expect(await readStats()).toMatchObject({ followerCount: 2 });
});

test('a trigger delivered twice counts once', async () => {
  const change = await recordFollow('first');

  await Promise.all([functions.onFollowWritten.run(change), functions.onFollowWritten.run(change)]);

  expect(await readStats()).toMatchObject({ followerCount: 1 });
});

test('an unfollow delivered before its follow leaves no follower', async () => {
  const followChange = await recordFollow('first');

  await functions.onFollowWritten.run(await recordUnfollow('first'));
  await functions.onFollowWritten.run(followChange);

  expect(await readStats()).toMatchObject({ followerCount: 0 });
});

test('counting keeps the other statistics', async () => {
  await firestore.doc(`businessStats/${business.id}`).set({ goLiveCount: 2 });

  await functions.onFollowWritten.run(await recordFollow('first'));

  expect(await readStats()).toMatchObject({ followerCount: 1, goLiveCount: 2 });
});
