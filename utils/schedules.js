import {
  addDays,
  countDaysBetween,
  getCalendarDate,
  getWallClockTime,
  toInstantMs,
} from '../functions/shared/cityTime';
import { HOUR_MS } from '../functions/shared/durations';
import { MAX_EVENT_DURATION_HOURS } from '../functions/shared/limits';

// A `schedule` is `{ startDate, startTime, endDate, endTime }` on the city's wall clock.

const LATEST_OVERNIGHT_END = '06:00';

// UTC has no DST, so it measures and moves wall-clock times.
const WALL_CLOCK = 'UTC';

export function toSchedule({ startMs, endMs }, timezone) {
  return {
    startDate: getCalendarDate(startMs, timezone),
    startTime: getWallClockTime(startMs, timezone),
    endDate: getCalendarDate(endMs, timezone),
    endTime: getWallClockTime(endMs, timezone),
  };
}

export function resolveSchedule({ startDate, startTime, endDate, endTime }, timezone) {
  return { startMs: toInstantMs(startDate, startTime, timezone), endMs: toInstantMs(endDate, endTime, timezone) };
}

export function getDurationMs(schedule, timezone) {
  const { startMs, endMs } = resolveSchedule(schedule, timezone);
  return endMs - startMs;
}

/**
 * Returns `{ startMs, endMs }` for the wall-clock times of `schedule` on `startDate`. A DST change can
 * make that interval empty or longer than the limit, which the rules would refuse, so its end is bounded.
 */
export function resolveScheduleOnDate(schedule, startDate, timezone) {
  const endDate = addDays(startDate, countDaysBetween(schedule.startDate, schedule.endDate));
  const { startMs, endMs } = resolveSchedule({ ...schedule, startDate, endDate }, timezone);
  const durationMs = endMs > startMs ? endMs - startMs : getDurationMs(schedule, WALL_CLOCK);
  return { startMs, endMs: startMs + Math.min(durationMs, MAX_EVENT_DURATION_HOURS * HOUR_MS) };
}

/** Applies `startChanges` (`startDate` or `startTime`), and moves a valid end by the same amount. */
export function moveScheduleStart(schedule, startChanges) {
  const durationMs = getDurationMs(schedule, WALL_CLOCK);
  if (durationMs <= 0) return startChanges;
  const { startMs } = resolveSchedule({ ...schedule, ...startChanges }, WALL_CLOCK);
  return toSchedule({ startMs, endMs: startMs + durationMs }, WALL_CLOCK);
}

/** 9 PM to 1 AM ends on the next day. 9 PM to 8 PM is more likely a mistake, and stays invalid. */
export function inferEndDate({ startDate, startTime, endTime }) {
  const isOvernight = endTime <= LATEST_OVERNIGHT_END && startTime > LATEST_OVERNIGHT_END;
  return isOvernight ? addDays(startDate, 1) : startDate;
}
