import { resolvePeriod } from './cityTime.js';
import { DAY_MS } from './durations.js';
import { listSpecialOccurrences } from './occurrences.js';

// A weekly special repeats within 7 days. The 8th covers a DST change.
const LOOKAHEAD_MS = 8 * DAY_MS;

/** Returns the occurrence of `special` that covers `nowMs`, or else the next one, or else null. */
export function findCurrentOrNextOccurrence(special, nowMs, timezone) {
  const [occurrence] =
    special.kind === 'one_time'
      ? [resolvePeriod(special.date, special.start, special.end, timezone)]
      : listSpecialOccurrences(special, { startMs: nowMs, endMs: nowMs + LOOKAHEAD_MS }, timezone);
  return occurrence?.endMs > nowMs ? occurrence : null;
}
