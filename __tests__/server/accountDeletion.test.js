import { randomUUID } from 'node:crypto';
import { WriteBatch } from 'firebase-admin/firestore';
import { PASSKEY_RP_ID } from '../../dev/settings';
import { syncMapEntry } from '../../functions/src/map/mapEntrySync';
import { createAuthenticator } from '../support/authenticator';
import { createImage } from '../support/images';
import { setUpLiveServer } from '../support/liveServer';

const server = setUpLiveServer();
const { auth, callFunction, deliverTriggers, findDocuments, firestore, goLive, readDocument, seed, fixture } = server;

const MAX_ATTEMPT_COUNT = 30;

let base64;
let member;
let moderator;

beforeAll(async () => {
  base64 = (await createImage().jpeg().toBuffer()).toString('base64');
});

beforeEach(async () => {
  const { lat, lng, geohash } = fixture.business;
  moderator = await seed.addUser(fixture.city, { role: 'moderator' });
  member = await seed.addUser(fixture.city, {
    displayName: randomUUID(),
    role: 'moderator',
    pushToken: randomUUID(),
    notifyNearby: true,
    lastLocation: { lat, lng, geohash, updatedAt: new Date(fixture.startMs) },
  });
  member.phone = `+1 ${Date.now()}`;
});

afterEach(() => jest.restoreAllMocks());

function callAsMember(name, input = {}) {
  return callFunction(name, input, { user: member });
}

async function submitClaim(business) {
  const claim = { businessId: business.id, role: 'Owner', phone: member.phone, proof: { base64 } };
  return (await callAsMember('submitClaim', { claimId: randomUUID(), ...claim })).claimId;
}

async function addApprovedClaim() {
  const business = await seed.addBusiness(fixture.city);
  const claimId = await submitClaim(business);
  await callFunction('decideClaim', { claimId, status: 'approved' }, { user: moderator });
  return { business, claimId };
}

function addCoOwnedBusiness() {
  return seed.addBusiness(fixture.city, { ownerIds: [member.id, fixture.owner.id], claimed: true });
}

async function postContent(business) {
  await seed.addSpecial(business);
  await callAsMember('uploadPhoto', { businessId: business.id, photoId: randomUUID(), purpose: 'gallery', base64 });
  await callAsMember('manageOwners', { action: 'invite', businessId: business.id, requestId: randomUUID() });
  await goLive({ business, user: member });
}

function moderate(user, business, action) {
  const request = { requestId: randomUUID(), businessId: business.id, reason: 'Breaks the rules', ...action };
  return callFunction('moderate', request, { user });
}

async function submitReport() {
  const { id } = fixture.business;
  const report = { businessId: id, targetType: 'business', targetId: id, reason: 'spam', details: '' };
  const reportId = randomUUID();
  await callAsMember('submitReport', { reportId, ...report });
  return reportId;
}

/** Leaves a record of `member` through every feature that stores one. */
async function addRecordsOfEveryFeature() {
  const { challengeId, options } = await callAsMember('startPasskeyRegistration');
  const credential = createAuthenticator().createJSON(`https://${PASSKEY_RP_ID}`, options);
  await callAsMember('finishPasskeyRegistration', { challengeId, credential, platform: 'ios' });
  await callAsMember('startPasskeyRegistration');

  const otherBusiness = await seed.addBusiness(fixture.city);
  await seed.addFollow(member, otherBusiness);
  await seed.addSavedEvent(member, await seed.addEvent(otherBusiness), otherBusiness);
  await seed.addDocument('blocks', { userId: member.id, businessId: otherBusiness.id });
  await goLive();
  await deliverTriggers();

  await submitClaim(otherBusiness);
  await submitReport();
  await postContent((await addApprovedClaim()).business);
  await postContent(await addCoOwnedBusiness());
  await moderate(member, otherBusiness, { action: 'hide', targetType: 'business', targetId: otherBusiness.id });
  await moderate(moderator, await addCoOwnedBusiness(), {
    action: 'revoke_owner',
    targetType: 'owner',
    targetId: member.id,
  });
}

/** Does the work of `syncMapEntryOfBusiness`, since no trigger fires in this project. */
async function syncMapEntries() {
  const businesses = await findDocuments('businesses', { cityId: fixture.city.id });
  await Promise.all(businesses.map(({ id }) => syncMapEntry(server.dependencies, id)));
}

/** Scans every document's ID and fields, and resolves to the collections in which `member` appears. */
async function listCollectionsNamingMember() {
  const identifiers = [member.id, member.email, member.displayName, member.phone, member.pushToken];
  // devOutbox stands in for the external push gateway, and does not exist in production.
  const collections = (await firestore.listCollections()).filter(({ id }) => id !== 'devOutbox');
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const matches = snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => {
      const text = JSON.stringify([document.id, document.data()]);
      return identifiers.some((identifier) => text.includes(identifier));
    });
  return [...new Set(matches.map(({ ref }) => ref.parent.id))].sort();
}

async function hasAuthUser() {
  return (await auth.getUsers([{ uid: member.id }])).users.length > 0;
}

/** Calls deleteAccount with a database that fails after `commitCount` batches. Resolves to whether it finished. */
async function attemptDeletion(commitCount) {
  const { commit } = WriteBatch.prototype;
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit').mockRejectedValue(new Error('Interrupted'));
  for (let index = 0; index < commitCount; index += 1) commitSpy.mockImplementationOnce(commit);
  const [{ status }] = await Promise.allSettled([callAsMember('deleteAccount')]);
  commitSpy.mockRestore();
  return status === 'fulfilled';
}

test('no document names the user afterwards', async () => {
  await addRecordsOfEveryFeature();
  expect(await listCollectionsNamingMember()).toEqual([
    'alertPages',
    'blocks',
    'broadcasts',
    'businesses',
    'claims',
    'follows',
    'mapEntries',
    'moderationLog',
    'nearbyAlertCounts',
    'passkeyChallenges',
    'passkeys',
    'photos',
    'proofs',
    'reports',
    'savedEvents',
    'users',
  ]);

  await callAsMember('deleteAccount');
  await syncMapEntries();

  expect(await listCollectionsNamingMember()).toEqual([]);
  expect(await hasAuthUser()).toBe(false);
});

test('a deletion that is interrupted at each step completes on retry', async () => {
  await addRecordsOfEveryFeature();

  // Each attempt deletes the user's document and commits one more batch.
  let interruptionCount = 0;
  while (interruptionCount < MAX_ATTEMPT_COUNT && !(await attemptDeletion(2))) {
    interruptionCount += 1;
    expect(await hasAuthUser()).toBe(true);
  }
  await syncMapEntries();

  expect(interruptionCount).toBeGreaterThan(10);
  expect(await listCollectionsNamingMember()).toEqual([]);
  expect(await hasAuthUser()).toBe(false);
});

test('a retry after a finished deletion succeeds', async () => {
  await callAsMember('deleteAccount');

  await expect(callAsMember('deleteAccount')).resolves.toEqual({});
});

test('a sole owner’s business stays listed, unclaimed and without its content', async () => {
  const { business } = await addApprovedClaim();
  await postContent(business);

  await callAsMember('deleteAccount');

  const listing = await readDocument(`businesses/${business.id}`);
  expect(listing).toMatchObject({ claimed: false, ownerIds: [], hidden: false, photoUrls: [] });
  expect(listing.liveUntilMs).toBeLessThanOrEqual(server.dependencies.clock.getNowMs());
  for (const collectionName of ['specials', 'photos', 'invitations']) {
    expect(await findDocuments(collectionName, { businessId: business.id })).toEqual([]);
  }
});

test('a co-owned business keeps its content', async () => {
  const business = await addCoOwnedBusiness();
  await postContent(business);

  await callAsMember('deleteAccount');

  expect(await readDocument(`businesses/${business.id}`)).toMatchObject({
    claimed: true,
    ownerIds: [fixture.owner.id],
    photoUrls: [expect.any(String)],
    liveMessage: 'Patio is open',
  });
  expect(await findDocuments('specials', { businessId: business.id })).toHaveLength(1);
});

test('a pending claim is deleted', async () => {
  const claimId = await submitClaim(await seed.addBusiness(fixture.city));

  await callAsMember('deleteAccount');

  expect(await readDocument(`claims/${claimId}`)).toBeNull();
});

test('a decided claim and a report stay without their author', async () => {
  const { claimId } = await addApprovedClaim();
  const reportId = await submitReport();

  await callAsMember('deleteAccount');

  expect(await readDocument(`claims/${claimId}`)).toMatchObject({ status: 'approved', userId: null, phone: null });
  expect(await readDocument(`reports/${reportId}`)).toMatchObject({ reason: 'spam', userId: null });
});

test('another member’s follow and alert record are kept', async () => {
  const follower = await seed.addUser(fixture.city, { pushToken: randomUUID() });
  await seed.addFollow(follower, fixture.business);
  await seed.addFollow(member, fixture.business);
  await goLive();
  await deliverTriggers();

  await callAsMember('deleteAccount');

  const filter = { businessId: fixture.business.id };
  expect(await findDocuments('follows', filter)).toMatchObject([{ userId: follower.id }]);
  expect((await findDocuments('alertPages', filter))[0].userIds).toContain(follower.id);
});

test('a guest cannot call it', async () => {
  await expect(callFunction('deleteAccount', {})).rejects.toMatchObject({ code: 'unauthenticated' });
});
