import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { getWebBaseUrl } from '../../dev/settings';
import { formatDate } from '../../functions/shared/cityTime';
import { DAY_MS, HOUR_MS } from '../../functions/shared/durations';
import { navigationRef } from '../../navigation/navigationRef';
import { press, waitForPersistedText } from '../support/interactions';
import { firestore, renderApp, seed } from '../support/renderApp';
import { getDateAhead, getTimeAhead } from '../support/time';

const NOW_MS = getTimeAhead(1, '18:35');
const TONIGHT_MS = getTimeAhead(1, '21:00');

let city;
let business;

beforeEach(async () => {
  city = await seed.addCity();
  business = await seed.addBusiness(city, { phone: '(504) 555-0142', photoUrls: ['/photos/bar', '/photos/patio'] });
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  jest.spyOn(Share, 'share').mockClear().mockResolvedValue({ action: Share.sharedAction });
});

function openBusiness(options) {
  return renderApp({ city, nowMs: NOW_MS, route: ['Business', { businessId: business.id }], ...options });
}

describe('the business page', () => {
  test('shows today’s and later specials, with their freshness', async () => {
    await seed.addSpecial(business, { confirmedAt: new Date(NOW_MS - 2 * DAY_MS) });
    const oneTime = { kind: 'one_time', days: [], date: getDateAhead(4) };
    await seed.addSpecial(business, { title: 'Boil', ...oneTime, confirmedAt: new Date(NOW_MS - 61 * DAY_MS) });

    await openBusiness();

    expect(await screen.findByRole('heading', { name: 'Today’s specials' })).toBeOnTheScreen();
    expect(screen.getByText('Confirmed 2 days ago')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'More specials' })).toBeOnTheScreen();
    expect(screen.getByText(/Not confirmed in over 60 days/)).toBeOnTheScreen();
  });

  test('shows a weekly series once, and its event page lists the other dates', async () => {
    for (const weekIndex of [0, 1, 2]) {
      await seed.addEvent(business, { seriesId: 'trivia', startMs: TONIGHT_MS + weekIndex * 7 * DAY_MS });
    }
    await openBusiness();
    expect(await screen.findAllByText('Gulf Coast trivia')).toHaveLength(1);

    await press(/Weekly/);

    expect(await screen.findAllByRole('button', { name: 'Save Gulf Coast trivia' })).toHaveLength(2);
    expect(screen.getByRole('heading', { name: 'Other dates' })).toBeOnTheScreen();
  });

  test('directs to a truck’s next stop', async () => {
    business = await seed.addBusiness(city, { category: 'food_truck', address: null });
    await seed.addPopup(business, { startMs: TONIGHT_MS, lat: 29.96, lng: -90.05 });
    await openBusiness();
    await screen.findByText('Next stop: Tonight at 9 PM');

    await press('Directions');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('daddr=29.96,-90.05'));
  });

  test('says so when the device cannot call', async () => {
    Linking.openURL.mockRejectedValue(new Error('No application handles the tel: scheme'));
    await openBusiness();

    await press('Call');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:5045550142');
    expect(await screen.findByText('This device can’t make calls')).toBeOnTheScreen();
  });

  test('becomes "No longer available" when the business is hidden', async () => {
    await openBusiness();
    await screen.findByText('No specials posted');

    await firestore.doc(`businesses/${business.id}`).update({ hidden: true });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  test('opens offline from the map’s saved copy, down to an event', async () => {
    await seed.addEvent(business, { startMs: TONIGHT_MS });
    const app = await renderApp({ city, nowMs: NOW_MS });
    await waitForPersistedText(business.id);
    await app.restart({ isOnline: false, route: ['Business', { businessId: business.id }] });
    expect(await screen.findByText('Showing saved data')).toBeOnTheScreen();

    await press('Gulf Coast trivia');

    expect(await screen.findByText('Free entry')).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  function getReportParams() {
    return navigationRef.getCurrentRoute().params;
  }

  test('"This is wrong" reports that special as wrong information', async () => {
    const special = await seed.addSpecial(business);
    await openBusiness({ user: await seed.addUser(city) });

    await press('This is wrong: Happy hour');

    expect(getReportParams()).toMatchObject({ targetType: 'special', targetId: special.id, reason: 'wrong_info' });
  });

  test('the gallery reports the photo on screen', async () => {
    await openBusiness({ user: await seed.addUser(city) });
    await press('Photo 1 of 2');
    await press('Next');

    await press('Report this photo');

    expect(getReportParams()).toEqual({ businessId: business.id, targetType: 'photo', targetId: 'patio' });
  });
});

describe('the event page', () => {
  test('shows a cancellation as it happens, and stops offering Save', async () => {
    const event = await seed.addEvent(business, { startMs: TONIGHT_MS });
    await renderApp({ city, nowMs: NOW_MS, route: ['Event', { eventId: event.id }] });
    await screen.findByRole('button', { name: 'Save' });

    await firestore.doc(`events/${event.id}`).update({ status: 'cancelled' });

    expect(await screen.findByText('This event was cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  test('says that the business is closed on the event’s date, and offers neither Save nor a reminder', async () => {
    const closedBusiness = await seed.addBusiness(city, { closedDates: [getDateAhead(1)] });
    const event = await seed.addEvent(closedBusiness, { startMs: TONIGHT_MS });

    await renderApp({ city, nowMs: NOW_MS, route: ['Event', { eventId: event.id }] });

    expect(await screen.findByText('This place is closed that day')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
    expect(screen.queryByText('Remind me')).not.toBeOnTheScreen();
  });

  test('opens offline from the member’s schedule', async () => {
    const user = await seed.addUser(city);
    const event = await seed.addEvent(business, { startMs: TONIGHT_MS + 30 * DAY_MS, cover: 10 });
    await seed.addSavedEvent(user, event, business);
    const app = await renderApp({ city, user, nowMs: NOW_MS });
    await waitForPersistedText(event.id, user);

    await app.restart({ isOnline: false, route: ['Event', { eventId: event.id }] });

    expect(await screen.findByText('$10 cover')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  function startFromLink(url) {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
    return renderApp({ city, nowMs: NOW_MS });
  }

  test('an event is shared as readable text with a link', async () => {
    const event = await seed.addEvent(business, { startMs: TONIGHT_MS, endMs: TONIGHT_MS + 2 * HOUR_MS });
    await renderApp({ city, nowMs: NOW_MS, route: ['Event', { eventId: event.id }] });

    await press('Share');

    const expectedLines = [
      'Gulf Coast trivia at The Copper Pelican',
      `${formatDate(getDateAhead(1), 'ddd, MMM D')} · 9 – 11 PM · Free`,
      '600 Royal St',
      `${getWebBaseUrl()}/event/${event.id}`,
    ];
    expect(Share.share).toHaveBeenCalledWith({ message: expectedLines.join('\n') });
  });

  test('a day of the schedule is shared with a link for each event', async () => {
    const user = await seed.addUser(city);
    const event = await seed.addEvent(business, { startMs: TONIGHT_MS, endMs: TONIGHT_MS + 2 * HOUR_MS, cover: 10 });
    await seed.addSavedEvent(user, event, business);
    await renderApp({ city, user, nowMs: NOW_MS });
    await press('Schedule', 'tab');

    await press(/^Share /);

    const expectedLines = [
      `My plans for ${formatDate(getDateAhead(1), 'dddd, MMM D')}`,
      '',
      'Gulf Coast trivia at The Copper Pelican',
      '9 – 11 PM · $10',
      `${getWebBaseUrl()}/event/${event.id}`,
    ];
    expect(Share.share).toHaveBeenCalledWith({ message: expectedLines.join('\n') });
  });

  test('a shared business link opens its page on a cold start, above the map', async () => {
    await openBusiness();
    await press('Share');
    const [{ message }] = Share.share.mock.lastCall;

    await startFromLink(message.split('\n').at(-1));

    expect(await screen.findByRole('heading', { name: 'The Copper Pelican' })).toBeOnTheScreen();
    await press('Back');
    expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  test.each(['flambeau://business/a%2Fb', 'flambeau://event/__name__'])(
    'the malformed link %s shows "No longer available"',
    async (url) => {
      await startFromLink(url);

      expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    },
  );

  test('a link that cannot be decoded opens the map', async () => {
    await startFromLink('flambeau://event/%E0%A4%A');

    expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });
});
