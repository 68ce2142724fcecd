import { addDays, getCalendarDate, getServiceDate, getWeekday, resolvePeriod } from './cityTime.js';
import { isOverlapping } from './timeWindows.js';

// The map passes one `timeWindow` object for thousands of items that share a few start and end times.
const cachesByWindow = new WeakMap();

function resolveStartDates(timeWindow, timezone) {
  const startDates = [];
  const lastDate = getCalendarDate(timeWindow.endMs, timezone);
  let date = addDays(getCalendarDate(timeWindow.startMs, timezone), -1);
  for (; date <= lastDate; date = addDays(date, 1)) startDates.push({ date, weekday: getWeekday(date) });
  return startDates;
}

function getWindowCache(timeWindow, timezone) {
  let cache = cachesByWindow.get(timeWindow);
  if (cache?.timezone !== timezone) {
    cache = { timezone, startDates: resolveStartDates(timeWindow, timezone), periodsByStartAndEnd: {} };
    cachesByWindow.set(timeWindow, cache);
  }
  return cache;
}

/** Lists each `{ date, weekday }` on which a period that overlaps `timeWindow` can start. */
export function listStartDates(timeWindow, timezone) {
  return getWindowCache(timeWindow, timezone).startDates;
}

/** Lists the `{ date, weekday, startMs, endMs }` of each daily `start` to `end` period that overlaps `timeWindow`. */
export function listDailyPeriods(start, end, timeWindow, timezone) {
  const { startDates, periodsByStartAndEnd } = getWindowCache(timeWindow, timezone);
  const periodsByEnd = (periodsByStartAndEnd[start] ??= {});
  return (periodsByEnd[end] ??= startDates
    .map(({ date, weekday }) => ({ date, weekday, ...resolvePeriod(date, start, end, timezone) }))
    .filter((period) => isOverlapping(period, timeWindow)));
}

/** Lists the unclipped `{ startMs, endMs }` occurrences of `special` that overlap `timeWindow`. */
export function listSpecialOccurrences(special, timeWindow, timezone) {
  const occurrences = [];
  for (const { date, weekday, startMs, endMs } of listDailyPeriods(special.start, special.end, timeWindow, timezone)) {
    const isScheduled = special.kind === 'one_time' ? special.date === date : special.days.includes(weekday);
    if (isScheduled) occurrences.push({ startMs, endMs });
  }
  return occurrences;
}

/** `soldOutDate` is the service date on which the sold-out occurrence starts. */
export function isSoldOut(special, occurrence, timezone) {
  return Boolean(special.soldOutDate) && special.soldOutDate === getServiceDate(occurrence.startMs, timezone);
}

/** Whether `occurrence` starts on one of the business's closed dates. */
export function isOnClosedDate(business, occurrence, timezone) {
  return (
    business.closedDates?.length > 0 && business.closedDates.includes(getServiceDate(occurrence.startMs, timezone))
  );
}
