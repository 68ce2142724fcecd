import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** Reads `<directory>/<cityId>.json`. A city imported without addresses has no file. */
export async function readAddressFile(directory, cityId) {
  try {
    return JSON.parse(await readFile(path.join(directory, `${cityId}.json`), 'utf8'));
  } catch (error) {
    if (error.code === 'ENOENT') return [];
    throw error;
  }
}
