import { getServiceDate } from '../functions/shared/cityTime';
import { MAX_CLOSED_DATE_COUNT } from '../functions/shared/limits';

export function isClosedToday({ closedDates, timezone }, nowMs) {
  return closedDates.includes(getServiceDate(nowMs, timezone));
}

/** Returns the closed dates from the current service day on, in order. */
export function listUpcomingClosedDates({ closedDates, timezone }, nowMs) {
  const today = getServiceDate(nowMs, timezone);
  return closedDates.filter((date) => date >= today).sort();
}

export function listPastClosedDates({ closedDates, timezone }, nowMs) {
  const today = getServiceDate(nowMs, timezone);
  return closedDates.filter((date) => date < today);
}

/** One of the MAX_CLOSED_DATE_COUNT entries is reserved, so that "Closed today" always works. */
export function canAddFutureClosedDate({ closedDates, timezone }, nowMs) {
  const today = getServiceDate(nowMs, timezone);
  return closedDates.filter((date) => date > today).length < MAX_CLOSED_DATE_COUNT - 1;
}
