import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { getWeekday } from '../../functions/shared/cityTime';
import { getCenter } from '../../functions/shared/geo';
import { press } from '../support/interactions';
import { renderApp, seed } from '../support/renderApp';
import { findMapCenter } from '../support/TestMap';
import { getDateAhead, getTimeAhead } from '../support/time';

const EMPTY_MESSAGE = 'Nothing on here yet — try another time or filter';

test('acceptance 1: a city with no businesses shows the map and the empty-state message', async () => {
  await renderApp({ city: await seed.addCity({ name: 'Biloxi', neighborhoods: [] }) });

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Biloxi')).toBeOnTheScreen();
});

test('acceptance 4: at 18:00, a 21:00 event is absent under Now and present under Later tonight', async () => {
  const city = await seed.addCity();
  const business = await seed.addBusiness(city, { name: 'Blue Heron Room' });
  await seed.addEvent(business, {
    title: 'Brass band',
    startMs: getTimeAhead(1, '21:00'),
    endMs: getTimeAhead(1, '23:00'),
  });
  await renderApp({ city, nowMs: getTimeAhead(1, '18:00') });

  await screen.findByText(EMPTY_MESSAGE);
  expect(screen.queryByRole('button', { name: /Blue Heron Room/ })).not.toBeOnTheScreen();

  await press('Later tonight', 'radio');

  expect(await screen.findByLabelText('Blue Heron Room')).toBeOnTheScreen();
  expect(await screen.findByText(/Brass band/)).toBeOnTheScreen();
});

test('acceptance 5: at 01:00 under Now, the pin shows the previous day’s 22:00 to 02:00 special', async () => {
  const city = await seed.addCity();
  const business = await seed.addBusiness(city, { name: 'The Gaslight Owl' });
  await seed.addSpecial(business, {
    deal: '$3 nightcaps',
    days: [getWeekday(getDateAhead(1))],
    start: '22:00',
    end: '02:00',
  });
  await renderApp({ city, nowMs: getTimeAhead(2, '01:00') });

  await press('The Gaslight Owl, on now');

  expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  expect(screen.getByText('$3 nightcaps')).toBeOnTheScreen();
});

test('acceptance 11: with location denied, the map centers on the home city and a banner offers Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const [city, homeCity] = await Promise.all([seed.addCity(), seed.addCity({ centerLat: 29.92, centerLng: -90.1 })]);
  await renderApp({ city, preferences: { homeCityId: homeCity.id }, location: { permission: 'denied' } });

  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  expect(await findMapCenter()).toEqual(getCenter(homeCity));

  await press('Settings');

  expect(openSettings).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the back button closes the preview card', async () => {
    const city = await seed.addCity();
    await seed.addBusiness(city, { liveUntil: new Date(getTimeAhead(1, '20:00')) });
    await renderApp({ city, nowMs: getTimeAhead(1, '18:00') });
    await press('The Copper Pelican, live');
    await screen.findByRole('button', { name: 'Close preview' });

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('1 on right now')).toBeOnTheScreen();
  });
}
