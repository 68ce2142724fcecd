import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

// Android's AsyncStorage fails on a value above about 2 MB, and the cache is one value.
const MAX_CACHE_BYTES = 1_400_000;

// Increment when the shape of a persisted query changes. An older cache is then discarded.
const CACHE_VERSION = '1';

/**
 * The allowlist, by the first element of the query key, most important first. The key of a
 * private resource has the user's ID as its second element.
 */
export const PERSISTED_RESOURCES = [
  { name: 'savedEvents', isPrivate: true },
  { name: 'profile', isPrivate: true },
  { name: 'follows', isPrivate: true },
  { name: 'blocks', isPrivate: true },
  { name: 'cities' },
  { name: 'ownedBusinesses', isPrivate: true },
  { name: 'followedBusinesses', isPrivate: true },
  { name: 'mapBusinesses' },
  { name: 'business' },
  { name: 'event' },
];

function getPriority({ queryKey }) {
  return PERSISTED_RESOURCES.findIndex(({ name }) => name === queryKey[0]);
}

// Checks for data instead of a success status, so that a failed refetch does not drop a query.
function shouldPersistQuery(query, userId) {
  const resource = PERSISTED_RESOURCES[getPriority(query)];
  return Boolean(resource) && query.state.data !== undefined && (!resource.isPrivate || query.queryKey[1] === userId);
}

function countBytes(query) {
  return new TextEncoder().encode(JSON.stringify(query)).length;
}

// The Schedule is in time order, so one that exceeds the limit by itself keeps its earliest events.
function shortenOversizedSchedule(query) {
  if (query.queryKey[0] !== 'savedEvents' || countBytes(query) <= MAX_CACHE_BYTES) return query;
  const { data } = query.state;
  return shortenOversizedSchedule({ ...query, state: { ...query.state, data: data.slice(0, data.length * 0.75) } });
}

/** Serializes the queries that fit in MAX_CACHE_BYTES, by priority and then newest first. */
export function serializeCache({ clientState, ...metadata }) {
  const rankedQueries = [...clientState.queries].sort(
    (first, second) =>
      getPriority(first) - getPriority(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let byteCount = 0;
  for (const query of rankedQueries.map(shortenOversizedSchedule)) {
    const queryByteCount = countBytes(query);
    if (byteCount + queryByteCount <= MAX_CACHE_BYTES) {
      queries.push(query);
      byteCount += queryByteCount;
    }
  }
  return JSON.stringify({ ...metadata, clientState: { mutations: [], queries } });
}

export function getCacheKey(userId) {
  return `flambeau:cache:${userId ?? 'guest'}`;
}

// Only an owner or a moderator can have read a hidden business or event, although its key is public.
function isAccountQuery({ queryKey, state }, userId) {
  return queryKey[1] === userId || state.data?.hidden === true;
}

/** Restores the cache of `userId` (null for a guest) into `queryClient`, then saves every change. */
export function startCachePersistence(queryClient, userId) {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: getCacheKey(userId),
    serialize: serializeCache,
  });
  const options = {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => shouldPersistQuery(query, userId) },
  };
  let isStopped = false;
  let unsubscribe;

  async function restoreAndSubscribe() {
    // A rejection means that the cache was unreadable, and the library has already removed it.
    await persistQueryClientRestore(options).catch(() => {});
    if (isStopped) return;
    unsubscribe = persistQueryClientSubscribe(options);
    persistQueryClientSave(options);
  }

  return {
    restorePromise: restoreAndSubscribe(),
    stop() {
      isStopped = true;
      unsubscribe?.();
    },
    clear() {
      queryClient.removeQueries({ predicate: (query) => isAccountQuery(query, userId) });
      return persister.removeClient();
    },
  };
}
