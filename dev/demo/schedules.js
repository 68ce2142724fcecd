import { listSpecialOccurrences } from '../../functions/shared/occurrences.js';
import { DEMO_CITY } from './geography/demoCity.js';

// A schedule is text such as 'Mo-Fr 16:00-19:00' or 'Sa,Su 22:00-02:00'. Hours join several with '; '.

const WEEKDAY_CODES = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

function parseDayRange(text) {
  const [firstDay, lastDay = firstDay] = text.split('-').map((code) => WEEKDAY_CODES.indexOf(code));
  return Array.from({ length: ((lastDay - firstDay + 7) % 7) + 1 }, (_, offset) => (firstDay + offset) % 7);
}

/** schedule → `{ days, start, end }` */
export function parseSchedule(schedule) {
  const [dayRanges, timeRange] = schedule.split(' ');
  const [start, end] = timeRange.split('-');
  return { days: dayRanges.split(',').flatMap(parseDayRange).sort(), start, end };
}

/** schedules → a business's `hours` */
export function parseHours(schedules) {
  return schedules
    .split('; ')
    .map(parseSchedule)
    .flatMap(({ days, start, end }) => days.map((day) => ({ day, open: start, close: end })));
}

/** Lists the `{ startMs, endMs }` occurrences of `{ days, start, end }` that overlap `timeWindow`. */
export function listOccurrences(weeklyPeriod, timeWindow) {
  return listSpecialOccurrences({ kind: 'daily', ...weeklyPeriod }, timeWindow, DEMO_CITY.timezone);
}
