import { collection, limit, query, where } from 'firebase/firestore';
import { unpackMapEntry } from '../functions/shared/mapEntries';
import { sanitizeBusiness } from '../utils/map/sanitizeBusiness';
import { subscribeToQuery } from './listeners';

export const MAX_RESULT_COUNT = 500;

// Sorts after every geohash character.
const GEOHASH_RANGE_END = '~';

/** `convertModels` turns the models of one snapshot into businesses, with null for one that cannot be drawn. */
function subscribeToBusinesses(cityQuery, convertModels, { onData, onError }) {
  return subscribeToQuery(query(cityQuery, limit(MAX_RESULT_COUNT)), {
    onData: (models) =>
      onData({ businesses: convertModels(models).filter(Boolean), isTruncated: models.length >= MAX_RESULT_COUNT }),
    onError,
  });
}

/** Listens to the city's businesses whose broadcast ends after `nowMs`. `onData` receives `{ businesses, isTruncated }`. */
export function subscribeToLiveBusinesses(firebase, { cityId, nowMs }, observer) {
  const liveQuery = query(
    collection(firebase.firestore, 'businesses'),
    where('cityId', '==', cityId),
    where('hidden', '==', false),
    where('liveUntil', '>', new Date(nowMs)),
  );
  return subscribeToBusinesses(liveQuery, (models) => models.map(sanitizeBusiness), observer);
}

function buildCellConstraints({ kind, cells }) {
  if (kind === 'offsite') return [where('offsiteGeohashes', 'array-contains-any', cells)];
  const [cell] = cells;
  return [
    where('hasUpcomingItems', '==', kind === 'withItems'),
    where('geohash', '>=', cell),
    where('geohash', '<', `${cell}${GEOHASH_RANGE_END}`),
  ];
}

/** Returns a function that unpacks each snapshot of one query, and reuses the businesses of unchanged entries. */
function createSnapshotUnpacker() {
  let previousById = new Map();
  function unpackEntry(entry) {
    const previous = previousById.get(entry.id);
    if (previous?.rows === entry.rows) return previous;
    return { rows: entry.rows, business: sanitizeBusiness(unpackMapEntry(entry)) };
  }
  return (entries) => {
    previousById = new Map(entries.map((entry) => [entry.id, unpackEntry(entry)]));
    return [...previousById.values()].map(({ business }) => business);
  };
}

/** Listens to one query of `planQueries`. `onData` receives `{ businesses, isTruncated }`. */
export function subscribeToMapQuery(firebase, plannedQuery, nowMs, observer) {
  const { cityId, kind } = plannedQuery;
  if (kind === 'live') return subscribeToLiveBusinesses(firebase, { cityId, nowMs }, observer);
  const entriesQuery = query(
    collection(firebase.firestore, 'mapEntries'),
    where('cityId', '==', cityId),
    ...buildCellConstraints(plannedQuery),
  );
  return subscribeToBusinesses(entriesQuery, createSnapshotUnpacker(), observer);
}
