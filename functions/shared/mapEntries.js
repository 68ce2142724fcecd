// A map entry is a visible business as the map downloads it. Firestore sends the name and the type of
// every field with every document, so an entry holds its content as JSON rows, in which an index
// stands for the name. Installed apps read these rows: add a field only at the end of its list.

/** The fields of each item in `upcomingItems`. Those that are usually null come last. */
export const ITEM_COPY_FIELDS = {
  specials: ['id', 'title', 'deal', 'kind', 'days', 'start', 'end', 'confirmedAtMs', 'date', 'soldOutDate'],
  events: ['id', 'title', 'type', 'startMs', 'endMs', 'cover', 'seriesId', 'lat', 'lng', 'locationLabel'],
  popups: ['id', 'label', 'lat', 'lng', 'startMs', 'endMs'],
};

const PERIOD_FIELDS = ['day', 'open', 'close'];

// The live fields are absent, because the map reads live businesses themselves, with no trigger's delay.
const PROFILE_FIELDS = [
  'name',
  'category',
  'tags',
  'address',
  'neighborhood',
  'lat',
  'lng',
  'timezone',
  'closedDates',
  'photoUrls',
  'menuUrls',
  'ownerIds',
  'claimed',
  'itemCounts',
  'phone',
  'website',
];

/** Lists the values of `fields`, without trailing nulls. */
function packRecord(record, fields) {
  const row = fields.map((field) => record[field] ?? null);
  return row.slice(0, row.findLastIndex((value) => value !== null) + 1);
}

function unpackRecord(row, fields) {
  const record = {};
  fields.forEach((field, index) => {
    record[field] = row[index] ?? null;
  });
  return record;
}

/** Returns the `mapEntries` document of a business document, or null if the business is hidden. */
export function buildMapEntry(business) {
  if (business.hidden) return null;
  const { cityId, geohash, hasUpcomingItems, offsiteGeohashes, hours, upcomingItems } = business;
  const packItems = (listName) => upcomingItems[listName].map((item) => packRecord(item, ITEM_COPY_FIELDS[listName]));
  const rows = JSON.stringify([
    packRecord(business, PROFILE_FIELDS),
    hours.map((period) => packRecord(period, PERIOD_FIELDS)),
    packItems('specials'),
    packItems('events'),
    packItems('popups'),
    upcomingItems.isTruncated,
  ]);
  return { cityId, geohash, hasUpcomingItems, offsiteGeohashes, rows };
}

/** Returns the business model that the model of a map entry describes. */
export function unpackMapEntry({ id, cityId, rows }) {
  const [profile, hours, specials, events, popups, isTruncated] = JSON.parse(rows);
  return {
    id,
    cityId,
    hidden: false,
    ...unpackRecord(profile, PROFILE_FIELDS),
    hours: hours.map((row) => unpackRecord(row, PERIOD_FIELDS)),
    upcomingItems: {
      specials: specials.map((row) => unpackRecord(row, ITEM_COPY_FIELDS.specials)),
      events: events.map((row) => unpackRecord(row, ITEM_COPY_FIELDS.events)),
      popups: popups.map((row) => unpackRecord(row, ITEM_COPY_FIELDS.popups)),
      isTruncated,
    },
  };
}
