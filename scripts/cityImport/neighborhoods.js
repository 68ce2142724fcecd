import { simplify } from '@turf/simplify';
import { z } from 'zod';
import { UsageError } from '../lib/usageError.js';
import { readJsonFile } from './inputFiles.js';

// Every phone downloads and persists every city document. 2,000 points are about 65 kB of JSON.
export const MAX_POLYGON_POINT_COUNT = 2000;
const TOLERANCES_DEGREES = [0.00005, 0.0001, 0.0002, 0.0004, 0.0008, 0.0016, 0.0032];

// About 1 km, so that a pier or a venue across a boundary street is still in the city.
const BOUNDS_MARGIN_DEGREES = 0.01;

const WGS84_MESSAGE = 'must be WGS84 [longitude, latitude]';
const pointSchema = z.tuple(
  [
    z.number().min(-180, WGS84_MESSAGE).max(180, WGS84_MESSAGE),
    z.number().min(-90, WGS84_MESSAGE).max(90, WGS84_MESSAGE),
  ],
  z.number(),
);
const ringsSchema = z.array(z.array(pointSchema).min(4)).min(1);

const featureSchema = z.object({
  properties: z.object({
    name: z.string().trim().min(1),
    center_lat: z.number().nullish(),
    center_lng: z.number().nullish(),
  }),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
  ]),
});

// Only the first invalid feature is reported, since a wrong projection makes every point invalid.
const fileSchema = z.object({ features: z.array(z.unknown()).min(1) });

function roundDegrees(degrees) {
  return Number(degrees.toFixed(5));
}

/** Returns a ring's `{ area, centerLat, centerLng }` by the shoelace formula. `area` is in square degrees. */
function measureRing(ring) {
  const sums = { area: 0, lat: 0, lng: 0 };
  ring.forEach(([lng, lat], index) => {
    const [nextLng, nextLat] = ring[(index + 1) % ring.length];
    const triangleArea = (lng * nextLat - nextLng * lat) / 2;
    sums.area += triangleArea;
    sums.lat += (triangleArea * (lat + nextLat)) / 3;
    sums.lng += (triangleArea * (lng + nextLng)) / 3;
  });
  return { area: Math.abs(sums.area), centerLat: sums.lat / sums.area, centerLng: sums.lng / sums.area };
}

/** Lists a feature's outer rings, largest first. All share the given center, or else the largest ring's. */
function listParts(feature, featureIndex) {
  const result = featureSchema.safeParse(feature);
  const featureLabel = `neighborhoods.geojson feature ${featureIndex + 1}`;
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new UsageError(`${featureLabel}: ${path.join('.')} ${message}`);
  }
  const { properties, geometry } = result.data;
  const parts = (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
    .map(([ring]) => ({ ring, ...measureRing(ring) }))
    .filter(({ area }) => area > 0)
    .sort((first, second) => second.area - first.area);
  if (parts.length === 0) throw new UsageError(`${featureLabel}: the polygon of "${properties.name}" has no area.`);
  return parts.map(({ ring }) => ({
    name: properties.name,
    centerLat: roundDegrees(properties.center_lat ?? parts[0].centerLat),
    centerLng: roundDegrees(properties.center_lng ?? parts[0].centerLng),
    ring,
  }));
}

function simplifyPart({ ring, ...neighborhood }, tolerance) {
  const { coordinates } = simplify({ type: 'Polygon', coordinates: [ring] }, { tolerance, highQuality: true });
  const polygon = coordinates[0].slice(0, -1).map(([lng, lat]) => ({ lat: roundDegrees(lat), lng: roundDegrees(lng) }));
  return { ...neighborhood, polygon };
}

/** Resolves to a city's `neighborhoods`, simplified just enough to fit MAX_POLYGON_POINT_COUNT. */
export async function readNeighborhoods(filePath) {
  const parts = (await readJsonFile(filePath, fileSchema)).features.flatMap(listParts);
  for (const tolerance of TOLERANCES_DEGREES) {
    const neighborhoods = parts.map((part) => simplifyPart(part, tolerance));
    if (neighborhoods.flatMap(({ polygon }) => polygon).length <= MAX_POLYGON_POINT_COUNT) return neighborhoods;
  }
  throw new UsageError(
    `neighborhoods.geojson has ${parts.length} polygons, which do not fit in ${MAX_POLYGON_POINT_COUNT} points. Merge some.`,
  );
}

export function getCityBounds(neighborhoods) {
  const points = neighborhoods.flatMap(({ polygon }) => polygon);
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  return {
    north: roundDegrees(Math.max(...latitudes) + BOUNDS_MARGIN_DEGREES),
    south: roundDegrees(Math.min(...latitudes) - BOUNDS_MARGIN_DEGREES),
    east: roundDegrees(Math.max(...longitudes) + BOUNDS_MARGIN_DEGREES),
    west: roundDegrees(Math.min(...longitudes) - BOUNDS_MARGIN_DEGREES),
  };
}
