import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { formatDate } from '../../functions/shared/cityTime';
import { setMapFocus } from '../../stores/mapFocusStore';
import { press, waitForPersistedText, waitForRemoval } from '../support/interactions';
import { buildSpecial } from '../support/mapModels';
import { firestore, renderApp, seed } from '../support/renderApp';
import { findMapCenter, panMap, pressMap } from '../support/TestMap';
import { getDateAhead, getTimeAhead } from '../support/time';

const USER_POSITION = { lat: 29.9577, lng: -90.0648 };
const FAR_POSITION = { lat: 30.02, lng: -89.95 };
const EMPTY_MESSAGE = /^Nothing on here yet/;

// Writes the map's copy of a daily 16:00 to 19:00 special directly, which saves a trigger per business.
function addBusinessWithSpecial(city, { special, ...fields } = {}) {
  const upcomingItems = { specials: [buildSpecial(special)], events: [], popups: [], isTruncated: false };
  return seed.addBusiness(city, { upcomingItems, hasUpcomingItems: true, ...fields });
}

function renderMap(options) {
  return renderApp({ nowMs: getTimeAhead(1, '18:35'), location: { position: USER_POSITION }, ...options });
}

function findMarker(name) {
  return screen.findByLabelText(`${name}, on now`);
}

let city;

beforeEach(async () => {
  city = await seed.addCity();
});

describe('results', () => {
  test('rows show the deal and when it ends, nearest first', async () => {
    await addBusinessWithSpecial(city, { id: `a${city.id}`, name: 'Far Bar', lng: -90.071 });
    await addBusinessWithSpecial(city, { id: `b${city.id}`, name: 'Near Bar' });
    await renderMap({ city });

    await screen.findByText('2 on right now');

    const rows = await screen.findAllByRole('button', { name: /\$1 oysters/ });
    expect(rows[0]).toHaveTextContent(/Near Bar.*0\.1 mi.*Ends in 25 min/);
    expect(rows[1]).toHaveTextContent(/Far Bar.*0\.4 mi/);
  });

  test('a viewport at longitude -90.001 includes a business at -89.999, with no geohash prefix in common', async () => {
    await addBusinessWithSpecial(city, { name: 'Across The Meridian', lat: 29.96, lng: -89.999 });

    await renderMap({ city, location: { position: { lat: 29.96, lng: -90.001 } } });

    expect(await findMarker('Across The Meridian')).toBeOnTheScreen();
  });

  test('a truck is at its stop, far from its stored position', async () => {
    const truck = await seed.addBusiness(city, { name: 'Roux on Wheels', category: 'food_truck', ...FAR_POSITION });
    const stop = await seed.addPopup(truck, { startMs: getTimeAhead(1, '17:00'), endMs: getTimeAhead(1, '21:00') });

    await renderMap({ city });

    expect((await findMarker('Roux on Wheels')).props.coordinate).toEqual({ latitude: stop.lat, longitude: stop.lng });
  });

  test('a business that closes for the day leaves the open map', async () => {
    const business = await addBusinessWithSpecial(city);
    await renderMap({ city });
    await press('The Copper Pelican, on now');

    await firestore.doc(`businesses/${business.id}`).update({ closedDates: [getDateAhead(1)] });

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the preview card', () => {
  beforeEach(async () => {
    await addBusinessWithSpecial(city, { id: `a${city.id}` });
  });

  test('opens the business page', async () => {
    await renderMap({ city });
    await press('The Copper Pelican, on now');

    await press(/Bar · French Quarter/);

    expect(await screen.findByRole('heading', { name: 'The Copper Pelican' })).toBeOnTheScreen();
  });

  test('gives directions to the marker', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderMap({ city });
    await press('The Copper Pelican, on now');

    await press('Directions');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`${city.centerLat},${city.centerLng}`));
  });

  test('closes on a tap on the map', async () => {
    await renderMap({ city });
    await press('The Copper Pelican, on now');

    await pressMap(USER_POSITION);

    expect(await screen.findByText('1 on right now')).toBeOnTheScreen();
  });

  test('pages through businesses at one position', async () => {
    await addBusinessWithSpecial(city, { id: `b${city.id}`, name: 'Upstairs Room' });
    await renderMap({ city });
    await press('2 places, some on now');

    await press('Next place here, showing 1 of 2');

    expect(await screen.findByText('Upstairs Room')).toBeOnTheScreen();
  });

  test('pages from a live marker to the business that it covers', async () => {
    await seed.addBusiness(city, { name: 'Upstairs Room', liveUntil: new Date(getTimeAhead(1, '20:00')) });
    await renderMap({ city });
    await screen.findByText('2 on right now');
    await press('Upstairs Room, live');

    await press('Next place here, showing 1 of 2');

    expect(await screen.findByText('The Copper Pelican')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('a category chip adds a listing with nothing posted', async () => {
    await seed.addBusiness(city, { name: 'Marlowe Coffee', category: 'coffee' });
    await renderMap({ city });
    await screen.findByText(EMPTY_MESSAGE);

    await press('Coffee');

    expect(await screen.findByLabelText('Marlowe Coffee')).toBeOnTheScreen();
  });

  test('a picked day with Free entry shows only that day’s free event', async () => {
    const business = await addBusinessWithSpecial(city, { name: 'Paid Bar', lng: -90.07 });
    const venue = await seed.addBusiness(city, { name: 'Free Venue' });
    await seed.addEvent(venue, { startMs: getTimeAhead(4, '20:00'), cover: 0 });
    await renderMap({ city });
    await press('Pick a day');
    await press(formatDate(getDateAhead(4), 'dddd, MMMM D'), 'radio');
    await screen.findByLabelText(business.name);

    await press('Filters');
    await press('Free entry', 'switch');
    await press('Show on the map');

    expect(await screen.findByLabelText('Free Venue')).toBeOnTheScreen();
    expect(screen.queryByLabelText(business.name)).not.toBeOnTheScreen();
  });

  test('Following leaves only followed businesses', async () => {
    const user = await seed.addUser(city);
    await seed.addFollow(user, await addBusinessWithSpecial(city, { name: 'Followed Bar' }));
    await addBusinessWithSpecial(city, { name: 'Other Bar', lng: -90.07 });
    await renderMap({ city, user });
    await screen.findByText('2 on right now');

    await press('Filters');
    await press('Following', 'switch');
    await press('Show on the map');

    await screen.findByText('1 on right now');
    expect(await findMarker('Followed Bar')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('a pan to another city shows it in its own timezone', async () => {
    const position = { lat: 47.6, lng: -122.33 };
    const westernCity = await seed.addCity({
      // Sorts before any other city that covers this position.
      id: `0${city.id}`,
      centerLat: position.lat,
      centerLng: position.lng,
      timezone: 'America/Los_Angeles',
      bounds: { north: 47.7, south: 47.5, east: -122.2, west: -122.4 },
    });
    await addBusinessWithSpecial(westernCity);
    await renderMap({ city });

    await panMap(position);

    expect(await screen.findByText('Until 7 PM')).toBeOnTheScreen();
  });

  test('outside every city, the sheet leads back', async () => {
    await renderMap({ city });
    await panMap({ lat: 10, lng: -40 });

    await press('Back to New Orleans');

    await waitFor(async () => expect(await findMapCenter()).toEqual(USER_POSITION));
  });

  test('a focus request centers the map on its bounds', async () => {
    await renderMap({ city });

    act(() => setMapFocus({ bounds: { north: 30, south: 29.5, east: -90, west: -90.5 } }));

    await waitFor(async () => expect(await findMapCenter()).toEqual({ lat: 29.75, lng: -90.25 }));
  });
});

describe('saved data', () => {
  test('an offline restart shows the last area under a banner', async () => {
    await addBusinessWithSpecial(city, { name: 'Lakefront Bar', ...FAR_POSITION });
    const app = await renderMap({ city });
    await panMap(FAR_POSITION);
    await waitForPersistedText('Lakefront Bar');

    await app.restart({ isOnline: false });

    expect(await findMarker('Lakefront Bar')).toBeOnTheScreen();
    expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
  });

  test('offline, an area that never loaded is not called empty', async () => {
    const app = await renderMap({ city });
    await screen.findByText(EMPTY_MESSAGE);
    await app.setOnline(false);

    await panMap(FAR_POSITION);

    expect(await screen.findByText('This will load as soon as you’re back online.')).toBeOnTheScreen();
  });
});

describe('the first launch', () => {
  const INTRO_TITLE = 'What’s on near you';
  const firstLaunch = {
    preferences: { hasSeenLocationIntro: false },
    location: { permission: 'undetermined', position: USER_POSITION },
  };

  test('Continue asks for the location and centers the map on the user', async () => {
    await renderMap({ city, ...firstLaunch });

    await press('Continue');

    await waitFor(async () => expect(await findMapCenter()).toEqual(USER_POSITION));
  });

  test('Not now asks nothing, and the explanation does not return', async () => {
    const app = await renderMap({ city, ...firstLaunch });
    await press('Not now');
    await waitForRemoval(INTRO_TITLE);
    expect(await app.dependencies.location.getPermission()).toBe('undetermined');

    await app.restart();

    expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
    expect(screen.queryByText(INTRO_TITLE)).not.toBeOnTheScreen();
  });
});
