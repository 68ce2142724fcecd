import { collection, limit, query, where } from 'firebase/firestore';
import { sanitizeBusiness } from '../utils/map/sanitizeBusiness';
import { subscribeToQuery } from './listeners';

export const MAX_RESULT_COUNT = 500;

// Sorts after every geohash character.
const GEOHASH_RANGE_END = '~';

function buildConstraints({ kind, cells }, nowMs) {
  if (kind === 'live') return [where('liveUntil', '>', new Date(nowMs))];
  if (kind === 'offsite') return [where('offsiteGeohashes', 'array-contains-any', cells)];
  const [cell] = cells;
  return [
    where('hasUpcomingItems', '==', kind === 'withItems'),
    where('geohash', '>=', cell),
    where('geohash', '<', `${cell}${GEOHASH_RANGE_END}`),
  ];
}

/** Listens to one query of `planQueries`. `onData` receives `{ businesses, isTruncated }`. */
export function subscribeToMapQuery(firebase, plannedQuery, nowMs, { onData, onError }) {
  const businessesQuery = query(
    collection(firebase.firestore, 'businesses'),
    where('cityId', '==', plannedQuery.cityId),
    where('hidden', '==', false),
    ...buildConstraints(plannedQuery, nowMs),
    limit(MAX_RESULT_COUNT),
  );
  return subscribeToQuery(businessesQuery, {
    onData: (models) =>
      onData({
        businesses: models.map(sanitizeBusiness).filter(Boolean),
        isTruncated: models.length >= MAX_RESULT_COUNT,
      }),
    onError,
  });
}
