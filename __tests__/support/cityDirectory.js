import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const CITY_SETTINGS = {
  id: 'port-example',
  name: 'Port Example',
  centerLat: 30.05,
  centerLng: -90,
  timezone: 'America/Chicago',
};

export function buildSquareRing(west, south, size) {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function buildNeighborhoodFile(geometriesByName) {
  const features = Object.entries(geometriesByName).map(([name, geometry]) => ({ properties: { name }, geometry }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

const DEFAULT_FILES = {
  'city.json': JSON.stringify(CITY_SETTINGS),
  'neighborhoods.geojson': buildNeighborhoodFile({
    Westside: { type: 'Polygon', coordinates: [buildSquareRing(-90.1, 30, 0.1)] },
    Eastside: { type: 'Polygon', coordinates: [buildSquareRing(-90, 30, 0.1)] },
  }),
};

/** Returns `createCityDirectory(contentsByFileName)`, and registers the removal of its directories. */
export function setUpCityDirectories() {
  const directories = [];
  afterAll(() => Promise.all(directories.map((directory) => rm(directory, { recursive: true }))));

  return async function createCityDirectory(contentsByFileName) {
    const directory = await mkdtemp(path.join(tmpdir(), 'flambeau-city-'));
    directories.push(directory);
    for (const [fileName, content] of Object.entries({ ...DEFAULT_FILES, ...contentsByFileName })) {
      await writeFile(path.join(directory, fileName), content);
    }
    return directory;
  };
}
