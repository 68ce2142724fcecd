import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNowMs } from '../contexts/ClockContext';
import { useDependencies } from '../contexts/DependenciesContext';
import { getMemberDocumentId } from '../functions/shared/documents';
import { applyReminderPlan } from '../services/reminderService';
import { clearReminder, resetScheduleStore, setReminder, useScheduleStore } from '../stores/scheduleStore';
import { planReminders } from '../utils/reminders';
import useNotificationPermission from './useNotificationPermission';
import { useCachedSavedEvents, useIsEventSaved, useAddSavedEvent } from './useSavedEvents';
import { useRequireSignIn, useUserId } from './useSession';

const EMPTY_PLAN = { pending: [], overdueIds: [] };

/** Keeps the system's local notifications equal to the reminders of the signed-in member. */
export function useReminderSync() {
  const { notifications } = useDependencies();
  const userId = useUserId();
  const nowMs = useNowMs();
  const { permission } = useNotificationPermission();
  const leadMinutesById = useScheduleStore((state) => state.leadMinutesById);
  // Structural sharing keeps the plan's identity until its content changes.
  const memberPlan = useCachedSavedEvents((savedEvents) => planReminders(savedEvents, leadMinutesById, nowMs));
  const plan = userId === null ? EMPTY_PLAN : memberPlan;
  const { mutate: applyPlan } = useMutation({
    mutationFn: (newPlan) => applyReminderPlan(notifications, newPlan),
    // Applies plans one at a time, so that an earlier one cannot finish last.
    scope: { id: 'reminders' },
  });

  useEffect(() => {
    if (userId === null) resetScheduleStore();
  }, [userId]);

  useEffect(() => {
    if (plan && permission) applyPlan(permission === 'granted' ? plan : EMPTY_PLAN);
  }, [plan, permission, applyPlan]);
}

/** Returns the lead times by saved event ID, or null while notifications are not permitted. */
export function useActiveLeadMinutes() {
  const { permission } = useNotificationPermission();
  const leadMinutesById = useScheduleStore((state) => state.leadMinutesById);
  return permission === 'granted' ? leadMinutesById : null;
}

/** The reminder of one event. `leadMinutes` is undefined when it has none. Setting one also saves the event. */
export function useEventReminder(event, business) {
  const requireSignIn = useRequireSignIn();
  const { permission, requestPermission } = useNotificationPermission();
  const savedEventId = getMemberDocumentId(useUserId(), event.id);
  const leadMinutes = useScheduleStore((state) => state.leadMinutesById[savedEventId]);
  const isSaved = useIsEventSaved(event.id);
  const saveMutation = useAddSavedEvent(event, business);

  function setLeadMinutes(newLeadMinutes) {
    requireSignIn('save', (userId) => {
      if (!isSaved) saveMutation.mutate(userId);
      setReminder(getMemberDocumentId(userId, event.id), newLeadMinutes);
      requestPermission();
    });
  }

  return {
    leadMinutes: isSaved ? leadMinutes : undefined,
    isSaved,
    isPermissionDenied: permission === 'denied',
    error: saveMutation.error,
    setLeadMinutes,
    turnOff: () => clearReminder(savedEventId),
  };
}
