import { getDistanceMeters } from '../../functions/shared/geo.js';
import { normalizeText } from '../../functions/shared/text.js';

const MAX_DUPLICATE_DISTANCE_METERS = 50;

// Sources differ in these words and in store numbers: "The Gazebo Cafe", "Gazebo", "Gazebo #2".
const GENERIC_WORD_PATTERN = /^(the|and|bar|cafe|grill|lounge|restaurant|inc|llc|\d+)$/;

function getNameKey(name) {
  const words = normalizeText(name).split(' ');
  return words.filter((word) => !GENERIC_WORD_PATTERN.test(word)).join('') || name.toLowerCase();
}

/** Finds venues, `{ name, lat, lng }`, that have an equivalent name within MAX_DUPLICATE_DISTANCE_METERS. */
export function createVenueIndex() {
  const entriesByNameKey = new Map();
  return {
    addVenue(venue, value) {
      const nameKey = getNameKey(venue.name);
      entriesByNameKey.set(nameKey, [...(entriesByNameKey.get(nameKey) ?? []), { venue, value }]);
    },
    findDuplicate: (venue) =>
      entriesByNameKey
        .get(getNameKey(venue.name))
        ?.find((entry) => getDistanceMeters(entry.venue, venue) <= MAX_DUPLICATE_DISTANCE_METERS)?.value,
  };
}

/**
 * Groups the records that describe one venue: by name and position, or by `city_venue_id`. Equal IDs
 * alone do not merge records, since two files can both count from 1.
 */
export function groupDuplicates(records) {
  const groups = [];
  const groupsBySourceId = new Map();
  const venueIndex = createVenueIndex();
  const linkedLast = [...records].sort((first, second) => Boolean(first.city_venue_id) - Boolean(second.city_venue_id));
  for (const record of linkedLast) {
    const group = groupsBySourceId.get(record.city_venue_id) ?? venueIndex.findDuplicate(record) ?? [];
    if (group.length === 0) groups.push(group);
    group.push(record);
    if (record.id) groupsBySourceId.set(record.id, group);
    venueIndex.addVenue(record, group);
  }
  return groups;
}
