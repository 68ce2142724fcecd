import { buildDemoDocuments } from '../../dev/demo/demoDocuments';
import { listDemoPhotos } from '../../dev/demo/demoPhotos';
import { DEMO_CITY } from '../../dev/demo/geography/demoCity';
import { listAddresses, locateAddress } from '../../dev/demo/geography/streetGrid';
import { convertDates } from '../../dev/fixtures/documentModels';
import { isBusinessLive, isMobileBusiness } from '../../functions/shared/businesses';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/shared/durations';
import { BUSINESS_CATEGORIES, EVENT_TYPES, SPECIAL_KINDS } from '../../functions/shared/enums';
import { getDistanceMeters } from '../../functions/shared/geo';
import { getOpenStatus, listOpenIntervals } from '../../functions/shared/openingHours';
import { getPhotoPath } from '../../functions/shared/photoUrls';
import { getTimeWindow } from '../../functions/shared/timeWindows';
import { createAddressIndex, searchAddresses } from '../../functions/src/geocoding/addressIndex';
import { listOccurrences } from '../../utils/map/markers';
import { TIMEZONE, parseCityTime } from '../support/time';

const FRIDAY_EVENING_MS = parseCityTime('2027-01-15 18:35');
const PREVIEW_POSITION = { lat: 29.9577, lng: -90.0648 };
const NEARBY_RADIUS_METERS = 800;

const documents = buildDemoDocuments(FRIDAY_EVENING_MS);

function listValues(items, field) {
  return new Set(items.map((item) => item[field]));
}

describe('seeded at any hour of a week in which the clocks change', () => {
  const weekStartMs = parseCityTime('2027-03-10 00:00');
  const seedings = Array.from({ length: 7 * 24 }, (_, hourIndex) => {
    const nowMs = weekStartMs + hourIndex * HOUR_MS + (hourIndex % 2) * 59 * MINUTE_MS;
    return { nowMs, businesses: buildDemoDocuments(nowMs).businesses.map(convertDates) };
  });

  function listFailingTimes(isSatisfied) {
    return seedings.filter((seeding) => !isSatisfied(seeding)).map(({ nowMs }) => new Date(nowMs).toISOString());
  }

  test.each(['now', 'later_tonight', 'this_weekend'])('%s has an item near the preview’s position', (windowKey) => {
    const failingTimes = listFailingTimes(({ nowMs, businesses }) => {
      const context = { timeWindow: getTimeWindow(windowKey, nowMs, TIMEZONE), timezone: TIMEZONE };
      return businesses
        .filter((business) => !isMobileBusiness(business))
        .filter((business) => getDistanceMeters(business, PREVIEW_POSITION) < NEARBY_RADIUS_METERS)
        .some((business) => listOccurrences(business, context).length > 0);
    });

    expect(failingTimes).toEqual([]);
  });

  test('two or three businesses are live', () => {
    const failingTimes = listFailingTimes(({ nowMs, businesses }) =>
      [2, 3].includes(businesses.filter((business) => isBusinessLive(business, nowMs)).length),
    );

    expect(failingTimes).toEqual([]);
  });

  test('every live business is open', () => {
    const failingTimes = listFailingTimes(({ nowMs, businesses }) =>
      businesses
        .filter((business) => isBusinessLive(business, nowMs))
        .every((business) => getOpenStatus(business, nowMs, TIMEZONE).state === 'open'),
    );

    expect(failingTimes).toEqual([]);
  });
});

test.each([
  ['category', 'businesses', BUSINESS_CATEGORIES],
  ['type', 'events', EVENT_TYPES],
  ['kind', 'specials', SPECIAL_KINDS],
])('every %s occurs in the %s', (field, collectionName, expected) => {
  expect(listValues(documents[collectionName], field)).toEqual(new Set(expected));
});

test('specials and on-site events fall within their business’s hours', () => {
  const week = { startMs: FRIDAY_EVENING_MS, endMs: FRIDAY_EVENING_MS + 7 * DAY_MS };
  const titlesOutsideHours = documents.businesses
    .filter((business) => !isMobileBusiness(business))
    .flatMap((business) =>
      listOccurrences(business, { timeWindow: week, timezone: TIMEZONE })
        .filter(({ item }) => !item.locationLabel)
        .filter((occurrence) => {
          const [interval] = listOpenIntervals(business, occurrence, TIMEZONE);
          return !(interval?.startMs <= occurrence.startMs && occurrence.endMs <= interval.endMs);
        })
        .map(({ item }) => item.title),
    );

  expect(titlesOutsideHours).toEqual([]);
});

test('a special has gone unconfirmed for over 60 days', () => {
  expect(documents.specials.some(({ confirmedAt }) => FRIDAY_EVENING_MS - confirmedAt > 60 * DAY_MS)).toBe(true);
});

test.each(Object.keys(documents))('the IDs in %s are unique', (collectionName) => {
  expect(listValues(documents[collectionName], 'id').size).toBe(documents[collectionName].length);
});

test('every followed business exists', () => {
  expect([...listValues(documents.businesses, 'id')]).toEqual(
    expect.arrayContaining([...listValues(documents.follows, 'businessId')]),
  );
});

test('the generated photos are exactly those that the documents refer to', () => {
  const referencedPaths = [
    ...documents.businesses.flatMap(({ photoUrls, menuUrls }) => [...photoUrls, ...menuUrls]),
    ...documents.events.map(({ photoUrl }) => photoUrl).filter(Boolean),
  ];

  expect(new Set(listDemoPhotos().map(({ photoId }) => getPhotoPath(photoId)))).toEqual(new Set(referencedPaths));
});

test('every business is in one of the city’s neighborhoods', () => {
  expect([...listValues(DEMO_CITY.neighborhoods, 'name')]).toEqual(
    expect.arrayContaining([...listValues(documents.businesses, 'neighborhood')]),
  );
});

test('the geocoder finds an address between two of the listed ones', () => {
  const [result] = searchAddresses(createAddressIndex(listAddresses()), '640 Royal St');

  expect(getDistanceMeters(result, locateAddress('640 Royal St'))).toBeLessThan(15);
});
