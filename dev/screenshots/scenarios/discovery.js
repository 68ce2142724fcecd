import { addDays, getServiceDate } from '../../../functions/shared/cityTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/durations.js';
import { DEMO_CITY_ID, getWebBaseUrl } from '../../settings.js';

const DEMO_BAR_ID = 'demo-copper-pelican';
const DEMO_TRUCK_ID = 'demo-roux-on-wheels';

const LONG_NAME = 'Madame Thibodeaux’s Oyster Saloon & Zydeco Social Club 🦪🎺';
const FULL_GALLERY_PHOTO_COUNT = 20;

// Keeps a heading clear of the title bar.
const SCROLL_MARGIN = '128px';

async function scrollToHeading({ page }, name) {
  await page
    .getByRole('heading', { name, exact: true })
    .filter({ visible: true })
    .evaluate((heading, margin) => {
      heading.style.scrollMarginTop = margin;
      heading.scrollIntoView();
    }, SCROLL_MARGIN);
}

export async function captureSearch({ open }) {
  const app = await open();
  await app.press('Search');
  await app.fill('Search the city', 'mar');
  await app.waitForText('Places');
  await app.page.getByRole('progressbar', { includeHidden: true }).waitFor({ state: 'detached' });
  await app.capture('search-results');
  await app.page.keyboard.press('Enter');

  await app.fill('Search the city', 'crawfsih');
  await app.waitForText('Deals and events');
  await app.capture('search-typo');
  await app.fill('Search the city', 'lobster thermidor');
  await app.waitForText('Nothing found');
  await app.capture('search-empty');
  await app.press('Clear search');
  await app.capture('search-suggestions');

  await app.page.route('**/searchCity', () => {});
  await app.fill('Search the city', 'jambalaya');
  await app.capture('search-loading');
  await app.page.route('**/searchCity', (route) => route.abort());
  await app.fill('Search the city', 'sazerac');
  await app.waitForText('We couldn’t search the whole city');
  await app.capture('search-error');

  await app.setOnline(false);
  await app.fill('Search the city', 'oysters');
  await app.waitForText('These results are from');
  await app.capture('search-offline');
  await app.press('The Copper Pelican');
  await app.waitForText('Today’s specials');
  await app.capture('business-offline');
}

export async function captureDemoBusinesses({ open }) {
  const app = await open();
  await app.navigate('Business', { businessId: DEMO_BAR_ID });
  await app.waitForText('Today’s specials');
  await app.capture('business-live');
  await scrollToHeading(app, 'Upcoming events');
  await app.capture('business-events');
  await scrollToHeading(app, 'Hours');
  await app.capture('business-details');
  await app.press('Menu page 1');
  await app.capture('business-menu');
  await app.press('Close');
  await app.press('Photo 2');
  await app.capture('business-gallery');
  await app.press('Close');

  await app.press(/Gulf Coast trivia.*Weekly/);
  await app.waitForText('Other dates');
  await app.capture('event-weekly');
  await scrollToHeading(app, 'About');
  await app.capture('event-other-dates');

  await app.navigate('Business', { businessId: DEMO_TRUCK_ID });
  await app.waitForText('Where to find us');
  await app.capture('business-truck');

  await app.page.goto(`${getWebBaseUrl()}/business/${DEMO_BAR_ID}`);
  await app.capture('share-business');
  await app.press('Gulf Coast trivia', 'link');
  await app.waitForText('Six rounds');
  await app.capture('share-event');
  await app.page.goto(`${getWebBaseUrl()}/event/unknown`);
  await app.capture('share-unavailable');
}

async function seedExceptions(seed, city, nowMs) {
  const today = getServiceDate(nowMs, city.timezone);
  const tonightMs = nowMs + 2 * HOUR_MS + 25 * MINUTE_MS;
  const business = await seed.addBusiness(city, {
    name: LONG_NAME,
    category: 'restaurant',
    hours: [0, 2, 3, 4, 5, 6].flatMap((day) => [
      { day, open: '11:00', close: '14:30' },
      { day, open: '17:00', close: '02:00' },
    ]),
    closedDates: [addDays(today, 2)],
    menuUrls: ['https://www.example.com/menus/dinner.pdf'],
  });
  await seed.addSpecial(business, { soldOutDate: today, confirmedAt: new Date(nowMs - HOUR_MS) });
  await seed.addSpecial(business, {
    title: 'Late-night chargrilled oysters by the dozen, all winter long',
    deal: '$14 a dozen with garlic butter and French bread 🔥',
    start: '22:00',
    end: '02:00',
    confirmedAt: new Date(nowMs - 75 * DAY_MS),
  });
  await seed.addEvent(business, { seriesId: business.id, startMs: tonightMs, status: 'cancelled' });
  await seed.addEvent(business, { seriesId: business.id, startMs: tonightMs + 7 * DAY_MS });
  const closedDayEvent = await seed.addEvent(business, {
    title: 'Sunday fais do-do',
    type: 'live_music',
    startMs: tonightMs + 2 * DAY_MS,
  });
  const cancelledEvent = await seed.addEvent(business, {
    title: 'The Twelfth Annual Krewe of Shuckers Masquerade Ball and Midnight Second Line 🎭',
    type: 'festival',
    cover: 25,
    startMs: tonightMs + 30 * DAY_MS,
    status: 'cancelled',
  });
  return { business, cancelledEvent, closedDayEvent };
}

async function seedFullGallery(seed, firestore, city) {
  const { docs } = await firestore
    .collection('businesses')
    .where('cityId', '==', DEMO_CITY_ID)
    .select('photoUrls')
    .get();
  const photoUrls = docs.flatMap((document) => document.get('photoUrls')).slice(0, FULL_GALLERY_PHOTO_COUNT);
  return seed.addBusiness(city, { name: LONG_NAME, photoUrls });
}

export async function captureBusinessStates({ open, seed, firestore, nowMs }) {
  const city = await seed.addCity();
  const { business, cancelledEvent, closedDayEvent } = await seedExceptions(seed, city, nowMs);
  const unclaimedBusiness = await seed.addBusiness(city, { name: 'Corner Pocket Coffee', category: 'coffee' });
  const galleryBusiness = await seedFullGallery(seed, firestore, city);
  const app = await open({ preferences: { homeCityId: city.id } });

  await app.navigate('Business', { businessId: business.id });
  await app.waitForText('is cancelled');
  await app.capture('business-long');
  await scrollToHeading(app, 'Upcoming events');
  await app.capture('business-exceptions');
  await app.navigate('Event', { eventId: cancelledEvent.id });
  await app.waitForText('This event was cancelled');
  await app.capture('event-cancelled');
  await app.navigate('Event', { eventId: closedDayEvent.id });
  await app.waitForText('This place is closed');
  await app.capture('event-closed-day');

  await app.navigate('Business', { businessId: galleryBusiness.id });
  await app.waitForText('20 photos');
  await app.capture('business-long-photo');
  await scrollToHeading(app, 'Photos');
  await app.capture('business-20-photos');

  await app.navigate('Business', { businessId: unclaimedBusiness.id });
  await app.waitForText('No specials posted');
  await app.capture('business-unclaimed');
  await app.navigate('Business', { businessId: 'removed' });
  await app.waitForText('No longer available');
  await app.capture('business-unavailable');

  await app.page.context().setOffline(true);
  await app.navigate('Business', { businessId: 'pending' });
  await app.capture('business-loading');
  await app.waitForText('We couldn’t load this');
  await app.capture('business-error');
  await app.setOnline(false);
  await app.waitForText('This will load');
  await app.capture('business-offline-uncached');
}
