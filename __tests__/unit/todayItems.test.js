import { DAY_MS, HOUR_MS } from '../../functions/shared/durations';
import { changeLocation, listRecentLocations, resolveLocation, toDeviceLocation } from '../../utils/itemLocations';
import { isFutureDevicePosition } from '../../utils/popupForm';
import { isConfirmationDue, listTodayEntries } from '../../utils/todayItems';
import { TIMEZONE, parseCityTime } from '../support/time';

const NOW_MS = parseCityTime('2027-01-15 18:00');
const FRIDAY_SPECIAL = { id: 'special', kind: 'daily', days: [5], start: '16:00', end: '19:00' };
const SQUARE = { lat: 29.9574, lng: -90.063, label: 'Jackson Square' };
const PARK = { lat: 29.965, lng: -90.05, label: 'Crescent Park' };

describe('today’s items', () => {
  const buildItem = (id, startText) => ({
    id,
    startMs: parseCityTime(startText),
    endMs: parseCityTime(startText) + HOUR_MS,
  });
  const listIds = (items) =>
    listTodayEntries({ specials: [], events: [], popups: [], ...items }, NOW_MS, TIMEZONE).map(({ item }) => item.id);

  test('are in start order across kinds', () => {
    const events = [buildItem('event', '2027-01-15 21:00')];
    const popups = [buildItem('popup', '2027-01-15 17:30')];

    expect(listIds({ specials: [FRIDAY_SPECIAL], events, popups })).toEqual(['special', 'popup', 'event']);
  });

  test('run until 04:00', () => {
    const events = [buildItem('before', '2027-01-16 03:59'), buildItem('after', '2027-01-16 04:00')];

    expect(listIds({ events })).toEqual(['before']);
  });

  test.each([
    ['is over', { end: '18:00' }],
    ['is on another day', { days: [6] }],
    ['is hidden', { hidden: true }],
  ])('omit a special that %s', (description, changes) => {
    expect(listIds({ specials: [{ ...FRIDAY_SPECIAL, ...changes }] })).toEqual([]);
  });
});

test.each([
  ['just under 30 days old', { confirmedAtMs: NOW_MS - 30 * DAY_MS + 1 }, false],
  ['30 days old', {}, true],
  ['hidden', { hidden: true }, false],
  ['one-time and over', { kind: 'one_time', date: '2027-01-14' }, false],
])('isConfirmationDue for a special that is %s', (description, changes, isExpectedDue) => {
  const special = { ...FRIDAY_SPECIAL, confirmedAtMs: NOW_MS - 30 * DAY_MS, ...changes };

  expect(isConfirmationDue(special, NOW_MS, TIMEZONE)).toBe(isExpectedDue);
});

test.each([
  ['starts now', {}, false],
  ['starts in an hour', { start: '19:00' }, true],
  ['starts now and repeats', { weekCount: 2 }, true],
  ['has a chosen location', { date: '2027-01-20', location: SQUARE }, false],
])('isFutureDevicePosition for a popup that %s', (description, changes, isExpectedFuture) => {
  const location = { ...SQUARE, isDevicePosition: true };
  const values = { location, date: '2027-01-15', start: '18:00', end: '21:00', weekCount: 1, ...changes };

  expect(isFutureDevicePosition(values, NOW_MS, TIMEZONE)).toBe(isExpectedFuture);
});

describe('locations', () => {
  test('recent ones have no repeats and nothing hidden', () => {
    const popups = [SQUARE, { ...PARK, label: 'Hidden', hidden: true }, PARK, SQUARE];

    expect(listRecentLocations(popups)).toEqual([SQUARE, PARK]);
  });

  test('the device’s position takes the label of a recent location there', () => {
    const position = { lat: PARK.lat + 0.0002, lng: PARK.lng };

    expect(toDeviceLocation(position, { recentLocations: [SQUARE, PARK] })).toMatchObject({
      ...position,
      label: PARK.label,
    });
  });

  test('a new location drops the old one’s name', () => {
    expect(changeLocation({ location: SQUARE, customLabel: SQUARE.label }, PARK).customLabel).toBe('');
  });

  test('a new location keeps a typed name', () => {
    expect(changeLocation({ location: SQUARE, customLabel: 'By the gate' }, PARK).customLabel).toBe('By the gate');
  });

  test('a long address is cut to the label limit', () => {
    expect(resolveLocation({ location: { ...PARK, label: 'x'.repeat(120) }, customLabel: '' }).label).toHaveLength(80);
  });
});
