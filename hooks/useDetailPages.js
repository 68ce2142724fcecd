import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useNowMs } from '../contexts/ClockContext';
import { idSchema } from '../functions/shared/schemas/fields';
import { listLoadedBusinesses } from '../services/loadedBusinesses';
import { completeItemCopy, expandSavedEvent } from '../utils/itemCopies';
import { useBusiness } from './useBusinesses';
import { useBusinessItems, useEvent } from './useItems';
import { useCachedSavedEvents } from './useSavedEvents';

// An ID from a link can be any text, and Firestore throws on one that is not a document ID.
function parseId(id) {
  return idSchema.safeParse(id).data ?? null;
}

/** Shows `fallback`, a `{ data, updatedAtMs }`, until `query` has an answer, or in place of an older saved one. */
function applyFallback(query, fallback) {
  const isOlder = query.isShowingSavedData && query.updatedAtMs < fallback?.updatedAtMs;
  if (!fallback || (query.data !== undefined && !isOlder)) return query;
  return { ...query, ...fallback, isLoading: false, isShowingSavedData: !query.isLoading };
}

/** Like `useBusiness`, starting from the map's copy. `data` is also null for a malformed ID. */
export function useBusinessPage(linkedId) {
  const queryClient = useQueryClient();
  const businessId = parseId(linkedId);
  const businessQuery = useBusiness(businessId);
  const fallback = useMemo(() => {
    const loaded = listLoadedBusinesses(queryClient).find(({ business }) => business.id === businessId);
    return loaded && { data: loaded.business, updatedAtMs: loaded.updatedAtMs };
  }, [queryClient, businessId]);
  return businessId ? applyFallback(businessQuery, fallback) : { ...businessQuery, data: null };
}

/** Returns the business's events or popups that have not ended, from its own copy until all have loaded. */
export function useUpcomingItems(collectionName, business) {
  const nowMs = useNowMs();
  const hasItems = business.itemCounts[collectionName] > 0;
  const { data } = useBusinessItems(collectionName, hasItems ? business.id : null);
  const itemCopies = business.upcomingItems[collectionName].filter(({ endMs }) => endMs > nowMs);
  return data ?? itemCopies.map((itemCopy) => completeItemCopy(itemCopy, business.id));
}

function findLoadedEvent(queryClient, eventId) {
  const isEvent = ({ id }) => id === eventId;
  const loaded = listLoadedBusinesses(queryClient).find(({ business }) => business.upcomingItems.events.some(isEvent));
  if (!loaded) return undefined;
  const { business, updatedAtMs } = loaded;
  return { data: completeItemCopy(business.upcomingItems.events.find(isEvent), business.id), updatedAtMs };
}

/**
 * `data` is `{ event, business }`, or null when either is unavailable or the ID is malformed.
 * Offline, both come from the map's copy or else from the member's schedule.
 */
export function useEventPage(linkedId) {
  const queryClient = useQueryClient();
  const eventId = parseId(linkedId);
  const loadedEvent = useMemo(() => findLoadedEvent(queryClient, eventId), [queryClient, eventId]);
  const savedEvent = useCachedSavedEvents((savedEvents) => savedEvents.find((saved) => saved.eventId === eventId));
  const eventQuery = applyFallback(useEvent(eventId), loadedEvent);
  const businessQuery = useBusinessPage(eventQuery.data?.businessId);
  const event = eventId && eventQuery.data;
  const business = event && businessQuery.data;
  const isLoading = eventQuery.isLoading || businessQuery.isLoading;

  function retry() {
    eventQuery.retry();
    businessQuery.retry();
  }

  if (business === undefined && !isLoading && savedEvent) {
    return { data: expandSavedEvent(savedEvent), isShowingSavedData: true, retry };
  }
  return { data: business && { event, business }, isLoading, isShowingSavedData: eventQuery.isShowingSavedData, retry };
}
