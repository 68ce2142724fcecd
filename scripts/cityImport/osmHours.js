import moment from 'moment';
import OpeningHours from 'opening_hours';
import { DAY_MS } from '../../functions/shared/durations.js';
import { MAX_HOURS_PERIOD_COUNT } from '../../functions/shared/limits.js';

// The library evaluates in the process's timezone. No timezone changed its offset in these weeks.
const RANGE_START = new Date(2024, 5, 2);
const WEEK_START = new Date(2024, 5, 9);
const WEEK_END = new Date(2024, 5, 16);
const RANGE_END = new Date(2024, 5, 23);

// Without coordinates, the library substitutes fixed times for these.
const SOLAR_EVENT_PATTERN = /sunrise|sunset|dawn|dusk/i;

function parseRule(rule) {
  const schedule = new OpeningHours(rule);
  const isAmbiguous = schedule.getStructuredWarnings().some(({ type }) => type === 'ambiguous_single_digit_hour');
  if (isAmbiguous || !schedule.isWeekStable() || SOLAR_EVENT_PATTERN.test(rule)) {
    throw new RangeError(`rule "${rule}" is ambiguous or differs between weeks`);
  }
  return schedule;
}

/** Lists the `{ day, open, close }` periods of one rule, each at most 24 hours long. */
function listRulePeriods(rule) {
  const periods = [];
  for (const [start, end, isUnknown] of parseRule(rule).getOpenIntervals(RANGE_START, RANGE_END)) {
    if (isUnknown) throw new RangeError(`rule "${rule}" has an open end or a condition`);
    for (let startMs = start.getTime(); startMs < end; startMs += DAY_MS) {
      if (startMs < WEEK_START || startMs >= WEEK_END) continue;
      const [open, close] = [startMs, Math.min(startMs + DAY_MS, end)].map((timeMs) => moment(timeMs).format('HH:mm'));
      periods.push({ day: moment(startMs).day(), open, close });
    }
  }
  return periods;
}

/**
 * A later rule replaces the periods that start on its days. Evaluating the rules together would also
 * cut the previous night at midnight, turning "Sa 18:00-02:00; Su off" into a midnight close.
 */
function applyRule(periods, rule) {
  const namedDays = listRulePeriods(rule.replace(/\b(off|closed)\b/gi, '00:00-24:00')).map(({ day }) => day);
  return [...periods.filter(({ day }) => !namedDays.includes(day)), ...listRulePeriods(rule)];
}

/** Converts an OpenStreetMap `opening_hours` value to `hours`, or to null unless a weekly schedule expresses it. */
export function convertOsmHours(value) {
  const rules = value.split(';').filter((rule) => rule.trim());
  try {
    const periods = rules.reduce(applyRule, []);
    if (periods.length === 0 || periods.length > MAX_HOURS_PERIOD_COUNT) return null;
    return periods.sort((first, second) => first.day - second.day);
  } catch {
    // The library reports a syntax error by throwing a string, so the causes cannot be told apart by type.
    return null;
  }
}
