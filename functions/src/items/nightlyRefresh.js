import pMap from 'p-map';
import { rebuildUpcomingItems } from './upcomingItems.js';

const MAX_CONCURRENT_REBUILDS = 25;

async function listBusinessIdsWithDatedItems(firestore) {
  const snapshots = await Promise.all([
    firestore.collection('businesses').where('itemCounts.events', '>', 0).select().get(),
    firestore.collection('businesses').where('itemCounts.popups', '>', 0).select().get(),
  ]);
  return [...new Set(snapshots.flatMap(({ docs }) => docs.map(({ id }) => id)))];
}

/** Moves every business's 14-day horizon forward. One failure does not stop the others. */
export async function refreshAllUpcomingItems(dependencies) {
  await pMap(
    await listBusinessIdsWithDatedItems(dependencies.firestore),
    (businessId) => rebuildUpcomingItems(dependencies, businessId, { shouldSkipUnchanged: true }),
    { concurrency: MAX_CONCURRENT_REBUILDS, stopOnError: false },
  );
}
