import { readdir } from 'node:fs/promises';
import path from 'node:path';
import moment from 'moment-timezone';
import { z } from 'zod';
import { getCenter, isInBounds } from '../../functions/shared/geo.js';
import { positionSchema } from '../../functions/shared/schemas/fields.js';
import { UsageError } from '../lib/usageError.js';
import { POSITION_COLUMNS, requiredCellSchema } from './csvTable.js';
import { groupDuplicates } from './duplicates.js';
import { readJsonFile } from './inputFiles.js';
import { buildListing } from './listings.js';
import { readLocatedRows } from './locatedRows.js';
import { getCityBounds, readNeighborhoods } from './neighborhoods.js';
import { venueRowSchema } from './venueRows.js';

const OSM_CREDIT = 'Listings and hours include data © OpenStreetMap contributors (ODbL).';

const citySchema = z.object({
  id: z.string().regex(/^[a-z0-9][a-z0-9-]{0,59}$/, 'must be lowercase letters, digits and hyphens'),
  name: z.string().trim().min(1),
  centerLat: positionSchema.shape.lat,
  centerLng: positionSchema.shape.lng,
  timezone: z.string().refine((name) => moment.tz.zone(name), 'must be an IANA name such as America/Chicago'),
  credits: z.array(z.string().trim().min(1)).default([]),
});

const addressRowSchema = z.object({
  number: requiredCellSchema
    .regex(/^\d{1,6}([.,]00?)?$/, { error: ({ input }) => `must be a whole house number; received "${input}"` })
    .transform((text) => parseInt(text, 10)),
  street: requiredCellSchema,
  ...POSITION_COLUMNS,
});

async function readCity(directory) {
  const settings = await readJsonFile(path.join(directory, 'city.json'), citySchema);
  const neighborhoods = await readNeighborhoods(path.join(directory, 'neighborhoods.geojson'));
  const bounds = getCityBounds(neighborhoods);
  if (!isInBounds(getCenter(settings), bounds)) {
    throw new UsageError('city.json: centerLat and centerLng are outside the area of neighborhoods.geojson.');
  }
  return { ...settings, bounds, neighborhoods };
}

async function readVenues(filePaths, city) {
  const tables = await Promise.all(filePaths.map((filePath) => readLocatedRows(filePath, venueRowSchema, city)));
  return {
    records: tables.flatMap(({ rows }) => rows.map(({ source, record }) => ({ ...record, fileName: source.fileName }))),
    rejections: tables.flatMap(({ rejections }) => rejections),
  };
}

/**
 * Reads and validates a city's files, and writes nothing. `addresses` is null without an addresses.csv,
 * and `sourceCredits` holds the attributions that the rows themselves require.
 */
export async function readCityDirectory(directory) {
  const city = await readCity(directory);
  const fileNames = (await readdir(directory)).sort();
  // The first character excludes the lock and resource files that spreadsheets and macOS leave behind.
  const findFiles = (pattern) =>
    fileNames.filter((name) => pattern.test(name) && !/^[.~]/.test(name)).map((name) => path.join(directory, name));

  const venues = await readVenues(findFiles(/venues\.csv$/i), city);
  const [addressPath] = findFiles(/^addresses\.csv$/i);
  const addressTable = addressPath && (await readLocatedRows(addressPath, addressRowSchema, city));
  return {
    city,
    sourceCredits: venues.records.some((record) => record.osm_id) ? [OSM_CREDIT] : [],
    venueRowCount: venues.records.length,
    listings: groupDuplicates(venues.records).map((group) => buildListing(city, group)),
    addresses: addressTable?.rows.map(({ record }) => record) ?? null,
    rejections: [...venues.rejections, ...(addressTable?.rejections ?? [])],
  };
}
