import { useDependencies } from '../contexts/DependenciesContext';
import { buildSavedEventCopy } from '../functions/shared/savedEvents';
import { removeSavedEvent, restoreSavedEvent, saveEvent, subscribeToSavedEvents } from '../services/savedEventService';
import useCachedData from './useCachedData';
import useLiveQuery from './useLiveQuery';
import useOptimisticToggle from './useOptimisticToggle';
import { useUserId } from './useSession';
import useUndoableRemoval from './useUndoableRemoval';
import useWrite from './useWrite';

const savedEventKeys = { list: (userId) => ['savedEvents', userId] };

/** Starts a listener. MemberListeners runs one for the hooks below that only read the cache. */
export function useSavedEvents() {
  const { clock } = useDependencies();
  const userId = useUserId();
  return useLiveQuery({
    queryKey: savedEventKeys.list(userId),
    subscribe: (firebase, observer) => subscribeToSavedEvents(firebase, { userId, nowMs: clock.getNowMs() }, observer),
    isEnabled: userId !== null,
  });
}

/** Returns `select(savedEvents)`, or undefined for a guest and until the saved events have loaded. */
export function useCachedSavedEvents(select) {
  return useCachedData(savedEventKeys.list(useUserId()), select);
}

export function useIsEventSaved(eventId) {
  return useCachedSavedEvents((savedEvents) => savedEvents.some((saved) => saved.eventId === eventId)) ?? false;
}

function createSaveWrite(event, business) {
  return (firebase, userId) =>
    saveEvent(firebase, { userId, eventId: event.id, copy: buildSavedEventCopy(event, business) });
}

/** A mutation whose variable is the member's ID. */
export function useAddSavedEvent(event, business) {
  return useWrite(createSaveWrite(event, business));
}

export function useSaveToggle(event, business, { onError }) {
  return useOptimisticToggle({
    targetId: event.id,
    isStoredOn: useIsEventSaved(event.id),
    intent: 'save',
    turnOn: createSaveWrite(event, business),
    turnOff: (firebase, userId) => removeSavedEvent(firebase, { userId, eventId: event.id }),
    onError,
  });
}

export function useRemoveSavedEventWithUndo() {
  return useUndoableRemoval({ remove: removeSavedEvent, restore: restoreSavedEvent });
}
