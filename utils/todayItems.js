import { DAY_MS } from '../functions/shared/durations';
import { listSpecialOccurrences } from '../functions/shared/occurrences';
import { findCurrentOrNextOccurrence } from '../functions/shared/specials';
import { getTimeWindow, isOverlapping } from '../functions/shared/timeWindows';

const CONFIRMATION_INTERVAL_DAYS = 30;

function getRestOfServiceDay(nowMs, timezone) {
  return getTimeWindow('later_tonight', nowMs, timezone);
}

/** Returns the occurrence of `special` that is active or still to come in this service day, or null. */
export function findTodayOccurrence(special, nowMs, timezone) {
  return listSpecialOccurrences(special, getRestOfServiceDay(nowMs, timezone), timezone)[0] ?? null;
}

/** Lists `{ collectionName, item, occurrence }` for the visible items of the rest of the service day, in start order. */
export function listTodayEntries({ specials, events, popups }, nowMs, timezone) {
  const timeWindow = getRestOfServiceDay(nowMs, timezone);
  return [
    ...specials.map((item) => ({
      collectionName: 'specials',
      item,
      occurrence: findTodayOccurrence(item, nowMs, timezone),
    })),
    ...events.map((item) => ({ collectionName: 'events', item, occurrence: item })),
    ...popups.map((item) => ({ collectionName: 'popups', item, occurrence: item })),
  ]
    .filter(({ item, occurrence }) => !item.hidden && occurrence && isOverlapping(occurrence, timeWindow))
    .sort((first, second) => first.occurrence.startMs - second.occurrence.startMs);
}

export function isConfirmationDue(special, nowMs, timezone) {
  return (
    !special.hidden &&
    findCurrentOrNextOccurrence(special, nowMs, timezone) !== null &&
    nowMs - special.confirmedAtMs >= CONFIRMATION_INTERVAL_DAYS * DAY_MS
  );
}

/** Orders `specials` by their current or next occurrence, with those that have ended last. */
export function sortByNextOccurrence(specials, nowMs, timezone) {
  const getStartMs = (special) => findCurrentOrNextOccurrence(special, nowMs, timezone)?.startMs ?? Number.MAX_VALUE;
  return [...specials].sort((first, second) => getStartMs(first) - getStartMs(second));
}
