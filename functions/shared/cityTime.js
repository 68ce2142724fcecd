// This build omits 0.7 MB of history. A test fails when its data is two years from running out.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import { DAY_MS, MINUTE_MS } from './durations.js';

// A `date` is 'YYYY-MM-DD' and a `time` is 'HH:mm', both on the wall clock of `timezone`.

export const SERVICE_DAY_START = '04:00';

const MAX_CACHE_ENTRY_COUNT = 20000;

// A moment-timezone chain costs about 0.15 ms on Hermes, and a city's items share few distinct
// dates and times, so each conversion runs once.
function memoize(convert) {
  const cache = new Map();
  return (...parameters) => {
    const key = parameters.join(' ');
    if (!cache.has(key)) {
      if (cache.size >= MAX_CACHE_ENTRY_COUNT) cache.clear();
      cache.set(key, convert(...parameters));
    }
    return cache.get(key);
  };
}

/** (date, time, timezone) → epoch milliseconds. A time inside a DST gap moves forward. */
export const toInstantMs = memoize((date, time, timezone) => moment.tz(`${date}T${time}`, timezone).valueOf());

/** (date, dayCount) → date */
export const addDays = memoize((date, dayCount) => moment.utc(date).add(dayCount, 'days').format('YYYY-MM-DD'));

/** (date) → 0 for Sunday to 6 for Saturday */
export const getWeekday = memoize((date) => moment.utc(date).day());

const formatMinute = memoize((epochMinute, timezone, pattern) =>
  moment.tz(epochMinute * MINUTE_MS, timezone).format(pattern),
);

/** Formats `instantMs`, truncated to the minute, with a moment `pattern`. */
export function formatInstant(instantMs, timezone, pattern) {
  return formatMinute(Math.floor(instantMs / MINUTE_MS), timezone, pattern);
}

/** (date, pattern) → text */
export const formatDate = memoize((date, pattern) => moment.utc(date).format(pattern));

export function getCalendarDate(instantMs, timezone) {
  return formatInstant(instantMs, timezone, 'YYYY-MM-DD');
}

export function getWallClockTime(instantMs, timezone) {
  return formatInstant(instantMs, timezone, 'HH:mm');
}

/** Returns the date on which the 04:00 to 04:00 service day that contains `instantMs` starts. */
export function getServiceDate(instantMs, timezone) {
  const date = getCalendarDate(instantMs, timezone);
  return instantMs < toInstantMs(date, SERVICE_DAY_START, timezone) ? addDays(date, -1) : date;
}

export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Resolves a period that starts on `date`. An `end` at or before `start` is on the next day. */
export function resolvePeriod(date, start, end, timezone) {
  const endDate = end <= start ? addDays(date, 1) : date;
  return { startMs: toInstantMs(date, start, timezone), endMs: toInstantMs(endDate, end, timezone) };
}
