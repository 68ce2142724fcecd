import pMap from 'p-map';
import { rebuildUpcomingItems } from './upcomingItems.js';

const MAX_CONCURRENT_REBUILDS = 25;

/** Rebuilds each business whose `itemsStaleAt` has passed. One failure does not stop the others. */
export async function refreshAllUpcomingItems(dependencies) {
  const { firestore, clock } = dependencies;
  const staleBusinesses = await firestore
    .collection('businesses')
    .where('itemsStaleAt', '<=', new Date(clock.getNowMs()))
    .select()
    .get();
  await pMap(staleBusinesses.docs, ({ id }) => rebuildUpcomingItems(dependencies, id), {
    concurrency: MAX_CONCURRENT_REBUILDS,
    stopOnError: false,
  });
}
