import { getServiceDate } from '../../../functions/shared/cityTime.js';
import { MINUTE_MS } from '../../../functions/shared/durations.js';

const MESSAGE = 'First sack of crawfish just hit the pot. Patio is open!';
const LONG_MESSAGE = `${MESSAGE} 🦞 Corn, potatoes and sausage too, and the brass band starts at 7 🎺`;
const LONG_NAME = 'Mémère Thibodeaux’s Crawfish 🦞 Boil & Zydeco Social Aid Club';

export async function captureGoLive({ open, seed, firestore, nowMs }) {
  const city = await seed.addCity();
  const owner = await seed.addUser(city);
  const business = await seed.addBusiness(city, { owner });
  const stats = firestore.doc(`businessStats/${business.id}`);
  await stats.set({ followerCount: 214, recentMessages: ['Band starts in 10', 'Half-price wings'] });
  const app = await open({ user: owner, preferences: { homeCityId: city.id } });

  await app.press('Go Live');
  await app.press('Band starts in 10');
  await app.fill('Message', MESSAGE);
  await app.capture('live-sheet');
  await app.setOnline(false);
  await app.capture('live-sheet-offline');
  await app.setOnline(true);
  await app.fill('Message', '');

  await firestore
    .doc(`businesses/${business.id}`)
    .update({ liveUntil: new Date(nowMs + 85 * MINUTE_MS), liveMessage: MESSAGE });
  await stats.update({
    goLiveDate: getServiceDate(nowMs, city.timezone),
    goLiveCount: 1,
    lastAlertAt: new Date(nowMs - 35 * MINUTE_MS),
  });
  await app.waitForText('2 of 3 left today');
  await app.capture('live-extend');

  await stats.update({ goLiveCount: 3 });
  await app.waitForText('That’s all for today');
  await app.capture('live-limit');

  const truck = await seed.addBusiness(city, { owner, name: 'Roux on Wheels', category: 'food_truck' });
  await app.press('Roux on Wheels');
  await app.waitForText('Where are you set up?');
  await app.capture('live-truck');
  await firestore.doc(`businesses/${truck.id}`).update({ closedDates: [getServiceDate(nowMs, city.timezone)] });
  await app.waitForText('You’re closed today');
  await app.capture('live-truck-closed');

  await app.press('Close');
  await stats.update({ goLiveCount: 1 });
  await app.navigate('Dashboard', { businessId: business.id });
  await app.waitForText('2 of 3 left today');
  await app.capture('live-dashboard');
}

export async function captureGoLiveError({ open, seed }) {
  const city = await seed.addCity();
  const owner = await seed.addUser(city);
  await seed.addBusiness(city, { owner, name: LONG_NAME });
  await seed.addBusiness(city, { owner });
  const app = await open({ user: owner, preferences: { homeCityId: city.id } });
  await app.page.route('**/goLive', (route) => route.abort());

  await app.press('Go Live');
  await app.fill('Message', LONG_MESSAGE);
  await app.press(/^Go$/);
  await app.waitForText('Check your connection');
  await app.capture('live-sheet-error');
  await app.press(/^Close$/);
  await app.waitForText('may still go through');
  await app.capture('live-unconfirmed');
}

export async function captureLiveBanner({ open, seed, firestore, nowMs }) {
  const city = await seed.addCity();
  const member = await seed.addUser(city);
  const business = await seed.addBusiness(city);
  await seed.addFollow(member, business);
  const app = await open({ user: member, preferences: { homeCityId: city.id } });
  await app.press('Following', 'tab');
  await app.waitForText(business.name);
  await app.press('Map', 'tab');

  await firestore
    .doc(`businesses/${business.id}`)
    .update({ liveUntil: new Date(nowMs + 60 * MINUTE_MS), liveMessage: MESSAGE });
  await app.waitForText('The Copper Pelican is live');
  await app.capture('live-banner');
}
