import { createPersistedStore } from './createPersistedStore';

/**
 * The Schedule's state on this device, by saved event ID. A lead time outlasts its saved event, so
 * that Undo restores the reminder. `removalNotices` lasts for one visit to the Schedule.
 */
export const useScheduleStore = createPersistedStore(
  'schedule',
  () => ({ leadMinutesById: {}, seenRemovalIds: [], removalNotices: [] }),
  { partialize: ({ leadMinutesById, seenRemovalIds }) => ({ leadMinutesById, seenRemovalIds }) },
);

export function setReminder(savedEventId, leadMinutes) {
  useScheduleStore.setState(({ leadMinutesById }) => ({
    leadMinutesById: { ...leadMinutesById, [savedEventId]: leadMinutes },
  }));
}

export function clearReminder(savedEventId) {
  const { [savedEventId]: _, ...leadMinutesById } = useScheduleStore.getState().leadMinutesById;
  useScheduleStore.setState({ leadMinutesById });
}

/** Adds a notice for each of `removedEvents` that has not had one. */
export function addRemovalNotices(removedEvents) {
  const { seenRemovalIds, removalNotices } = useScheduleStore.getState();
  const unseenEvents = removedEvents.filter(({ id }) => !seenRemovalIds.includes(id));
  if (unseenEvents.length === 0) return;
  useScheduleStore.setState({
    seenRemovalIds: [...seenRemovalIds, ...unseenEvents.map(({ id }) => id)],
    removalNotices: [...removalNotices, ...unseenEvents],
  });
}

export function clearRemovalNotices() {
  useScheduleStore.setState({ removalNotices: [] });
}

export function resetScheduleStore() {
  useScheduleStore.setState(useScheduleStore.getInitialState());
}
