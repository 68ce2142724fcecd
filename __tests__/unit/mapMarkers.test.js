import { DEFAULT_FILTERS } from '../../utils/map/filters';
import { selectMarkers, selectRows } from '../../utils/map/markers';
import { formatResultCount, listMarkerLines, summarizeMarker } from '../../utils/map/markerText';
import {
  BUSINESS_POSITION,
  buildBusiness,
  buildEvent,
  buildPopup,
  buildSpecial,
  parseFridayTime,
} from '../support/mapModels';
import { TIMEZONE } from '../support/time';

const NOW_MS = parseFridayTime('18:35');
const LIVE_FIELDS = { liveUntilMs: parseFridayTime('20:30'), liveMessage: 'Crawfish just hit the pot' };
const PARK = { lat: 29.963, lng: -90.068 };

function getMarkers(businesses, { followedIds = [], blockedIds = [], ...filters } = {}) {
  return selectMarkers(businesses, {
    filters: { ...DEFAULT_FILTERS, ...filters },
    followedIds: new Set(followedIds),
    blockedIds: new Set(blockedIds),
    nowMs: NOW_MS,
    timezone: TIMEZONE,
  });
}

function getStates(businessFields, filters) {
  return getMarkers([buildBusiness(businessFields)], filters).map(({ state }) => state);
}

function getItemIds(marker) {
  return marker.occurrences.map(({ item }) => item.id);
}

describe('marker state', () => {
  const laterEvent = { events: [buildEvent('21:00', '23:00')] };

  test.each([
    ['nothing posted', {}, 'now', []],
    ['an active special', { specials: [buildSpecial()] }, 'now', ['active']],
    ['a later event', laterEvent, 'now', []],
    ['a later event', laterEvent, 'later_tonight', ['scheduled']],
    ['a later event', laterEvent, '2027-01-16', []],
    ['a broadcast', LIVE_FIELDS, 'now', ['live']],
    ['a broadcast', LIVE_FIELDS, '2027-01-16', []],
    ['an ended broadcast', { liveUntilMs: NOW_MS }, 'now', []],
    ['a sold-out special', { specials: [buildSpecial({ soldOutDate: '2027-01-15' })] }, 'now', []],
    ['a sold-out special', { specials: [buildSpecial({ soldOutDate: '2027-01-15' })] }, '2027-01-16', ['scheduled']],
    ['a closed date', { ...laterEvent, specials: [buildSpecial()], closedDates: ['2027-01-15'] }, 'later_tonight', []],
  ])('a business with %s (case %#)', (_title, fields, windowKey, expected) => {
    expect(getStates(fields, { windowKey })).toEqual(expected);
  });

  test('a category chip adds a business with nothing posted as muted', () => {
    expect(getStates({}, { categories: ['bar'] })).toEqual(['muted']);
  });

  test('a category chip leaves out a business that is closed for the whole window', () => {
    expect(getStates({ hours: [{ day: 5, open: '07:00', close: '15:00' }] }, { categories: ['bar'] })).toEqual([]);
  });
});

describe('filters', () => {
  const businesses = [
    buildBusiness({ id: 'happyHour', specials: [buildSpecial()] }),
    buildBusiness({ id: 'daily', category: 'coffee', specials: [buildSpecial({ kind: 'daily' })] }),
    buildBusiness({ id: 'freeTrivia', events: [buildEvent('18:00', '20:00')] }),
    buildBusiness({ id: 'paidComedy', events: [buildEvent('18:00', '20:00', { type: 'comedy', cover: 10 })] }),
    buildBusiness({ id: 'unpricedDj', events: [buildEvent('18:00', '20:00', { type: 'dj', cover: null })] }),
    buildBusiness({ id: 'live', ...LIVE_FIELDS }),
  ];

  test.each([
    [{ specialKinds: ['happy_hour'] }, ['happyHour']],
    [{ categories: ['coffee'] }, ['daily']],
    [{ categories: ['coffee'], eventTypes: ['comedy'] }, ['daily', 'paidComedy']],
    [{ isFreeOnly: true }, ['freeTrivia']],
    [{ isFreeOnly: true, eventTypes: ['comedy'] }, []],
    [{ isFollowingOnly: true, followedIds: ['live', 'daily'] }, ['daily', 'live']],
    [{ isFollowingOnly: true, followedIds: ['live', 'daily'], categories: ['bar'] }, ['live']],
    [{ blockedIds: ['live', 'daily', 'unpricedDj'] }, ['happyHour', 'freeTrivia', 'paidComedy']],
  ])('%j shows %j', (filters, expected) => {
    expect(getMarkers(businesses, filters).map(({ id }) => id)).toEqual(expected);
  });

  test('an event type chip leaves only the matching items on a marker', () => {
    const business = buildBusiness({ specials: [buildSpecial()], events: [buildEvent('18:00', '20:00')] });
    expect(getMarkers([business], { eventTypes: ['trivia'] }).map(getItemIds)).toEqual([['event']]);
  });
});

describe('locations', () => {
  const stops = [buildPopup('17:00', '20:00'), buildPopup('21:00', '23:00', { id: 'latePopup', ...PARK })];

  test('items at one address share a marker, in start order', () => {
    const business = buildBusiness({ specials: [buildSpecial()], events: [buildEvent('15:00', '20:00')] });
    expect(getMarkers([business]).map(getItemIds)).toEqual([['event', 'special']]);
  });

  test('an off-site event has its own marker', () => {
    const business = buildBusiness({ specials: [buildSpecial()], events: [buildEvent('18:00', '20:00', PARK)] });
    expect(getMarkers([business])).toMatchObject([BUSINESS_POSITION, PARK]);
  });

  test('a truck without a stop has no marker, even when live and selected by category', () => {
    const fields = { category: 'food_truck', specials: [buildSpecial()], ...LIVE_FIELDS };
    expect(getStates(fields, { categories: ['food_truck'] })).toEqual([]);
  });

  test('a truck’s special is at the stop that it overlaps', () => {
    const truck = buildBusiness({ category: 'food_truck', specials: [buildSpecial()], popups: stops });
    expect(getMarkers([truck], { windowKey: 'later_tonight' }).map(getItemIds)).toEqual([
      ['popup', 'special'],
      ['latePopup'],
    ]);
  });

  test('a truck’s active special does not make a later stop glow', () => {
    const fields = { category: 'food_truck', specials: [buildSpecial({ end: '23:00' })], popups: [stops[1]] };
    expect(getStates(fields, { windowKey: 'later_tonight' })).toEqual(['scheduled']);
  });

  test('a truck is live only at its active stop', () => {
    const fields = { category: 'food_truck', popups: stops, ...LIVE_FIELDS };
    expect(getStates(fields, { windowKey: 'later_tonight' })).toEqual(['live', 'scheduled']);
  });
});

describe('rows', () => {
  const bounds = { north: 1, south: -1, east: 1, west: -1 };
  const markers = [
    { id: 'far', lat: 0.9, lng: 0 },
    { id: 'outside', lat: 0, lng: 1.1 },
    { id: 'near', lat: 0, lng: 0.9 },
  ];

  test('are the markers in view, nearest to the origin first', () => {
    expect(selectRows(markers, bounds, { lat: 0, lng: 1 }).map(({ marker }) => marker.id)).toEqual(['near', 'far']);
  });

  test.each([
    ['now', 'active', '1 on right now'],
    ['2027-01-16', 'scheduled', '1 on Saturday'],
    ['now', 'muted', '1 place'],
  ])('under %s with a %s marker are counted as "%s"', (windowKey, state, expected) => {
    expect(formatResultCount([{ marker: { state } }], windowKey)).toBe(expected);
  });
});

describe('text', () => {
  test.each([
    ['$1 oysters', 'Ends in 25 min', { specials: [buildSpecial()] }, {}],
    [
      '$1 oysters',
      'Ends in 25 min · +1 more',
      { specials: [buildSpecial()], events: [buildEvent('21:00', '23:00')] },
      { windowKey: 'this_weekend' },
    ],
    ['$1 oysters', 'Sun · 4 – 7 PM', { specials: [buildSpecial()] }, { windowKey: '2027-01-17' }],
    ['Trivia · Free', '9 – 11 PM', { events: [buildEvent('21:00', '23:00')] }, { windowKey: 'later_tonight' }],
    [
      'Parked at Jackson Square',
      'Here until 9 PM',
      { category: 'food_truck', popups: [buildPopup('17:00', '21:00')] },
      {},
    ],
    ['Crawfish just hit the pot', 'Live until 8:30 PM', LIVE_FIELDS, {}],
    ['Bar · French Quarter', 'Hours not listed', {}, { categories: ['bar'] }],
  ])('a row says "%s" and "%s"', (text, label, fields, filters) => {
    const [marker] = getMarkers([buildBusiness(fields)], filters);
    expect(summarizeMarker(marker, NOW_MS)).toMatchObject({ text, status: { label } });
  });

  test('a card lists the broadcast before the items', () => {
    const [marker] = getMarkers([buildBusiness({ specials: [buildSpecial()], ...LIVE_FIELDS })]);
    expect(listMarkerLines(marker, NOW_MS).map(({ text }) => text)).toEqual([
      'Crawfish just hit the pot',
      '$1 oysters',
    ]);
  });
});
