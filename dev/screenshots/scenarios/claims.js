import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/durations.js';
import { addClaim } from '../../fixtures/moderationDocuments.js';
import { DEMO_CITY_ID } from '../../settings.js';

const LONG_NAME = 'Big Mama Ruby’s Red Beans 🍲 Brass Band & Second Line Society';

export async function captureClaimFlow({ open, seed, firestore, nowMs }) {
  const city = await seed.addCity();
  const user = await seed.addUser(city, {
    displayName: 'Demo member',
    email: `member-${city.id.slice(0, 4)}@example.com`,
  });
  const business = await seed.addBusiness(city, { name: 'Levee Yard', address: '418 Decatur St' });
  const longBusiness = await seed.addBusiness(city, { name: LONG_NAME, category: 'venue' });
  await seed.addBusiness(city, {
    name: 'Levee Bakery',
    category: 'coffee',
    ownerIds: ['another-owner'],
    claimed: true,
  });
  await seed.addBusiness(city, { name: 'Tacos on the Levee', category: 'food_truck', address: null, owner: user });
  const claim = await addClaim(seed, { user, business: longBusiness, createdAt: new Date(nowMs - 2 * HOUR_MS) });
  const claimRef = firestore.doc(`claims/${claim.id}`);
  const app = await open({ user, preferences: { homeCityId: city.id } });

  await app.press('Profile', 'tab');
  await app.waitForText('Claim in review');
  await app.capture('claims-my-businesses');

  await app.press('Add or claim a business');
  await app.capture('claims-find');
  await app.fill('Search by business name', 'levee');
  await app.waitForText('Levee Bakery');
  await app.capture('claims-find-results');
  await app.press('Levee Bakery');
  await app.waitForText('is already claimed');
  await app.capture('claims-already-claimed');
  await app.press('Report');
  await app.capture('claims-report');
  await app.press('Close');
  await app.press(/^Back$/);
  await app.fill('Search by business name', 'Zydeco Joe');
  await app.waitForText('No listing for');
  await app.capture('claims-find-empty');

  await app.navigate('Business', { businessId: business.id });
  await app.page.getByRole('button', { name: 'Claim this business' }).scrollIntoViewIfNeeded();
  await app.capture('claims-card');
  await app.press('Claim this business');
  await app.press('Submit claim');
  await app.capture('claims-form-errors');
  await app.press(/^Owner$/);
  await app.fill('Business phone', '(504) 555-0142');
  await app.press('Choose a photo');
  await app.capture('claims-form');
  await app.setOnline(false);
  await app.capture('claims-form-offline');
  await app.setOnline(true);

  await app.navigate('ClaimStatus', { claimId: claim.id });
  await app.waitForText('We’re reviewing your claim');
  await app.capture('claims-status-pending');
  const reason = 'The permit in the photo is for another address. Send one that names this location.';
  await claimRef.update({ status: 'rejected', reason, decidedAt: new Date(nowMs - 5 * MINUTE_MS) });
  await app.waitForText(reason);
  await app.capture('claims-status-rejected');
  await app.press('Fix and resubmit');
  await app.waitForText('Why your last claim');
  await app.capture('claims-resubmit');
  await claimRef.update({ status: 'approved', reason: null });
  await app.navigate('ClaimStatus', { claimId: claim.id });
  await app.waitForText('It’s all yours');
  await app.capture('claims-status-approved');
}

export async function captureNewListing({ open, seed, firestore }) {
  const user = await seed.addUser({ id: DEMO_CITY_ID });
  const neighbor = (await firestore.doc('businesses/demo-copper-pelican').get()).data();
  const app = await open({ user, location: { position: { lat: neighbor.lat, lng: neighbor.lng } } });

  await app.navigate('NewListing', { name: 'Copper Pelican Lounge' });
  await app.press(/^Bar$/);
  await app.capture('claims-new-listing');

  await app.press(/^Address$/);
  await app.waitForText(/^Near /);
  await app.capture('location-pin');
  await app.fill('Search for an address', '620 Royal Street');
  await app.waitForText('620 Royal St');
  await app.waitForText('Drop a pin instead');
  await app.capture('location-results');
  await app.fill('Search for an address', '9 Poydras Wharf');
  await app.waitForText('No address found');
  await app.capture('location-no-results');
  await app.press('Clear search');
  await app.press('Use this location');
  await app.scrollTo('This may already be listed');
  await app.capture('claims-similar-listing');
}
