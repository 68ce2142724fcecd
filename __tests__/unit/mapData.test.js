import fc from 'fast-check';
import { DEFAULT_FILTERS, listPickableDates, resolveWindowKey } from '../../utils/map/filters';
import { selectMarkers } from '../../utils/map/markers';
import { listMarkerLines, summarizeMarker } from '../../utils/map/markerText';
import { sanitizeBusiness } from '../../utils/map/sanitizeBusiness';
import { MAX_SAVED_AREA_LENGTH, buildSavedArea } from '../../utils/map/savedArea';
import { findCityInView, getBoundsAtZoom, getZoomToFit } from '../../utils/map/viewport';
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
const SIZE = { width: 390, height: 290 };

describe('malformed data', () => {
  const validItems = {
    specials: buildSpecial(),
    events: buildEvent('18:00', '20:00'),
    popups: buildPopup('18:00', '20:00'),
    hours: { day: 5, open: '16:00', close: '02:00' },
  };
  const corruptionArbitrary = fc.constantFrom(...Object.keys(validItems)).chain((listName) =>
    fc.record({
      listName: fc.constant(listName),
      field: fc.constantFrom(...Object.keys(validItems[listName])),
      value: fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(undefined, NaN, 1e300, -1e300, '25:99')),
    }),
  );

  test('any value in any field of an item leaves the valid items on the map', () => {
    const filters = { ...DEFAULT_FILTERS, windowKey: 'this_weekend', categories: ['bar'] };
    const options = { filters, followedIds: new Set(), blockedIds: new Set(), nowMs: NOW_MS, timezone: TIMEZONE };
    fc.assert(
      fc.property(corruptionArbitrary, ({ listName, field, value }) => {
        const business = buildBusiness({ [listName]: [{ ...validItems[listName], [field]: value }, null] });
        business.upcomingItems.specials.push(buildSpecial({ id: 'valid', deal: 'Valid deal' }));

        const markers = selectMarkers([sanitizeBusiness(business)], options);
        const lines = markers.flatMap((marker) => [
          summarizeMarker(marker, NOW_MS),
          ...listMarkerLines(marker, NOW_MS),
        ]);

        const texts = lines.flatMap(({ text, status }) => [text, status.label]);
        expect(texts).toContain('Valid deal');
        expect(texts.join(' ')).not.toMatch(/NaN|undefined|\[object/);
      }),
      { seed: 20270115, numRuns: 1500 },
    );
  });

  test.each([{ category: 'spaceport' }, { lat: 'north' }, { name: null }])(
    'a business with %j is left out',
    (fields) => {
      expect(sanitizeBusiness({ ...buildBusiness(), ...fields })).toBeNull();
    },
  );

  test('closed dates that are not dates are left out', () => {
    const business = buildBusiness({ closedDates: ['2027-13-45', 7, '2027-01-15'] });
    expect(sanitizeBusiness(business).closedDates).toEqual(['2027-01-15']);
  });
});

describe('the saved area of 2,000 businesses', () => {
  const businesses = Array.from({ length: 2000 }, (_, index) =>
    buildBusiness({ id: `${index}`, lat: BUSINESS_POSITION.lat + (2000 - index) / 1e5, specials: [buildSpecial()] }),
  );
  const bounds = getBoundsAtZoom(BUSINESS_POSITION, 15, SIZE);
  const savedArea = buildSavedArea({ cityId: 'city', bounds, businesses, isTruncated: false });

  test('stays within its size limit', () => {
    expect(JSON.stringify(savedArea).length).toBeLessThan(MAX_SAVED_AREA_LENGTH * 1.01);
  });

  test('starts with the business nearest its center', () => {
    expect(savedArea.businesses[0].id).toBe('1999');
  });

  test('is marked as truncated', () => {
    expect(savedArea.isTruncated).toBe(true);
  });
});

describe('days', () => {
  test('after midnight, the pickable days start with the coming day', () => {
    const dates = listPickableDates(parseFridayTime('2027-01-16 01:00'), TIMEZONE);
    expect([dates[0], dates.at(-1)]).toEqual(['2027-01-16', '2027-01-22']);
  });

  test.each([
    ['2027-01-14', 'now'],
    ['2027-01-15', '2027-01-15'],
    ['this_weekend', 'this_weekend'],
  ])('on Friday, the window %s resolves to %s', (windowKey, expected) => {
    expect(resolveWindowKey(windowKey, NOW_MS, TIMEZONE)).toBe(expected);
  });
});

describe('viewport', () => {
  const cities = [
    { id: 'west', bounds: { north: 1, south: 0, west: 0, east: 1 } },
    { id: 'east', bounds: { north: 1, south: 0, west: 2, east: 3 } },
  ];

  test.each([
    [0.5, 4.5, 'east'],
    [0.9, 1.9, 'west'],
    [5, 6, undefined],
  ])('the city in view from longitude %d to %d is %s', (west, east, expected) => {
    expect(findCityInView(cities, { north: 1, south: 0, west, east })?.id).toBe(expected);
  });

  test('tall bounds fit at the zoom that their height allows', () => {
    const bounds = getBoundsAtZoom(BUSINESS_POSITION, 15, { width: 10, height: 2 * SIZE.height });
    expect(getZoomToFit(bounds, SIZE)).toBeCloseTo(14);
  });
});
