import pMap from 'p-map';
import { toModel } from '../../shared/documents.js';
import { SECOND_MS } from '../../shared/durations.js';
import { createSearchIndex, updateSearchIndex } from '../../shared/search.js';

// A server timestamp is taken shortly before its write commits, so a refresh looks back past the last one.
export const REFRESH_OVERLAP_MS = 5 * SECOND_MS;

const EVENT_READ_CONCURRENCY = 25;

/**
 * Returns `business` with all of its future events in `upcomingItems`, which holds only the next 14 days.
 * `indexedBusiness` is its previous version, if any, whose events are current until the items are rebuilt.
 */
async function addLaterEvents({ firestore }, business, indexedBusiness) {
  if (business.hidden || business.itemCounts.events <= business.upcomingItems.events.length) return business;
  if (indexedBusiness && indexedBusiness.itemsReadAtMs === business.itemsReadAtMs) {
    return { ...business, upcomingItems: indexedBusiness.upcomingItems };
  }
  const events = (await firestore.doc(`futureEvents/${business.id}`).get()).get('events');
  return { ...business, upcomingItems: { ...business.upcomingItems, events } };
}

/**
 * Builds the search index of `cityId`, and resolves to `refreshIndex()`, which applies the changes
 * since the previous read and resolves to the index. Refreshes can run concurrently.
 */
export async function loadCityIndex(dependencies, cityId) {
  const cityQuery = dependencies.firestore.collection('businesses').where('cityId', '==', cityId);
  const searchIndex = createSearchIndex([]);
  const updateTimesById = new Map();
  let readTimeMs = 0;

  // Timestamps compare through valueOf, at their full precision.
  const isIndexed = ({ id, updateTime }) => updateTimesById.get(id) >= updateTime;

  async function indexBusiness(snapshot) {
    if (isIndexed(snapshot)) return;
    const business = await addLaterEvents(dependencies, toModel(snapshot), searchIndex.businessesById.get(snapshot.id));
    // A concurrent refresh may have indexed a newer version during the await.
    if (isIndexed(snapshot)) return;
    updateTimesById.set(snapshot.id, snapshot.updateTime);
    updateSearchIndex(searchIndex, business);
  }

  async function applyQuery(query) {
    const { docs, readTime } = await query.get();
    await pMap(docs, indexBusiness, { concurrency: EVENT_READ_CONCURRENCY });
    readTimeMs = Math.max(readTimeMs, readTime.toMillis());
    return searchIndex;
  }

  await applyQuery(cityQuery.where('hidden', '==', false));
  return () => applyQuery(cityQuery.where('updatedAt', '>', new Date(readTimeMs - REFRESH_OVERLAP_MS)));
}
