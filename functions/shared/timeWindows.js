import {
  SERVICE_DAY_START,
  addDays,
  getCalendarDate,
  getServiceDate,
  getWeekday,
  resolvePeriod,
  toInstantMs,
} from './cityTime.js';

const WEEKEND_START_TIME = '17:00';

export function getServiceDay(serviceDate, timezone) {
  return resolvePeriod(serviceDate, SERVICE_DAY_START, SERVICE_DAY_START, timezone);
}

function getWeekend(nowMs, timezone) {
  const today = getCalendarDate(nowMs, timezone);
  const sunday = addDays(today, (7 - getWeekday(today)) % 7);
  return {
    startMs: toInstantMs(addDays(sunday, -2), WEEKEND_START_TIME, timezone),
    endMs: toInstantMs(addDays(sunday, 1), '00:00', timezone),
  };
}

function clipToFuture({ startMs, endMs }, nowMs) {
  return { startMs: Math.max(startMs, nowMs), endMs };
}

/**
 * Returns the `[startMs, endMs)` interval of `windowKey`: 'now', 'later_tonight', 'this_weekend',
 * or a 'YYYY-MM-DD' service date.
 */
export function getTimeWindow(windowKey, nowMs, timezone) {
  switch (windowKey) {
    case 'now':
      return { startMs: nowMs, endMs: nowMs + 1 };
    case 'later_tonight':
      return clipToFuture(getServiceDay(getServiceDate(nowMs, timezone), timezone), nowMs);
    case 'this_weekend':
      return clipToFuture(getWeekend(nowMs, timezone), nowMs);
    default:
      if (!/^\d{4}-\d{2}-\d{2}$/.test(windowKey)) {
        throw new RangeError(`windowKey must be now, later_tonight, this_weekend or a date; received "${windowKey}"`);
      }
      return clipToFuture(getServiceDay(windowKey, timezone), nowMs);
  }
}

/** Whether two `[startMs, endMs)` intervals share an instant. An empty interval overlaps nothing. */
export function isOverlapping(first, second) {
  return (
    first.startMs < second.endMs &&
    second.startMs < first.endMs &&
    first.startMs < first.endMs &&
    second.startMs < second.endMs
  );
}

export function isActive({ startMs, endMs }, nowMs) {
  return startMs <= nowMs && nowMs < endMs;
}
