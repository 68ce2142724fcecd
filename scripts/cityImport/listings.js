import { createHash } from 'node:crypto';
import { getDistanceMeters } from '../../functions/shared/geo.js';
import { MAX_TAG_COUNT, MAX_TEXT_LENGTH } from '../../functions/shared/limits.js';
import { httpsUrlSchema, phoneSchema } from '../../functions/shared/schemas/fields.js';
import { deriveLocationFields } from '../../functions/src/businesses/location.js';
import { convertOsmHours } from './osmHours.js';

const ID_HASH_LENGTH = 16;

/** Depends on the row's source ID where it has one, so that a renamed or moved venue keeps its listing. */
function getListingId(city, { fileName, id, osm_id: osmId, name, lat, lng }) {
  const key = osmId ?? (id ? `${fileName} ${id}` : `${name} ${lat} ${lng}`);
  return `${city.id}-${createHash('sha256').update(key).digest('hex').slice(0, ID_HASH_LENGTH)}`;
}

function listTags(records) {
  const cuisines = records.flatMap(({ cuisine }) => cuisine?.toLowerCase().replaceAll('_', ' ').split(/[;,]/) ?? []);
  const tags = cuisines.map((cuisine) => cuisine.trim()).filter((tag) => tag && tag.length <= MAX_TEXT_LENGTH.tag);
  return [...new Set(tags)].slice(0, MAX_TAG_COUNT);
}

/**
 * Merges the records of one venue into `{ candidateIds, fields, omittedColumns }`. The first record gives
 * the name, category and position, and the nearest record with a valid value gives each other field.
 */
export function buildListing(city, group) {
  const [primary] = group;
  const records = [...group].sort(
    (first, second) => getDistanceMeters(first, primary) - getDistanceMeters(second, primary),
  );
  const omittedColumns = [];

  function selectValue(column, convertValue) {
    const cells = records.map((record) => record[column]).filter(Boolean);
    const value = cells.map(convertValue).find(Boolean) ?? null;
    if (cells.length > 0 && value === null) omittedColumns.push(column);
    return value;
  }

  const { name, category, lat, lng } = primary;
  const fields = {
    name,
    category,
    cityId: city.id,
    timezone: city.timezone,
    tags: listTags(records),
    hours: selectValue('opening_hours', convertOsmHours) ?? [],
    website: selectValue('website', (text) => httpsUrlSchema.safeParse(text).data),
    phone: selectValue('phone', (text) => phoneSchema.safeParse(text).data),
    ...deriveLocationFields(city, { category, location: { lat, lng, label: selectValue('address', String) } }),
  };
  return { candidateIds: group.map((record) => getListingId(city, record)), fields, omittedColumns };
}
