import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { removeSavedEvent } from '../services/savedEventService';
import { addRemovalNotices, clearRemovalNotices, useScheduleStore } from '../stores/scheduleStore';
import useIsForeground from './useIsForeground';
import useIsOnline from './useIsOnline';
import useWrite from './useWrite';

/**
 * Returns the deleted events among `savedEvents` for the one visit in which they first appear, and
 * deletes their copies. The device records each notice, so one shown offline is not repeated.
 */
export default function useRemovalNotices(savedEvents) {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const isOnline = useIsOnline();
  const seenRemovalIds = useScheduleStore((state) => state.seenRemovalIds);
  const { mutate: deleteCopy } = useWrite(removeSavedEvent);

  useEffect(() => {
    if (isVisible) addRemovalNotices(savedEvents.filter(({ status }) => status === 'removed'));
  }, [isVisible, savedEvents]);

  useEffect(() => (isVisible ? clearRemovalNotices : undefined), [isVisible]);

  // Does not react to `savedEvents`: a refused deletion changes it, and would be retried without end.
  const deleteSeenCopies = useEffectEvent((ids) => {
    savedEvents
      .filter(({ id, status }) => status === 'removed' && ids.includes(id))
      .forEach((copy) => deleteCopy(copy));
  });

  useEffect(() => {
    if (isOnline) deleteSeenCopies(seenRemovalIds);
  }, [isOnline, seenRemovalIds]);

  return useScheduleStore((state) => state.removalNotices);
}
