import { randomUUID } from 'node:crypto';
import { SAMPLE_PHOTO } from '../../dev/fakes/fakePhotoPicker';
import { addClaim } from '../../dev/fixtures/moderationDocuments';
import { setUpServer } from '../support/server';

const { firestore, seed, callFunction, findDocuments, readDocument } = setUpServer();

let city;
let business;
let claimant;
let moderator;

beforeEach(async () => {
  city = await seed.addCity();
  [business, claimant, moderator] = await Promise.all([
    seed.addBusiness(city),
    seed.addUser(city),
    seed.addUser(city, { role: 'moderator', displayName: 'Night moderator' }),
  ]);
});

async function submitClaim(fields, user = claimant) {
  const input = { claimId: randomUUID(), role: 'Owner', phone: '504 555 0142', proof: SAMPLE_PHOTO, ...fields };
  const { claimId } = await callFunction('submitClaim', input, { user });
  return readDocument(`claims/${claimId}`);
}

function buildListing(fields) {
  const location = { lat: 29.9612, lng: -90.0521, label: '2300 Royal St' };
  return { cityId: city.id, name: 'Levee Yard', category: 'bar', location, ...fields };
}

const approveClaim = (claim, user = moderator) =>
  callFunction('decideClaim', { claimId: claim.id, status: 'approved' }, { user });

const rejectClaim = (claim, reason = 'The photo is unreadable.') =>
  callFunction('decideClaim', { claimId: claim.id, status: 'rejected', reason }, { user: moderator });

const findOwnClaims = () => findDocuments('claims', { userId: claimant.id });

describe('submitClaim', () => {
  test('stores a pending claim with a proof that names the claimant', async () => {
    const claim = await submitClaim({ businessId: business.id });

    expect(claim).toMatchObject({ status: 'pending', businessName: business.name, userId: claimant.id });
    expect(await readDocument(claim.proofUrl)).toMatchObject({ userId: claimant.id, bytes: expect.any(Buffer) });
  });

  test('a retry stores one claim', async () => {
    const input = { claimId: randomUUID(), listing: buildListing() };
    await submitClaim(input);
    await submitClaim(input);

    expect(await findOwnClaims()).toHaveLength(1);
  });

  test('concurrent submissions leave one pending claim per user and business', async () => {
    await Promise.allSettled([submitClaim({ businessId: business.id }), submitClaim({ businessId: business.id })]);

    expect(await findOwnClaims()).toHaveLength(1);
  });

  test('refuses a claimed business', async () => {
    const claimedBusiness = await seed.addBusiness(city, { owner: moderator });

    await expect(submitClaim({ businessId: claimedBusiness.id })).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  test('refuses a business that a moderator has hidden', async () => {
    const hiddenBusiness = await seed.addBusiness(city, { hidden: true, hiddenReason: 'Spam' });

    await expect(submitClaim({ businessId: hiddenBusiness.id })).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a deleted account', async () => {
    await firestore.doc(`users/${claimant.id}`).delete();

    await expect(submitClaim({ businessId: business.id })).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test.each([
    ['a blank role', { role: '  ' }],
    ['a short phone number', { phone: '555' }],
    ['no proof', { proof: null }],
    ['a proof that is not an image', { proof: { base64: 'bm90IGFuIGltYWdl' } }],
    ['no business', { businessId: undefined }],
    ['a status of its own', { status: 'approved' }],
  ])('refuses %s and stores nothing', async (_, fields) => {
    await expect(submitClaim({ businessId: business.id, ...fields })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
    expect(await findOwnClaims()).toEqual([]);
  });

  test('accepts a new claim after a rejection', async () => {
    await rejectClaim(await submitClaim({ businessId: business.id }));

    expect(await submitClaim({ businessId: business.id })).toMatchObject({ status: 'pending' });
  });
});

describe('a new listing', () => {
  const readBusiness = (claim) => readDocument(`businesses/${claim.businessId}`);

  test('is hidden and unclaimed while its claim is pending', async () => {
    const claim = await submitClaim({ listing: buildListing() });

    expect(await readBusiness(claim)).toMatchObject({ hidden: true, claimed: false, neighborhood: 'Marigny' });
  });

  test('becomes visible on approval', async () => {
    const claim = await submitClaim({ listing: buildListing() });
    await approveClaim(claim);

    expect(await readBusiness(claim)).toMatchObject({ hidden: false, ownerIds: [claimant.id] });
  });

  test('stays hidden on rejection', async () => {
    const claim = await submitClaim({ listing: buildListing() });
    await rejectClaim(claim);

    expect(await readBusiness(claim)).toMatchObject({ hidden: true, ownerIds: [] });
  });

  test('of a food truck stores neither its address nor its position', async () => {
    const claim = await submitClaim({ listing: buildListing({ category: 'food_truck' }) });

    expect(JSON.stringify([claim, await readBusiness(claim)])).not.toMatch(/2300 Royal|29\.9612/);
  });

  test('is refused outside the city', async () => {
    const listing = buildListing({ location: { lat: 30.45, lng: -91.19, label: 'Baton Rouge' } });

    await expect(submitClaim({ listing })).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('can be corrected by its author after a rejection', async () => {
    const claim = await submitClaim({ listing: buildListing() });
    await rejectClaim(claim);
    await submitClaim({ businessId: claim.businessId, listing: buildListing({ name: 'The Levee Yard' }) });

    expect(await readBusiness(claim)).toMatchObject({ name: 'The Levee Yard', hidden: true });
  });

  test('cannot be claimed by another member', async () => {
    const { businessId } = await submitClaim({ listing: buildListing() });

    await expect(submitClaim({ businessId }, await seed.addUser(city))).rejects.toMatchObject({ code: 'not-found' });
  });

  test('cannot replace a public listing', async () => {
    await expect(submitClaim({ businessId: business.id, listing: buildListing() })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('decideClaim', () => {
  let claim;

  beforeEach(async () => {
    claim = await addClaim(seed, { user: claimant, business });
  });

  test('approval makes the claimant the owner', async () => {
    await approveClaim(claim);

    expect(await readDocument(`businesses/${business.id}`)).toMatchObject({ claimed: true, ownerIds: [claimant.id] });
  });

  test('approval rejects the competing claims', async () => {
    const competingClaim = await addClaim(seed, { user: await seed.addUser(city), business });
    await approveClaim(claim);

    expect(await readDocument(`claims/${competingClaim.id}`)).toMatchObject({
      status: 'rejected',
      reason: expect.any(String),
    });
  });

  test('concurrent approvals of competing claims approve one', async () => {
    const competingClaim = await addClaim(seed, { user: await seed.addUser(city), business });
    await Promise.allSettled([approveClaim(claim), approveClaim(competingClaim)]);

    expect(await findDocuments('claims', { businessId: business.id, status: 'approved' })).toHaveLength(1);
  });

  test('approval does not unhide a business that a moderator has hidden', async () => {
    await firestore.doc(`businesses/${business.id}`).update({ hidden: true, hiddenReason: 'Spam' });
    await approveClaim(claim);

    expect(await readDocument(`businesses/${business.id}`)).toMatchObject({ hidden: true });
  });

  test('rejection stores the reason', async () => {
    await rejectClaim(claim, 'The license has expired.');

    expect(await readDocument(`claims/${claim.id}`)).toMatchObject({
      status: 'rejected',
      reason: 'The license has expired.',
    });
  });

  test('rejection needs a reason', async () => {
    await expect(rejectClaim(claim, ' ')).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('a repeated decision is logged once, with the moderator', async () => {
    await approveClaim(claim);
    await approveClaim(claim);

    expect(await findDocuments('moderationLog', { businessId: business.id })).toMatchObject([
      { action: 'approve_claim', userId: moderator.id, moderatorName: 'Night moderator' },
    ]);
  });

  test('a decided claim cannot be decided the other way', async () => {
    await rejectClaim(claim);

    await expect(approveClaim(claim)).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  test('a member cannot decide', async () => {
    await expect(approveClaim(claim, await seed.addUser(city))).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('a moderator cannot decide their own claim', async () => {
    const ownClaim = await addClaim(seed, { user: moderator, business });

    await expect(approveClaim(ownClaim)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
