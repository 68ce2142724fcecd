import { buildMapEntry, unpackMapEntry } from '../../functions/shared/mapEntries';
import { buildBusiness, buildEvent, buildPopup, buildSpecial } from '../support/mapModels';

function packAndUnpack(business) {
  return unpackMapEntry({ id: business.id, ...buildMapEntry(business) });
}

test('an entry keeps the profile', () => {
  const profile = {
    cityId: 'new-orleans',
    name: 'Tujague’s "Bar" 🦞',
    hours: [{ day: 0, open: '16:00', close: '02:00' }],
    closedDates: ['2027-02-09'],
    photoUrls: ['/photos/patio'],
    address: null,
    phone: '504-555-0100',
    website: null,
    claimed: false,
  };
  expect(packAndUnpack(buildBusiness(profile))).toMatchObject(profile);
});

test('an entry keeps the items, with their nulls and zeros', () => {
  const business = buildBusiness({
    specials: [buildSpecial({ confirmedAtMs: 1, soldOutDate: '2027-01-15' })],
    events: [
      buildEvent('18:00', '20:00', { cover: 0, seriesId: null }),
      buildEvent('20:00', '22:00', { cover: null, seriesId: 'weekly', lat: 0, lng: 0, locationLabel: 'The pier' }),
    ],
    popups: [buildPopup('18:00', '20:00')],
  });
  expect(packAndUnpack(business).upcomingItems).toEqual(business.upcomingItems);
});

test('a hidden business has no entry', () => {
  expect(buildMapEntry(buildBusiness({ hidden: true }))).toBeNull();
});

test('each field is read from the index that installed apps expect', () => {
  const rows = JSON.stringify([
    ['Bar', 'bar', ['patio'], '1 Royal St', 'Marigny', 30, -90, 'UTC', [], ['/p'], ['/m'], ['o'], true, {}, '504', 'w'],
    [[5, '16:00', '02:00']],
    [['s', 'Title', 'Deal', 'one_time', [], '16:00', '19:00', 1, '2027-01-15', '2027-01-16']],
    [['e', 'Title', 'dj', 1, 2, 5, 'series', 31, -91, 'Pier']],
    [['p', 'Park', 32, -92, 3, 4]],
    true,
  ]);

  expect(unpackMapEntry({ id: 'bar', cityId: 'city', rows })).toEqual({
    id: 'bar',
    cityId: 'city',
    hidden: false,
    name: 'Bar',
    category: 'bar',
    tags: ['patio'],
    address: '1 Royal St',
    neighborhood: 'Marigny',
    lat: 30,
    lng: -90,
    timezone: 'UTC',
    closedDates: [],
    photoUrls: ['/p'],
    menuUrls: ['/m'],
    ownerIds: ['o'],
    claimed: true,
    itemCounts: {},
    phone: '504',
    website: 'w',
    hours: [{ day: 5, open: '16:00', close: '02:00' }],
    upcomingItems: {
      specials: [
        {
          id: 's',
          title: 'Title',
          deal: 'Deal',
          kind: 'one_time',
          days: [],
          start: '16:00',
          end: '19:00',
          confirmedAtMs: 1,
          date: '2027-01-15',
          soldOutDate: '2027-01-16',
        },
      ],
      events: [
        {
          id: 'e',
          title: 'Title',
          type: 'dj',
          startMs: 1,
          endMs: 2,
          cover: 5,
          seriesId: 'series',
          lat: 31,
          lng: -91,
          locationLabel: 'Pier',
        },
      ],
      popups: [{ id: 'p', label: 'Park', lat: 32, lng: -92, startMs: 3, endMs: 4 }],
      isTruncated: true,
    },
  });
});
