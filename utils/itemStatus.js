import { getServiceDate } from '../functions/shared/cityTime';
import { DAY_MS } from '../functions/shared/durations';
import { formatAge } from '../functions/shared/formatting';
import { isOnClosedDate, isSoldOut } from '../functions/shared/occurrences';
import { findCurrentOrNextOccurrence } from '../functions/shared/specials';
import { getOccurrenceStatus } from './statusLabels';

// A status is `{ label, color }`. An exception also has `isException`: the item will not happen as listed.

const STALE_SPECIAL_AGE_MS = 60 * DAY_MS;

function createException(label) {
  return { label, color: 'error', isException: true };
}

/** Returns the exception of an occurrence that is on one of the business's closed dates, or null. */
export function getClosureException(occurrence, business, nowMs) {
  const { timezone } = business;
  if (!isOnClosedDate(business, occurrence, timezone)) return null;
  const isToday = getServiceDate(occurrence.startMs, timezone) === getServiceDate(nowMs, timezone);
  return createException(isToday ? 'Closed today' : 'Closed that day');
}

export function getEventStatus(event, business, nowMs) {
  if (event.status === 'cancelled') return createException('Cancelled');
  return getClosureException(event, business, nowMs) ?? getOccurrenceStatus(event, nowMs, business.timezone);
}

/** Describes the current or next occurrence of `special`. */
export function getSpecialStatus(special, business, nowMs) {
  const { timezone } = business;
  const occurrence = findCurrentOrNextOccurrence(special, nowMs, timezone);
  if (!occurrence) return { label: 'Ended', color: 'textMuted' };
  if (isSoldOut(special, occurrence, timezone)) return createException('Sold out');
  return getClosureException(occurrence, business, nowMs) ?? getOccurrenceStatus(occurrence, nowMs, timezone);
}

/** Says when the owner last confirmed a special. */
export function getFreshness(confirmedAtMs, nowMs) {
  if (nowMs - confirmedAtMs >= STALE_SPECIAL_AGE_MS) {
    return { isStale: true, label: 'Not confirmed in over 60 days. Check before you go.' };
  }
  return { isStale: false, label: `Confirmed ${formatAge(confirmedAtMs, nowMs)}` };
}
