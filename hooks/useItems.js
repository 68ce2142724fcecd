import { useMemo } from 'react';
import { useNowMs } from '../contexts/ClockContext';
import { subscribeToBusinessItems, subscribeToEvent } from '../services/itemQueryService';
import useLiveQuery from './useLiveQuery';
import { useUserId } from './useSession';

const itemKeys = {
  event: (eventId) => ['event', eventId],
  visible: (collectionName, businessId) => ['items', collectionName, businessId],
  owned: (userId, collectionName, businessId) => ['ownedItems', userId, collectionName, businessId],
};

/** `data` is null when the event is hidden from this user or does not exist. */
export function useEvent(eventId) {
  return useLiveQuery({
    queryKey: itemKeys.event(eventId),
    subscribe: (firebase, observer) => subscribeToEvent(firebase, eventId, observer),
    isEnabled: Boolean(eventId),
  });
}

function selectCurrentItems(collectionName, items, nowMs) {
  if (collectionName === 'specials') return [...items].sort((first, second) => first.start.localeCompare(second.start));
  return items.filter(({ endMs }) => endMs > nowMs).sort((first, second) => first.startMs - second.startMs);
}

/**
 * `data` is every special, or the events or popups that have not ended, in start order. Cancelled
 * events are included. The rules allow `shouldIncludeHidden` only for owners and moderators.
 */
export function useBusinessItems(collectionName, businessId, { shouldIncludeHidden = false } = {}) {
  const userId = useUserId();
  const nowMs = useNowMs();
  const itemsQuery = useLiveQuery({
    queryKey: shouldIncludeHidden
      ? itemKeys.owned(userId, collectionName, businessId)
      : itemKeys.visible(collectionName, businessId),
    subscribe: (firebase, observer) =>
      subscribeToBusinessItems(firebase, { collectionName, businessId, shouldIncludeHidden, nowMs }, observer),
    isEnabled: Boolean(businessId),
  });
  const data = useMemo(
    () => itemsQuery.data && selectCurrentItems(collectionName, itemsQuery.data, nowMs),
    [collectionName, itemsQuery.data, nowMs],
  );
  return { ...itemsQuery, data };
}
