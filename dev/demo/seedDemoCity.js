import { writeAddressFile } from '../../scripts/cityImport/writeCity.js';
import { buildDemoDocuments } from './demoDocuments.js';
import { storeDemoPhotos, storeDemoProof } from './demoPhotos.js';
import { ADDRESS_DIRECTORY, writeBaseMap } from './generatedFiles.js';
import { buildDemoBaseMapFeatures } from './geography/baseMapFeatures.js';
import { DEMO_CITY } from './geography/demoCity.js';
import { listAddresses } from './geography/streetGrid.js';
import { storeDemoDocuments } from './storeDemoDocuments.js';

/**
 * Writes the demo city as of `nowMs`, its address file and the preview's base map. It computes the
 * derived fields itself, so it needs no trigger. A rerun resets the demo content.
 */
export async function seedDemoCity(admin, { nowMs }) {
  const documents = buildDemoDocuments(nowMs);
  await Promise.all([
    storeDemoDocuments(admin, documents),
    storeDemoPhotos(admin.firestore),
    ...documents.claims.map((claim) => storeDemoProof(admin.firestore, claim)),
    writeAddressFile(ADDRESS_DIRECTORY, DEMO_CITY.id, listAddresses()),
    writeBaseMap(buildDemoBaseMapFeatures()),
  ]);
}
