import { screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { DAY_MS } from '../../functions/shared/durations';
import { fillField, press, waitForPersistedText, waitForRemoval } from '../support/interactions';
import { renderApp, seed } from '../support/renderApp';
import { panMap } from '../support/TestMap';
import { getDateAhead, getTimeAhead } from '../support/time';

let city;
let business;

beforeEach(async () => {
  city = await seed.addCity();
  business = await seed.addBusiness(city, { name: "Tujague's" });
});

async function searchFor(query) {
  await press('Search');
  await fillField('Search the city', query);
}

test('a result opens its business page', async () => {
  await renderApp({ city });
  await searchFor('Tujague’s');

  await press("Tujague's");

  expect(await screen.findByRole('heading', { name: "Tujague's" })).toBeOnTheScreen();
});

test('the city on the map is searched, not the home city', async () => {
  const position = { lat: 30.69, lng: -88.04 };
  const bounds = { north: 30.8, south: 30.6, east: -87.9, west: -88.2 };
  // The ID sorts before any other city that covers this position.
  const cityInView = await seed.addCity({
    id: `0${city.id}`,
    name: 'Mobile',
    centerLat: position.lat,
    centerLng: position.lng,
    bounds,
  });
  await seed.addBusiness(cityInView, { name: 'Dauphin Tap' });
  await renderApp({ city });
  await panMap(position);

  await searchFor('dauphin');

  expect(await screen.findByRole('button', { name: 'Dauphin Tap' })).toBeOnTheScreen();
});

test('a search that led somewhere is offered again after a restart', async () => {
  const app = await renderApp({ city });
  await searchFor('tujagues');
  await press("Tujague's");
  await app.restart();

  await press('Search');
  await press('tujagues');

  expect(await screen.findByRole('button', { name: "Tujague's" })).toBeOnTheScreen();
});

test('signing out clears the recent searches', async () => {
  const app = await renderApp({ city, user: await seed.addUser(city) });
  await searchFor('tujagues');
  await press("Tujague's");
  await press('Back');
  await press('Clear search');
  await screen.findByText('Recent');

  await signOut(app.dependencies.firebase.auth);

  await waitForRemoval('Recent');
});

test('an event past the map’s 14 days is found', async () => {
  await seed.addEvent(business, { title: 'Zydeco ball', startMs: Date.now() + 40 * DAY_MS });
  await renderApp({ city });

  await searchFor('zydeco');

  expect(await screen.findByRole('button', { name: 'Zydeco ball' })).toBeOnTheScreen();
});

test('a sold-out special says so', async () => {
  await seed.addSpecial(business, { deal: '$1 oysters', soldOutDate: getDateAhead(1) });
  await renderApp({ city, nowMs: getTimeAhead(1, '17:00') });

  await searchFor('oysters');

  expect(await screen.findByRole('button', { name: 'Happy hour' })).toHaveTextContent(/Sold out/);
});

test('a neighborhood recenters the map', async () => {
  const distantNeighborhood = {
    name: 'Gentilly',
    centerLat: 30.015,
    centerLng: -90.055,
    polygon: [
      { lat: 30.02, lng: -90.06 },
      { lat: 30.02, lng: -90.05 },
      { lat: 30.01, lng: -90.055 },
    ],
  };
  const wideCity = await seed.addCity({ neighborhoods: [distantNeighborhood] });
  await seed.addSpecial(await seed.addBusiness(wideCity, { name: 'Lakeside Tap', lat: 30.015, lng: -90.055 }));
  await renderApp({ city: wideCity, nowMs: getTimeAhead(1, '17:00') });
  await searchFor('gentil');

  await press('Show on the map');

  expect(await screen.findByRole('button', { name: 'Lakeside Tap, on now' })).toBeOnTheScreen();
});

test('a blocked business is left out', async () => {
  const user = await seed.addUser(city);
  await renderApp({ city, user });
  await searchFor('tujagues');
  await screen.findByRole('button', { name: "Tujague's" });

  const block = { userId: user.id, businessId: business.id, businessName: business.name, createdAt: new Date() };
  await seed.addDocument('blocks', { id: `${user.id}_${business.id}`, ...block });

  await waitForRemoval("Tujague's");
  expect(screen.getByText('Nothing found for “tujagues”')).toBeOnTheScreen();
});

test('offline, the businesses that the map had loaded are searched', async () => {
  await seed.addSpecial(business);
  const app = await renderApp({ city });
  await waitForPersistedText(business.id);
  await app.restart({ isOnline: false });

  await searchFor('tujagues');

  expect(await screen.findByRole('button', { name: "Tujague's" })).toBeOnTheScreen();
  expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const app = await renderApp({ city });
  await press('Search');
  await screen.findByText('Around New Orleans');
  await app.setConnected(false);
  await fillField('Search the city', 'tujagues');
  await screen.findByText('We couldn’t load this');
  await app.setConnected(true);

  await press('Try again');

  expect(await screen.findByRole('button', { name: "Tujague's" })).toBeOnTheScreen();
});
