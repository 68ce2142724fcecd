import { addDays, countDaysBetween, formatDate, getServiceDate, getWallClockTime } from './cityTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';
import { WEEKDAY_LABELS } from './labels.js';

const METERS_PER_MILE = 1609.344;
export const MONDAY_FIRST_DAYS = [1, 2, 3, 4, 5, 6, 0];

/** Joins the truthy `parts`: 'Bar · Marigny · 0.2 mi'. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** (2, 'event') → '2 events' */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

function splitClockTime(time) {
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText);
  const digits = minuteText === '00' ? `${hour % 12 || 12}` : `${hour % 12 || 12}:${minuteText}`;
  return { digits, meridiem: hour < 12 ? 'AM' : 'PM' };
}

/** '18:30' → '6:30 PM', and '18:00' → '6 PM' */
export function formatClockTime(time) {
  const { digits, meridiem } = splitClockTime(time);
  return `${digits} ${meridiem}`;
}

/** ('16:00', '19:00') → '4 – 7 PM', and ('22:00', '02:00') → '10 PM – 2 AM' */
export function formatClockRange(start, end) {
  const { digits, meridiem } = splitClockTime(start);
  const isOneMeridiem = start < end && meridiem === splitClockTime(end).meridiem;
  return `${isOneMeridiem ? digits : formatClockTime(start)} – ${formatClockTime(end)}`;
}

export function formatTime(instantMs, timezone) {
  return formatClockTime(getWallClockTime(instantMs, timezone));
}

export function formatTimeRange({ startMs, endMs }, timezone) {
  return formatClockRange(getWallClockTime(startMs, timezone), getWallClockTime(endMs, timezone));
}

/** Names the service day of `instantMs`: 'Today', 'Tonight', 'Tomorrow', 'Fri' or 'Fri, Jan 22'. */
export function formatRelativeDay(instantMs, nowMs, timezone) {
  const date = getServiceDate(instantMs, timezone);
  const today = getServiceDate(nowMs, timezone);
  const time = getWallClockTime(instantMs, timezone);
  if (date === today) return time >= '17:00' || time < '04:00' ? 'Tonight' : 'Today';

  // Beyond tonight, a time after midnight takes its calendar day: 1 AM on Saturday is "Sat".
  const calendarDate = time < '04:00' ? addDays(date, 1) : date;
  const dayCount = countDaysBetween(today, calendarDate);
  if (dayCount === 1) return 'Tomorrow';
  return formatDate(calendarDate, dayCount > 1 && dayCount < 7 ? 'ddd' : 'ddd, MMM D');
}

/** 'Tonight at 7 PM' */
export function formatDayAndTime(instantMs, nowMs, timezone) {
  return `${formatRelativeDay(instantMs, nowMs, timezone)} at ${formatTime(instantMs, timezone)}`;
}

/** [1, 2, 3, 4, 5] → 'Mon–Fri', and [5, 6] → 'Fri, Sat' */
export function formatWeekdays(days) {
  if (new Set(days).size === 7) return 'Every day';
  const runs = [[]];
  for (const day of MONDAY_FIRST_DAYS) {
    if (days.includes(day)) runs.at(-1).push(WEEKDAY_LABELS[day].slice(0, 3));
    else runs.push([]);
  }
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}

/** 'Mon–Fri · 4 – 7 PM' */
export function formatSpecialSchedule({ kind, days, date, start, end }) {
  return joinDetails(
    kind === 'one_time' ? formatDate(date, 'ddd, MMM D') : formatWeekdays(days),
    start === end ? 'All day' : formatClockRange(start, end),
  );
}

/** 90 → '1 hr 30 min' */
export function formatDuration(durationMinutes) {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  return [hours > 0 && `${hours} hr`, (minutes > 0 || hours === 0) && `${minutes} min`].filter(Boolean).join(' ');
}

/** 'just now', '12 min ago', '3 hr ago' or '2 days ago' */
export function formatAge(instantMs, nowMs) {
  const ageMs = nowMs - instantMs;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} hr ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

export function formatDistance(distanceMeters) {
  const miles = distanceMeters / METERS_PER_MILE;
  return miles < 9.95 ? `${Math.max(miles, 0.1).toFixed(1)} mi` : `${Math.round(miles).toLocaleString('en-US')} mi`;
}

/** Returns 'Free', '$10' or '$7.50', or null when `cover` is not stated. */
export function formatCover(cover) {
  if (cover === null) return null;
  if (cover === 0) return 'Free';
  return `$${Number.isInteger(cover) ? cover : cover.toFixed(2)}`;
}
