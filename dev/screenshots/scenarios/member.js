import { addDays, getServiceDate, toInstantMs } from '../../../functions/shared/cityTime.js';
import { HOUR_MS } from '../../../functions/shared/durations.js';
import { rebuildUpcomingItems } from '../../../functions/src/items/upcomingItems.js';

const LONG_NAME = 'Madame Delphine’s Sazerac Parlor & Late-Night Oyster Room 🦪';
const LONG_TITLE = 'Second-line brass band showdown with the Tremé All-Stars and special guests 🎺';

async function seedMember({ seed, firestore, nowMs }) {
  const city = await seed.addCity();
  const user = await seed.addUser(city);
  const today = getServiceDate(nowMs, city.timezone);
  const { photoUrls = [] } = (await firestore.doc('businesses/demo-copper-pelican').get()).data() ?? {};

  async function addEvent(business, [dayOffset, time, durationHours], fields) {
    const startMs = toInstantMs(addDays(today, dayOffset), time, city.timezone);
    const event = await seed.addEvent(business, { startMs, endMs: startMs + durationHours * HOUR_MS, ...fields });
    await rebuildUpcomingItems({ firestore, clock: { getNowMs: () => nowMs } }, business.id);
    return event;
  }

  async function addSavedEvent(business, period, fields) {
    const event = await addEvent(business, period, fields);
    await seed.addSavedEvent(user, event, business);
    return event;
  }

  const addBusiness = (name, category, fields) => seed.addBusiness(city, { name, category, ...fields });
  const pelican = await addBusiness('The Copper Pelican', 'bar', { photoUrls });
  return { city, user, pelican, addBusiness, addEvent, addSavedEvent };
}

/** Drags the button `name` to the left with a finger, and resolves to a function that lifts it. */
async function startSwipe(page, name) {
  const box = await page.getByRole('button', { name }).boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getTouchPoints = (distance) => [{ x: box.x + box.width - 20 - distance, y: box.y + box.height / 2 }];
  await sendTouch('touchStart', getTouchPoints(0));
  for (let distance = 20; distance <= 160; distance += 20) await sendTouch('touchMove', getTouchPoints(distance));
  return () => sendTouch('touchEnd', []);
}

export async function captureSchedule(scenario) {
  const { user, pelican, addBusiness, addSavedEvent } = await seedMember(scenario);
  const [yard, heron, boilClub, parlor] = await Promise.all([
    addBusiness('Levee Yard', 'market'),
    addBusiness('Blue Heron Room', 'venue'),
    addBusiness('Bayou Boil Club', 'popup'),
    addBusiness(LONG_NAME, 'restaurant'),
  ]);
  const trivia = await addSavedEvent(pelican, [0, '21:00', 2]);
  const karaoke = await addSavedEvent(pelican, [4, '20:00', 3], { title: 'Karaoke', type: 'karaoke' });
  await addSavedEvent(yard, [0, '15:00', 2], { title: 'Makers market', type: 'market' });
  await addSavedEvent(heron, [0, '18:00', 2], { title: 'Brass band', type: 'live_music', cover: 10 });
  await addSavedEvent(boilClub, [1, '13:00', 4], { title: 'Crawfish boil', type: 'festival', cover: null });
  await addSavedEvent(parlor, [2, '22:30', 2], { title: LONG_TITLE, type: 'live_music', cover: 12.5 });
  await addSavedEvent(heron, [3, '19:00', 2], { title: 'Open mic', type: 'comedy', status: 'cancelled' });
  await addSavedEvent(yard, [3, '20:00', 2], { title: 'Night market', type: 'market', hidden: true });
  await addSavedEvent(heron, [-1, '20:00', 2], { title: 'Vinyl night', type: 'dj' });
  await addSavedEvent(heron, [25, '20:00', 2], { title: 'Carnival ball', type: 'dj' });

  const app = await scenario.open({ user });
  await app.navigate('Event', { eventId: trivia.id });
  await app.press('Remind me', 'switch');
  await app.page.getByRole('button', { name: 'Add to calendar' }).scrollIntoViewIfNeeded();
  await app.capture('schedule-reminder');
  await app.press('Back');
  await app.press('Schedule', 'tab');
  await app.waitForText('Reminder at 8:30 PM');
  await app.capture('schedule-loaded');

  await app.press(/^Sunday, .*1 event/);
  await app.capture('schedule-long-content');
  await app.page.getByRole('button', { name: /^Thursday, .*0 events/ }).click();
  await app.capture('schedule-empty-day');

  await app.press(/^Friday, .*3 events/);
  await app.page.getByText('Brass band', { exact: true }).hover();
  await app.page.mouse.wheel(0, 3000);
  await app.capture('schedule-past');
  await app.page.mouse.wheel(0, -3000);
  await app.page.getByRole('button', { name: /^Makers market/ }).hover();

  const endSwipe = await startSwipe(app.page, /^Makers market/);
  await app.capture('schedule-swipe');
  await endSwipe();
  await app.waitForText('Removed Makers market');
  await app.capture('schedule-undo');
  await app.page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });

  await scenario.firestore.doc(`events/${karaoke.id}`).delete();
  await app.waitForText('Event removed');
  await app.setOnline(false);
  await app.capture('schedule-removed-offline');
}

export async function captureFollowing(scenario) {
  const { seed, firestore, nowMs } = scenario;
  const { user, pelican, addBusiness, addEvent } = await seedMember(scenario);
  const [marisol, heron, truck, parlor, hiddenBar, blockedBar] = await Promise.all([
    addBusiness('Casa Marisol', 'restaurant'),
    addBusiness('Blue Heron Room', 'venue'),
    addBusiness('Roux on Wheels', 'food_truck'),
    addBusiness(LONG_NAME, 'coffee'),
    addBusiness('Hidden bar', 'bar', { hidden: true }),
    addBusiness('Daiquiri Depot', 'bar'),
  ]);
  const liveMessage = 'First sack of crawfish just hit the pot. Patio is open!';
  await firestore.doc(`businesses/${pelican.id}`).update({ liveUntil: new Date(nowMs + 1.5 * HOUR_MS), liveMessage });
  await seed.addSpecial(marisol, { deal: '$5 frozen margaritas' });
  await addEvent(heron, [1, '20:00', 2], { title: 'Brass band', type: 'live_music', cover: 10 });
  await Promise.all([pelican, marisol, truck, parlor, hiddenBar].map((business) => seed.addFollow(user, business)));
  await seed.addFollow(user, heron, { isMuted: true });

  const app = await scenario.open({ user, notifications: { permission: 'granted' } });
  await app.press('Following', 'tab');
  await app.waitForText('Live now');
  await app.capture('following-loaded');
  await app.page.getByText('Casa Marisol').last().hover();
  await app.page.mouse.wheel(0, 3000);
  await app.capture('following-unavailable');

  for (const business of [blockedBar, parlor]) {
    await app.navigate('Business', { businessId: business.id });
    await app.press('Block this place');
    if (business === parlor) await app.capture('following-block-confirmation');
    await app.press(/^Block$/);
    await app.waitForText('Unblock this place');
    await app.press('Back');
  }
  await app.navigate('BlockedBusinesses');
  await app.capture('following-blocked');
  await app.press('Back');

  await app.navigate('Business', { businessId: heron.id });
  await app.page.getByRole('button', { name: 'Block this place' }).scrollIntoViewIfNeeded();
  await app.capture('following-mute');
}

export async function captureWithoutAlerts(scenario) {
  const { user, pelican, addSavedEvent } = await seedMember(scenario);
  const trivia = await addSavedEvent(pelican, [0, '21:00', 2]);
  await scenario.seed.addFollow(user, pelican);

  const app = await scenario.open({ user, notifications: { permission: 'denied' } });
  await app.navigate('Event', { eventId: trivia.id });
  await app.press('Remind me', 'switch');
  await app.page.getByRole('button', { name: 'Add to calendar' }).scrollIntoViewIfNeeded();
  await app.capture('schedule-reminder-denied');
  await app.press('Back');
  await app.press('Following', 'tab');
  await app.waitForText('Alerts are off');
  await app.setOnline(false);
  await app.capture('following-offline-alerts-off');
  await app.press(/^The Copper Pelican/);
  await app.capture('following-button-offline');
}

export async function captureEmptyLists(scenario) {
  const { city, user } = await seedMember(scenario);
  const app = await scenario.open({ preferences: { homeCityId: city.id } });
  await app.press('Schedule', 'tab');
  await app.capture('schedule-guest');
  await app.press('Following', 'tab');
  await app.capture('following-guest');

  await app.setOnline(false);
  await app.signIn(user);
  await app.press('Schedule', 'tab');
  await app.capture('schedule-offline-uncached');
  // The device reports a connection while Firestore still has none.
  await app.page.evaluate(() => window.preview.dependencies.network.setOnline(true));
  await app.capture('schedule-loading');
  await app.press('Following', 'tab');
  await app.capture('following-loading');
  await app.waitForText('We couldn’t load this');
  await app.capture('following-error');
  await app.press('Schedule', 'tab');
  await app.capture('schedule-error');
  await app.setOnline(true);

  await app.navigate('BlockedBusinesses');
  await app.waitForText('Nothing blocked');
  await app.capture('following-blocked-empty');
  await app.press('Back');
  await app.press('Schedule', 'tab');
  await app.waitForText('Nothing saved yet');
  await app.setOnline(false);
  await app.capture('schedule-empty-offline');
}
