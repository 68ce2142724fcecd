import { addDays, getCalendarDate, getServiceDate, getWeekday, resolvePeriod } from './cityTime.js';
import { isOverlapping } from './timeWindows.js';

const startDatesByWindow = new WeakMap();

/**
 * Lists each `{ date, weekday }` on which a period that overlaps `timeWindow` can start. The result
 * is cached per `timeWindow` object, since the map passes one window for thousands of items.
 */
export function listStartDates(timeWindow, timezone) {
  const cached = startDatesByWindow.get(timeWindow);
  if (cached?.timezone === timezone) return cached.startDates;

  const startDates = [];
  const lastDate = getCalendarDate(timeWindow.endMs, timezone);
  for (
    let date = addDays(getCalendarDate(timeWindow.startMs, timezone), -1);
    date <= lastDate;
    date = addDays(date, 1)
  ) {
    startDates.push({ date, weekday: getWeekday(date) });
  }
  startDatesByWindow.set(timeWindow, { timezone, startDates });
  return startDates;
}

/** Lists the unclipped `{ startMs, endMs }` occurrences of `special` that overlap `timeWindow`. */
export function listSpecialOccurrences(special, timeWindow, timezone) {
  return listStartDates(timeWindow, timezone)
    .filter(({ date, weekday }) =>
      special.kind === 'one_time' ? special.date === date : special.days.includes(weekday),
    )
    .map(({ date }) => resolvePeriod(date, special.start, special.end, timezone))
    .filter((occurrence) => isOverlapping(occurrence, timeWindow));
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
