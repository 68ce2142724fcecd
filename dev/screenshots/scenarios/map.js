import { buildBusinessDocument } from '../../../functions/shared/businesses.js';
import { HOUR_MS } from '../../../functions/shared/durations.js';
import { PORTS } from '../../settings.js';

const MAX_DRAG_COUNT = 30;

// MAX_RESULT_COUNT of services/mapService.js, which Node cannot import.
const TRUNCATING_BUSINESS_COUNT = 500;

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

export async function captureUnreachableServer({ open }) {
  const { page, capture, waitForText } = await open();
  await page.addInitScript(() => window.localStorage.removeItem('flambeau:cache:guest'));
  await page.route(
    ({ port }) => Number(port) === PORTS.firestore,
    (route) => route.abort(),
  );
  await page.evaluate(() => window.preview.setOnline(false));
  await page.reload();
  await page.getByRole('progressbar').waitFor();
  await capture('map-loading');
  await waitForText('We couldn’t load this');
  await capture('map-error');
}

export async function captureTruncatedArea({ open, seed, firestore, nowMs }) {
  const city = await seed.addCity();
  const batch = firestore.batch();
  for (let index = 0; index < TRUNCATING_BUSINESS_COUNT; index += 1) {
    const listing = {
      name: `Market stall ${index + 1}`,
      category: 'market',
      address: '1100 N Peters St',
      neighborhood: 'French Quarter',
      cityId: city.id,
      timezone: city.timezone,
      // A grid inside one geohash cell.
      lat: 29.9548 + Math.floor(index / 25) * 0.00025,
      lng: -90.0657 + (index % 25) * 0.00015,
    };
    batch.create(firestore.collection('businesses').doc(), buildBusinessDocument(listing, nowMs));
  }
  await batch.commit();

  const { capture, press, waitForText } = await open({ preferences: { homeCityId: city.id } });
  await press('Markets');
  await waitForText('Some places aren’t shown');
  await capture('map-truncated');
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
