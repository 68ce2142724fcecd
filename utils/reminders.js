import { MINUTE_MS } from '../functions/shared/durations';
import { formatTimeRange, joinDetails } from '../functions/shared/formatting';

// iOS keeps an app's 64 soonest local notifications and discards the rest.
export const MAX_SCHEDULED_REMINDER_COUNT = 64;

const LEAD_MINUTE_OPTIONS = [15, 30, 60, 120];
const DEFAULT_LEAD_MINUTES = 30;

export function getReminderTimeMs({ startMs }, leadMinutes) {
  return startMs - leadMinutes * MINUTE_MS;
}

/** Lists the lead times whose reminder for `event` is still ahead, shortest first. */
export function listLeadMinuteOptions(event, nowMs) {
  return LEAD_MINUTE_OPTIONS.filter((leadMinutes) => getReminderTimeMs(event, leadMinutes) > nowMs);
}

export function getDefaultLeadMinutes(leadMinuteOptions) {
  return leadMinuteOptions.includes(DEFAULT_LEAD_MINUTES) ? DEFAULT_LEAD_MINUTES : leadMinuteOptions[0];
}

function buildReminder(savedEvent, leadMinutes) {
  const { id, eventId, businessId, businessName, title, timezone } = savedEvent;
  const atMs = getReminderTimeMs(savedEvent, leadMinutes);
  return {
    id: `${id}:${atMs}`,
    // The event can change while the app is closed, so the text does not promise that it starts.
    title: `Reminder: ${title}`,
    body: joinDetails(businessName, `Planned for ${formatTimeRange(savedEvent, timezone)}`, 'Tap for the latest'),
    data: { eventId, businessId },
    atMs,
  };
}

/**
 * Returns what the system should hold: `pending`, the soonest future reminders, and `overdueIds`,
 * whose time has passed. Android can deliver an alarm late, so an overdue one must not be cancelled.
 */
export function planReminders(savedEvents, leadMinutesById, nowMs) {
  const reminders = savedEvents
    .filter(({ id, status, endMs }) => id in leadMinutesById && status === 'scheduled' && endMs > nowMs)
    .map((savedEvent) => buildReminder(savedEvent, leadMinutesById[savedEvent.id]))
    .sort((first, second) => first.atMs - second.atMs);
  return {
    pending: reminders.filter(({ atMs }) => atMs > nowMs).slice(0, MAX_SCHEDULED_REMINDER_COUNT),
    overdueIds: reminders.filter(({ atMs }) => atMs <= nowMs).map(({ id }) => id),
  };
}
