import { HOUR_MS } from '../../../functions/shared/durations.js';
import { PORTS } from '../../settings.js';

const MAX_DRAG_COUNT = 30;
const GUEST_CACHE_KEY = 'flambeau:cache:guest';

function waitUntilLoaded(page) {
  return page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

async function zoomOutAndDrag(page) {
  const y = page.viewportSize().height * 0.45;
  await page.mouse.move(20, y);
  await page.mouse.wheel(0, 1000);
  await page.waitForTimeout(300);
  await page.mouse.down();
  await page.mouse.move(260, y, { steps: 3 });
  await page.mouse.up();
}

// Markers overlap in their transparent margins, which a pointer click would hit.
function pressMarker(page, name) {
  return page.locator(`.maplibregl-marker [aria-label^="${name}"]`).first().dispatchEvent('click');
}

export async function captureMap({ open }) {
  const { page, capture, press, waitForText, setOnline } = await open();
  await waitForText(/\d+ on right now/);
  await waitUntilLoaded(page);
  await capture('map-now');

  await press(/on right now/);
  await capture('map-list');

  await press(/tonight$/i, 'radio');
  await pressMarker(page, 'The Copper Pelican');
  await capture('map-preview');
  await press('Close preview');

  await press('Pick a day');
  await capture('map-day-picker');
  await press(/^Sunday/, 'radio');
  await press('Bars');
  await waitUntilLoaded(page);
  await capture('map-day-and-category');

  await press(/^Filters/);
  await capture('map-filters');
  await press(/^Clear$/);
  await press('Show on the map');

  await press(/^Now$/, 'radio');
  await setOnline(false);
  await waitForText('Showing saved data');
  await capture('map-offline');
}

export async function captureFirstLaunch({ open, seed }) {
  const city = await seed.addCity();
  const { capture, press, waitForText, setOnline } = await open({
    preferences: { homeCityId: city.id, hasSeenLocationIntro: false },
    location: { permission: 'undetermined', promptAnswer: 'denied' },
  });
  await waitForText('What’s on near you');
  await capture('map-location-intro');

  await press('Continue');
  await waitForText('Nothing on here yet');
  await capture('map-empty-location-denied');

  await setOnline(false);
  await press('Search');
  await press('Marigny');
  await waitForText('This will load');
  await capture('map-area-offline');
}

/** Starts the app again with no route to Firestore. `prepareStorage(cacheKey)` first runs in the page. */
async function restartWithoutServer({ page, setOnline }, prepareStorage) {
  await setOnline(false);
  await page.route(
    ({ port }) => Number(port) === PORTS.firestore,
    (route) => route.abort(),
  );
  await page.addInitScript(prepareStorage, GUEST_CACHE_KEY);
  await page.reload();
}

export async function captureUnreachableServer({ open }) {
  const app = await open();
  await restartWithoutServer(app, (cacheKey) => window.localStorage.removeItem(cacheKey));
  await app.page.getByRole('progressbar').waitFor();
  await app.capture('map-loading');
  await app.waitForText('We couldn’t load this');
  await app.capture('map-error');
}

// Edits the saved area, since writing enough businesses to reach the query limit stalls the emulator.
export async function captureTruncatedArea({ open }) {
  const app = await open();
  await app.page.waitForFunction(
    (cacheKey) => window.localStorage[cacheKey]?.includes('mapBusinesses'),
    GUEST_CACHE_KEY,
  );
  await restartWithoutServer(app, (cacheKey) => {
    window.localStorage[cacheKey] = window.localStorage[cacheKey].replaceAll(
      '"isTruncated":false',
      '"isTruncated":true',
    );
  });
  await app.waitForText('Some places weren’t saved');
  await app.capture('map-partly-saved');
}

export async function captureLongContent({ open, seed, nowMs }) {
  const city = await seed.addCity();
  const [business, neighbor] = await Promise.all([
    seed.addBusiness(city, {
      id: `a-${city.id}`,
      name: 'Madame Thibodeaux’s Original Oyster Parlor & Piano Lounge 🎹',
      liveUntil: new Date(nowMs + HOUR_MS),
      liveMessage:
        'The second line just came through and the band is staying for a set. No cover until the keg runs dry 🎺',
    }),
    seed.addBusiness(city, { name: 'Upstairs Comedy Room', category: 'venue' }),
  ]);
  await seed.addSpecial(business, {
    deal: '$1 oysters 🦪, half-price sparkling wine, $6 Sazeracs and $4 local drafts at the bar',
  });
  await seed.addEvent(business, {
    startMs: nowMs - HOUR_MS,
    title: 'An evening of stride piano with special guests',
    cover: 15,
  });
  await seed.addEvent(business, { startMs: nowMs - HOUR_MS, type: 'karaoke', title: 'Piano karaoke' });
  await seed.addEvent(neighbor, { startMs: nowMs - HOUR_MS, type: 'comedy', title: 'Open mic' });

  const { page, capture, press, waitForText } = await open({ preferences: { homeCityId: city.id } });
  await waitForText('2 on right now');
  await capture('map-long-content');
  await pressMarker(page, 'Madame');
  await capture('map-long-preview');
  await press('Close preview');

  const coverageMessage = 'isn’t in this area yet';
  for (let dragCount = 0; dragCount < MAX_DRAG_COUNT; dragCount += 1) {
    if (await page.getByText(coverageMessage).isVisible()) break;
    await zoomOutAndDrag(page);
  }
  await waitForText(coverageMessage);
  await capture('map-outside-coverage');
}
