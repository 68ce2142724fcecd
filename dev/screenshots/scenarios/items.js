import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/durations.js';
import { MAX_ITEM_COUNT } from '../../../functions/shared/limits.js';
import { addOwnedBusiness } from '../../fixtures/ownedBusiness.js';

const WEEK_MS = 7 * DAY_MS;
const MODERATED = { hidden: true, hiddenBy: 'moderator', hiddenReason: 'Unlimited-drink offers aren’t allowed.' };
const TRUCK = { name: 'Roux on Wheels', category: 'food_truck', address: null };

async function seedBusiness(seed, fields) {
  const { owner, business } = await addOwnedBusiness(seed, fields);
  return { user: owner, business, businessId: business.id };
}

/** Returns the interval that starts `dayCount` days and `hourCount` hours after today's 6 PM. */
function buildInterval(nowMs, dayCount, hourCount, durationHours = 2) {
  const startMs = nowMs - 35 * MINUTE_MS + dayCount * DAY_MS + hourCount * HOUR_MS;
  return { startMs, endMs: startMs + durationHours * HOUR_MS };
}

async function seedBar(seed, nowMs) {
  const bar = await seedBusiness(seed);
  const { business } = bar;
  const special = await seed.addSpecial(business, { deal: '$6 Sazeracs, $1 oysters', days: [1, 2, 3, 4, 5] });
  await seed.addSpecial(business, {
    title: 'Red beans Monday 🫘 with smoked sausage and skillet cornbread',
    deal: '$9 a bowl, with a local draft for $3 more',
    kind: 'daily',
    days: [1],
    start: '11:00',
    end: '22:00',
    confirmedAt: new Date(nowMs - 34 * DAY_MS),
  });
  await seed.addSpecial(business, { title: 'Bottomless brunch', deal: '$20 mimosas', days: [0], ...MODERATED });

  const seriesId = `trivia-${business.id}`;
  const event = await seed.addEvent(business, { ...buildInterval(nowMs, 0, 3), seriesId });
  await seed.addEvent(business, { startMs: event.startMs + WEEK_MS, seriesId });
  await seed.addEvent(business, {
    title: 'Brass band',
    cover: 10,
    status: 'cancelled',
    ...buildInterval(nowMs, 1, 3, 4),
  });
  await seed.addEvent(business, {
    title: 'Playoff watch party 🏈 on the big screen, with a crawfish boil at halftime',
    type: 'watch_party',
    ...buildInterval(nowMs, 2, -6, 4),
  });
  await seed.addEvent(business, { title: 'Open bar night', cover: 25, ...buildInterval(nowMs, 20, 2), ...MODERATED });
  return { ...bar, special, event };
}

export async function captureLists({ open, seed, nowMs }) {
  const { user, businessId, event } = await seedBar(seed, nowMs);
  const { capture, navigate, press, scrollTo, setOnline, waitForText } = await open({ user });

  await navigate('Dashboard', { businessId });
  await waitForText('Still correct?');
  await press('Sold out: Happy hour');
  await scrollTo('Still correct?');
  await capture('items-today');
  await press('Undo sold out');

  await navigate('Specials', { businessId });
  await waitForText('Bottomless brunch');
  await capture('items-specials');

  await navigate('Events', { businessId });
  await waitForText('Open bar night');
  await capture('items-events');
  await setOnline(false);
  await capture('items-events-offline');
  await setOnline(true);

  await navigate('EventEditor', { businessId, eventId: event.id });
  await scrollTo('Change following weeks too');
  await capture('items-event-series');
  await press('Delete this and following');
  await capture('items-event-delete');
}

export async function captureEditors({ open, seed }) {
  const { user, businessId } = await seedBusiness(seed);
  const { capture, fill, navigate, press, scrollTo, waitForText } = await open({ user });

  await navigate('Specials', { businessId });
  await waitForText('No specials posted');
  await capture('items-specials-empty');
  await press('New special');
  await fill('Deal', '$6 Sazeracs, $1 oysters, $4 local drafts');
  await capture('items-special-editor');
  await press('Back');
  await capture('items-discard');
  await press('Discard');

  await navigate('EventEditor', { businessId });
  await fill('Title', 'Brass band on the patio');
  await press('Live music');
  await capture('items-event-editor');
  await press('End time');
  await fill('System picker', '18:00');
  await press('Done');
  await press('Repeats weekly', 'switch');
  await press('Post event');
  await scrollTo('Repeats weekly');
  await capture('items-event-error');
  await press('Choose a photo');
  await press('Somewhere else', 'switch');
  await scrollTo('Somewhere else');
  await capture('items-event-photo');
}

export async function captureTruck({ open, seed, nowMs }) {
  const { user, business, businessId } = await seedBusiness(seed, TRUCK);
  const seriesId = `lunch-${businessId}`;
  for (const dayCount of [3, 10, 17]) {
    const location = { label: 'Lafayette Square', lat: 29.948, lng: -90.0704 };
    await seed.addPopup(business, { ...location, ...buildInterval(nowMs, dayCount, -7, 3), seriesId });
  }
  await seed.addPopup(business, buildInterval(nowMs, 1, 0, 4));
  const { page, capture, navigate, press, scrollTo, waitForText } = await open({ user });

  await navigate('Dashboard', { businessId });
  await waitForText('Nothing on today');
  await capture('items-today-empty');
  await press('I’m here');
  await waitForText('Lafayette Square');
  await capture('items-im-here');
  await press('Put me on the map');
  await waitForText('You’re on the map');
  await capture('items-today-truck');
  await page.getByText('You’re on the map').waitFor({ state: 'hidden' });
  await press('I’ve moved');
  await waitForText('This is where you are now');
  await capture('items-moved');
  await press('Close');

  await navigate('Popups', { businessId });
  await press('2 more weeks');
  await capture('items-popups');
  await press('New stop');
  await waitForText('This is where you are now');
  await capture('items-popup-editor');
  await press('Repeats weekly', 'switch');
  await scrollTo('Repeats weekly');
  await press('Post stop');
  await capture('items-popup-confirmation');
}

export async function captureRestrictions({ open, seed, firestore }) {
  const { user, business, businessId } = await seedBusiness(seed, TRUCK);
  await seed.addSpecial(business);
  const { capture, navigate, press, waitForText } = await open({ user, location: { permission: 'denied' } });

  await navigate('ImHere', { businessId });
  await waitForText('Location is off for Flambeau');
  await capture('items-im-here-denied');
  await press('Close');

  await navigate('Popups', { businessId });
  await waitForText('No stops planned');
  await capture('items-popups-empty');
  await navigate('Events', { businessId });
  await waitForText('No events coming up');
  await capture('items-events-empty');

  await navigate('EventEditor', { businessId, eventId: 'deleted' });
  await waitForText('This event is gone');
  await capture('items-event-gone');

  await firestore.doc(`businesses/${businessId}`).update({ 'itemCounts.specials': MAX_ITEM_COUNT.specials });
  await navigate('Specials', { businessId });
  await waitForText('You’ve reached');
  await capture('items-specials-limit');
}
