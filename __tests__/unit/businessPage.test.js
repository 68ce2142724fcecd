import { DAY_MS } from '../../functions/shared/durations';
import { getEventLocation } from '../../utils/businessLocation';
import { describeClosedDates, listSeriesEntries, listWeeklyHours, splitSpecials } from '../../utils/businessPage';
import { getEventStatus, getFreshness, getSpecialStatus } from '../../utils/itemStatus';
import { listItemMatches } from '../../utils/searchResults';
import { TIMEZONE, parseCityTime } from '../support/time';

const FRIDAY_MS = parseCityTime('2027-01-15 18:35');

function buildBusiness({ specials = [], popups = [], ...fields } = {}) {
  const upcomingItems = { specials, popups };
  return { category: 'bar', timezone: TIMEZONE, closedDates: [], lat: 30, lng: -90, upcomingItems, ...fields };
}

function buildSpecial(fields) {
  return { kind: 'daily', days: [5], start: '16:00', end: '19:00', soldOutDate: null, ...fields };
}

function buildEvent(date, fields) {
  const interval = { startMs: parseCityTime(`${date} 21:00`), endMs: parseCityTime(`${date} 23:00`) };
  return { id: date, seriesId: 'trivia', status: 'scheduled', cover: 0, lat: null, ...interval, ...fields };
}

describe('getSpecialStatus', () => {
  test.each([
    ['Ends in 25 min', {}, []],
    ['Sold out', { soldOutDate: '2027-01-15' }, []],
    ['Ends in 25 min', { soldOutDate: '2027-01-08' }, []],
    ['Closed today', {}, ['2027-01-15']],
    ['Closed that day', { days: [6] }, ['2027-01-16']],
    ['Fri, Jan 22 at 11 AM', { start: '11:00', end: '14:00' }, []],
    ['Ended', { kind: 'one_time', date: '2027-01-14' }, []],
  ])('is "%s" for %j with the closed dates %j', (expectedLabel, fields, closedDates) => {
    expect(getSpecialStatus(buildSpecial(fields), buildBusiness({ closedDates }), FRIDAY_MS).label).toBe(expectedLabel);
  });
});

test('a cancellation takes precedence over a closed date', () => {
  const event = buildEvent('2027-01-15', { status: 'cancelled' });

  expect(getEventStatus(event, buildBusiness({ closedDates: ['2027-01-15'] }), FRIDAY_MS).label).toBe('Cancelled');
});

test('a special becomes stale 60 days after its confirmation', () => {
  expect(getFreshness(FRIDAY_MS - 60 * DAY_MS + 1, FRIDAY_MS)).toEqual({
    isStale: false,
    label: 'Confirmed 59 days ago',
  });
  expect(getFreshness(FRIDAY_MS - 60 * DAY_MS, FRIDAY_MS).isStale).toBe(true);
});

describe('splitSpecials', () => {
  test('a special that starts before 04:00 belongs to today', () => {
    const specials = [buildSpecial({ days: [6], start: '01:00', end: '03:00' })];

    expect(splitSpecials(buildBusiness({ specials }), FRIDAY_MS)).toEqual({ today: specials, later: [] });
  });

  test('a one-time special is listed until it ends', () => {
    const specials = ['2027-01-14', '2027-03-01'].map((date) => buildSpecial({ kind: 'one_time', date }));

    expect(splitSpecials(buildBusiness({ specials }), FRIDAY_MS)).toEqual({ today: [], later: [specials[1]] });
  });
});

describe('listSeriesEntries', () => {
  test('a series is listed once, among the single events', () => {
    const events = [buildEvent('2027-01-15'), buildEvent('2027-01-17', { seriesId: null }), buildEvent('2027-01-22')];

    expect(listSeriesEntries(events, buildBusiness()).map(({ item }) => item.id)).toEqual(['2027-01-15', '2027-01-17']);
  });

  test('a series moves past a cancelled date and names it', () => {
    const events = [buildEvent('2027-01-15', { status: 'cancelled' }), buildEvent('2027-01-22')];

    expect(listSeriesEntries(events, buildBusiness())).toEqual([{ item: events[1], notice: 'Jan 15 is cancelled' }]);
  });

  test('a series moves past a closed date and names it', () => {
    const events = [buildEvent('2027-01-15'), buildEvent('2027-01-22')];

    expect(listSeriesEntries(events, buildBusiness({ closedDates: ['2027-01-15'] }))).toEqual([
      { item: events[1], notice: 'Closed on Jan 15' },
    ]);
  });
});

test('weekly hours start today and list every period', () => {
  const hours = [
    { day: 5, open: '17:00', close: '02:00' },
    { day: 5, open: '11:00', close: '14:00' },
    { day: 6, open: '00:00', close: '00:00' },
  ];

  expect(listWeeklyHours(buildBusiness({ hours }), FRIDAY_MS).slice(0, 3)).toEqual([
    { dayLabel: 'Friday', periodLabels: ['11 AM – 2 PM', '5 PM – 2 AM'] },
    { dayLabel: 'Saturday', periodLabels: ['Open 24 hours'] },
    { dayLabel: 'Sunday', periodLabels: ['Closed'] },
  ]);
});

test('a closed date replaces that day’s hours', () => {
  const business = buildBusiness({ hours: [{ day: 6, open: '17:00', close: '23:00' }], closedDates: ['2027-01-16'] });

  expect(listWeeklyHours(business, FRIDAY_MS)[1]).toEqual({ dayLabel: 'Saturday', periodLabels: ['Closed on Jan 16'] });
});

test.each([
  [['2027-01-14'], null],
  [['2027-02-09'], 'Closed Feb 9'],
  [['2027-02-09', '2027-01-15', '2027-01-18'], 'Closed today, Jan 18 and Feb 9'],
])('the closed dates %j are described as %s', (closedDates, expected) => {
  expect(describeClosedDates(buildBusiness({ closedDates }), FRIDAY_MS)).toBe(expected);
});

describe('the location of a food truck’s event', () => {
  const event = buildEvent('2027-01-15');

  test('is the popup at that time', () => {
    const popup = { label: 'Jackson Square', startMs: event.startMs, endMs: event.endMs };

    expect(getEventLocation(event, buildBusiness({ category: 'food_truck', popups: [popup] }))).toBe(popup);
  });

  test('is never the truck’s stored position', () => {
    expect(getEventLocation(event, buildBusiness({ category: 'food_truck' }))).toBeNull();
  });
});

test('search lists items that are on now by distance, then later ones, then sold-out ones', () => {
  const buildResult = (lat, specials, events = []) => ({ business: buildBusiness({ lat }), specials, events });
  const results = [
    buildResult(30, [buildSpecial({ id: 'sold-out', soldOutDate: '2027-01-15' })], [buildEvent('2027-01-15')]),
    buildResult(30.02, [buildSpecial({ id: 'far' })]),
    buildResult(30.01, [buildSpecial({ id: 'near', start: '17:00' })]),
  ];

  const matches = listItemMatches(results, { lat: 30, lng: -90 }, FRIDAY_MS);

  expect(matches.map(({ item }) => item.id)).toEqual(['near', 'far', '2027-01-15', 'sold-out']);
});
