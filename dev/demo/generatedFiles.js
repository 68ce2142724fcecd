import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

/** Where the emulated functions read address files. */
export const ADDRESS_DIRECTORY = fileURLToPath(new URL('../.cache/addresses', import.meta.url));

const BASE_MAP_URL = new URL('../preview/public/baseMap.json', import.meta.url);

/** Writes the GeoJSON that the preview draws under its markers. */
export async function writeBaseMap(features) {
  await mkdir(new URL('.', BASE_MAP_URL), { recursive: true });
  await writeFile(BASE_MAP_URL, JSON.stringify({ type: 'FeatureCollection', features }));
}
