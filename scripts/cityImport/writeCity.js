import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { buildBusinessDocument } from '../../functions/shared/businesses.js';
import { writeMapEntry } from '../../functions/src/map/mapEntrySync.js';
import { createVenueIndex } from './duplicates.js';

// With a round trip of 80 ms, this is the 500 writes a second at which Firestore advises to start.
const MAX_CONCURRENT_COMMITS = 20;

/** Replaces the file atomically, since the functions may read it at any time. Resolves to its path. */
export async function writeAddressFile(directory, cityId, addresses) {
  const filePath = path.join(directory, `${cityId}.json`);
  await mkdir(directory, { recursive: true });
  await writeFile(`${filePath}.tmp`, JSON.stringify(addresses));
  await rename(`${filePath}.tmp`, filePath);
  return filePath;
}

/** Keeps the stored credits unless the import names its own. Resolves to the credits that it wrote. */
export async function writeCityDocument(firestore, { city: { id, ...city }, sourceCredits }) {
  const cityRef = firestore.doc(`cities/${id}`);
  const namedCredits = city.credits.length > 0 ? city.credits : ((await cityRef.get()).get('credits') ?? []);
  const credits = [...new Set([...namedCredits, ...sourceCredits])];
  await cityRef.set({ ...city, credits });
  return credits;
}

/** Lists each listing's stored snapshot, if any: by ID, or else by name and position, as when an owner added it. */
function matchSnapshots(listings, snapshots) {
  const unmatchedById = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot]));
  function takeSnapshot(id) {
    const snapshot = unmatchedById.get(id);
    unmatchedById.delete(id);
    return snapshot;
  }

  const idMatches = listings.map(({ candidateIds }) => takeSnapshot(candidateIds.find((id) => unmatchedById.has(id))));
  const venueIndex = createVenueIndex();
  for (const snapshot of unmatchedById.values()) venueIndex.addVenue(snapshot.data(), snapshot.id);
  return listings.map(({ fields }, index) => idMatches[index] ?? takeSnapshot(venueIndex.findDuplicate(fields)));
}

/** Resolves to the outcome's name. The preconditions protect a listing that is claimed or hidden after it was read. */
async function writeListing(firestore, { candidateIds, fields }, snapshot) {
  const updatedAt = FieldValue.serverTimestamp();
  if (!snapshot) {
    const businessRef = firestore.doc(`businesses/${candidateIds[0]}`);
    const business = buildBusinessDocument({ ...fields, updatedAt }, Date.now());
    const batch = firestore.batch().create(businessRef, business);
    writeMapEntry(batch, businessRef, business);
    await batch.commit();
    return 'created';
  }
  if (snapshot.get('claimed')) return 'claimed';
  if (snapshot.get('hidden')) return 'hidden';
  if (Object.entries(fields).every(([field, value]) => isDeepStrictEqual(snapshot.get(field), value)))
    return 'unchanged';
  const batch = firestore
    .batch()
    .update(snapshot.ref, { ...fields, updatedAt }, { lastUpdateTime: snapshot.updateTime });
  writeMapEntry(batch, snapshot.ref, { ...snapshot.data(), ...fields });
  await batch.commit();
  return 'updated';
}

function classifyWriteError(error) {
  if ([GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION].includes(error.code)) return 'conflicting';
  throw error;
}

/** Creates and updates unclaimed, visible listings, and deletes none. Resolves to the count of each outcome. */
export async function writeListings(firestore, { city, listings }, onProgress = () => {}) {
  const counts = { created: 0, updated: 0, unchanged: 0, claimed: 0, hidden: 0, conflicting: 0 };
  const stored = await firestore.collection('businesses').where('cityId', '==', city.id).get();
  const snapshots = matchSnapshots(listings, stored.docs);
  let completedCount = 0;
  async function writeAndCount(listing, index) {
    const outcome = await writeListing(firestore, listing, snapshots[index]).catch(classifyWriteError);
    counts[outcome] += 1;
    completedCount += 1;
    onProgress(completedCount);
  }
  await pMap(listings, writeAndCount, { concurrency: MAX_CONCURRENT_COMMITS });
  return counts;
}
