import { resolvePeriod } from './cityTime.js';
import { DAY_MS } from './durations.js';
import { listDailyPeriods, listStartDates } from './occurrences.js';
import { getServiceDay, isOverlapping } from './timeWindows.js';

// Weekly hours repeat after 7 days. The 8th covers an overnight period and a DST change.
const WEEKLY_LOOKAHEAD_MS = 8 * DAY_MS;

function mergeIntervals(intervals) {
  const merged = [];
  for (const interval of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previous = merged.at(-1);
    if (previous && interval.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    } else {
      merged.push({ ...interval });
    }
  }
  return merged;
}

function subtractInterval(intervals, removed) {
  return intervals
    .flatMap(({ startMs, endMs }) => [
      { startMs, endMs: Math.min(endMs, removed.startMs) },
      { startMs: Math.max(startMs, removed.endMs), endMs },
    ])
    .filter(({ startMs, endMs }) => startMs < endMs);
}

function listClosedDays(business, timezone) {
  return (business.closedDates ?? []).map((date) => getServiceDay(date, timezone));
}

/** Lists the merged intervals in which `business` is open that overlap `timeWindow`, in order. */
export function listOpenIntervals(business, timeWindow, timezone) {
  const periods = listStartDates(timeWindow, timezone).flatMap(({ date, weekday }) =>
    business.hours
      .filter(({ day }) => day === weekday)
      .map(({ open, close }) => resolvePeriod(date, open, close, timezone)),
  );
  const validPeriods = periods.filter(({ startMs, endMs }) => startMs < endMs);
  return listClosedDays(business, timezone)
    .reduce(subtractInterval, mergeIntervals(validPeriods))
    .filter((interval) => isOverlapping(interval, timeWindow));
}

/** Whether hours or closed dates rule out all of `timeWindow`. Unlisted hours rule out nothing. */
export function isClosedThroughout(business, timeWindow, timezone) {
  const { hours, closedDates } = business;
  if (!closedDates?.length) {
    const isOpenInWindow = ({ day, open, close }) =>
      listDailyPeriods(open, close, timeWindow, timezone).some(({ weekday }) => weekday === day);
    return hours.length > 0 && !hours.some(isOpenInWindow);
  }
  if (hours.length > 0) return listOpenIntervals(business, timeWindow, timezone).length === 0;
  return listClosedDays(business, timezone).reduce(subtractInterval, [timeWindow]).length === 0;
}

/** Returns `{ state, changesAtMs }`. `changesAtMs` is null if the state never changes. */
export function getOpenStatus(business, nowMs, timezone) {
  const closedDays = listClosedDays(business, timezone);
  if (!business.hours?.length) {
    const closure = mergeIntervals(closedDays).find(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs);
    return closure ? { state: 'closed', changesAtMs: closure.endMs } : { state: 'unknown', changesAtMs: null };
  }

  const lastClosureEndMs = Math.max(nowMs, ...closedDays.map(({ endMs }) => endMs));
  const lookahead = { startMs: nowMs, endMs: Math.min(lastClosureEndMs, nowMs + 366 * DAY_MS) + WEEKLY_LOOKAHEAD_MS };
  const [interval] = listOpenIntervals(business, lookahead, timezone);
  if (!interval) return { state: 'closed', changesAtMs: null };
  if (interval.startMs > nowMs) return { state: 'closed', changesAtMs: interval.startMs };
  return { state: 'open', changesAtMs: interval.endMs < lookahead.endMs ? interval.endMs : null };
}
