import { addDays, countDaysBetween, formatDate, getServiceDate, getWeekday } from '../functions/shared/cityTime';
import { formatCount, formatRelativeDay } from '../functions/shared/formatting';

const STRIP_DAY_COUNT = 7;

function getListingDate({ startMs, endMs, timezone }, today, nowMs) {
  const date = getServiceDate(startMs, timezone);
  // An event that is still running is listed today, even if it began in an earlier service day.
  return endMs > nowMs && date < today ? today : date;
}

/**
 * Groups `savedEvents` by service day, each in its own timezone, and leaves out removed ones.
 * `timezone` defines today. Returns `{ today, upcomingDays, pastDays }`, where a day is
 * `{ date, savedEvents }` and both lists start with the day nearest to today.
 */
export function groupSavedEvents(savedEvents, nowMs, timezone) {
  const today = getServiceDate(nowMs, timezone);
  const listedEvents = savedEvents.filter(({ status }) => status !== 'removed');
  const daysByDate = new Map();
  for (const savedEvent of listedEvents.sort((first, second) => first.startMs - second.startMs)) {
    const date = getListingDate(savedEvent, today, nowMs);
    if (!daysByDate.has(date)) daysByDate.set(date, { date, savedEvents: [] });
    daysByDate.get(date).savedEvents.push(savedEvent);
  }
  const days = [...daysByDate.keys()].sort().map((date) => daysByDate.get(date));
  return {
    today,
    upcomingDays: days.filter(({ date }) => date >= today),
    pastDays: days.filter(({ date }) => date < today).reverse(),
  };
}

/** Lists `{ date, eventCount }` for the next 7 days, and for each later day that has a saved event. */
export function listStripDays({ today, upcomingDays }) {
  const eventCounts = new Map(Array.from({ length: STRIP_DAY_COUNT }, (_, index) => [addDays(today, index), 0]));
  for (const { date, savedEvents } of upcomingDays) eventCounts.set(date, savedEvents.length);
  return [...eventCounts].map(([date, eventCount]) => ({ date, eventCount }));
}

export function formatDayTitle(date) {
  return formatDate(date, 'dddd, MMM D');
}

function isEvening(instantMs, timezone) {
  return formatRelativeDay(instantMs, instantMs, timezone) === 'Tonight';
}

function getTodayTitle(savedEvents, nowMs, timezone) {
  const hasEveningEvent = savedEvents.some((event) => event.endMs > nowMs && isEvening(event.startMs, event.timezone));
  return hasEveningEvent || isEvening(nowMs, timezone) ? 'Tonight' : 'Today';
}

/**
 * Flattens `schedule` from `selectedDate` on into `{ key, type }` rows, with `type` 'day', 'event',
 * 'emptyDay' or 'pastDivider'. The selected day always has a heading. Past days follow today's list only.
 */
export function buildScheduleRows({ today, upcomingDays, pastDays }, selectedDate, nowMs, timezone) {
  function buildDayRows({ date, savedEvents }) {
    const title = date === today ? getTodayTitle(savedEvents, nowMs, timezone) : formatDayTitle(date);
    const heading = { key: date, type: 'day', title, isPast: date < today };
    if (savedEvents.length === 0) return [heading, { key: 'emptyDay', type: 'emptyDay' }];
    return [heading, ...savedEvents.map((savedEvent) => ({ key: savedEvent.id, type: 'event', savedEvent }))];
  }

  const days = upcomingDays.filter(({ date }) => date >= selectedDate);
  if (days[0]?.date !== selectedDate) days.unshift({ date: selectedDate, savedEvents: [] });
  const rows = days.flatMap(buildDayRows);
  if (selectedDate !== today || pastDays.length === 0) return rows;
  return [...rows, { key: 'pastDivider', type: 'pastDivider' }, ...pastDays.flatMap(buildDayRows)];
}

/** Returns the first day from `selectedDate` on with events still to attend, holding only those, or undefined. */
export function findShareableDay({ upcomingDays }, selectedDate, nowMs) {
  const isShareable = ({ status, endMs }) => status === 'scheduled' && endMs > nowMs;
  const day = upcomingDays.find(({ date, savedEvents }) => date >= selectedDate && savedEvents.some(isShareable));
  return day && { date: day.date, savedEvents: day.savedEvents.filter(isShareable) };
}

/** '4 saved this weekend', '12 saved events' or 'Nothing coming up' */
export function summarizeSchedule({ today, upcomingDays }) {
  const eventCount = upcomingDays.reduce((count, { savedEvents }) => count + savedEvents.length, 0);
  if (eventCount === 0) return 'Nothing coming up';
  const sunday = addDays(today, (7 - getWeekday(today)) % 7);
  const isWeekendOnly = upcomingDays.every(({ date }) => date <= sunday && countDaysBetween(date, sunday) <= 2);
  return isWeekendOnly ? `${eventCount} saved this weekend` : formatCount(eventCount, 'saved event');
}
