import { formatClockRange } from '../functions/shared/formatting';
import { WEEKDAY_LABELS } from '../functions/shared/labels';

// The form's `days` is `[{ periods: [{ open, close }] }]`, indexed by weekday.

const ALL_DAY_PERIOD = { open: '00:00', close: '00:00' };
const DEFAULT_PERIOD = { open: '11:00', close: '22:00' };
const NEXT_PERIOD_GAP_HOURS = 1;
const NEXT_PERIOD_LENGTH_HOURS = 3;

export function toFormDays(hours) {
  return WEEKDAY_LABELS.map((_, weekday) => ({
    periods: hours.filter(({ day }) => day === weekday).map(({ open, close }) => ({ open, close })),
  }));
}

export function toHours(days) {
  return days.flatMap(({ periods }, day) => periods.map((period) => ({ day, ...period })));
}

/** Returns 'closed', 'custom' or 'all_day'. */
export function getDayMode(periods) {
  if (periods.length === 0) return 'closed';
  const [{ open, close }] = periods;
  return periods.length === 1 && open === ALL_DAY_PERIOD.open && close === ALL_DAY_PERIOD.close ? 'all_day' : 'custom';
}

/** Returns the periods of a day that switches to `mode`. `lastCustomPeriods` is null if the day has had none. */
export function getModePeriods(mode, lastCustomPeriods) {
  if (mode === 'closed') return [];
  if (mode === 'all_day') return [ALL_DAY_PERIOD];
  return lastCustomPeriods ?? [DEFAULT_PERIOD];
}

/** Lists each weekday's periods if its mode is 'custom', and otherwise its entry in `previousPeriodsByDay`, or null. */
export function listLastCustomPeriods(days, previousPeriodsByDay = []) {
  return days.map(({ periods }, weekday) =>
    getDayMode(periods) === 'custom' ? periods : (previousPeriodsByDay[weekday] ?? null),
  );
}

export function setDayPeriods(days, weekdays, periods) {
  return days.map((day, weekday) => (weekdays.includes(weekday) ? { periods } : day));
}

function addHours(time, hourCount) {
  const [hour, minute] = time.split(':');
  return `${String((Number(hour) + hourCount) % 24).padStart(2, '0')}:${minute}`;
}

/** Returns `periods` with another one that opens shortly after the last closes. */
export function appendPeriod(periods) {
  const open = addHours(periods.at(-1).close, NEXT_PERIOD_GAP_HOURS);
  return [...periods, { open, close: addHours(open, NEXT_PERIOD_LENGTH_HOURS) }];
}

export function formatPeriod({ open, close }) {
  return open === close ? 'Open 24 hours' : formatClockRange(open, close);
}
