import { z } from 'zod';
import { POSITION_COLUMNS, requiredCellSchema } from '../../scripts/cityImport/csvTable.js';
import { readLocatedRows } from '../../scripts/cityImport/locatedRows.js';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const stopRowSchema = z.object({
  truck: requiredCellSchema,
  address: requiredCellSchema,
  ...POSITION_COLUMNS,
  day: requiredCellSchema.regex(/^[0-6]$/, 'must be 0 (Sunday) to 6').transform(Number),
  start: requiredCellSchema.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be 00:00 to 23:59'),
  end: requiredCellSchema.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be 00:00 to 24:00'),
});

export async function readStops(filePath, city) {
  const { rows, rejections } = await readLocatedRows(filePath, stopRowSchema, city);
  return { stops: rows.map(({ record }) => record), rejections };
}

function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

function getMinuteOfWeek(instantMs, timeZone) {
  const options = { timeZone, weekday: 'short', hour: 'numeric', minute: 'numeric', hourCycle: 'h23' };
  const parts = new Intl.DateTimeFormat('en-US', options).formatToParts(instantMs);
  const { weekday, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return WEEKDAY_NAMES.indexOf(weekday) * MINUTES_PER_DAY + parseMinutes(`${hour}:${minute}`);
}

/** The reference: selects the stops that cover `instantMs`, without any of the app's time logic. */
export function selectActiveStops(stops, instantMs, timezone) {
  const minuteOfWeek = getMinuteOfWeek(instantMs, timezone);
  return stops.filter(({ day, start, end }) => {
    const durationMinutes = (parseMinutes(end) - parseMinutes(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    const startMinute = day * MINUTES_PER_DAY + parseMinutes(start);
    const elapsedMinutes = (minuteOfWeek - startMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
    return elapsedMinutes < (durationMinutes || MINUTES_PER_DAY);
  });
}
