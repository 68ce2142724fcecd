import { formatTime } from '../functions/shared/formatting';
import { getReminderTimeMs } from './reminders';

/**
 * Returns the `{ label, color, icon, isInactive }` of a Schedule row. `label` is absent for a future
 * event without a pending reminder, and `isInactive` marks one that nobody can attend.
 */
export function getSavedEventStatus(savedEvent, leadMinutes, nowMs) {
  const { status, startMs, endMs, timezone } = savedEvent;
  if (status === 'unavailable') return { label: 'No longer available', color: 'textMuted', isInactive: true };
  if (status === 'cancelled') return { label: 'Cancelled', color: 'error', isInactive: true };
  if (status === 'closed') return { label: 'Closed that day', color: 'error', isInactive: true };
  if (endMs <= nowMs) return { label: 'Ended', color: 'textMuted', isInactive: true };
  if (startMs <= nowMs) return { label: 'On now', color: 'success' };

  const reminderTimeMs = leadMinutes && getReminderTimeMs(savedEvent, leadMinutes);
  if (reminderTimeMs > nowMs) {
    return { label: `Reminder at ${formatTime(reminderTimeMs, timezone)}`, color: 'link', icon: 'notifications' };
  }
  return {};
}
