import { addDays, getServiceDate } from '../../functions/shared/cityTime';

const PICKABLE_DAY_COUNT = 7;

export const WINDOW_LABELS = { now: 'Now', later_tonight: 'Later tonight', this_weekend: 'This weekend' };

/** `windowKey` is a key of WINDOW_LABELS or a service date. The three lists hold the selected chips. */
export const DEFAULT_FILTERS = {
  windowKey: 'now',
  specialKinds: [],
  categories: [],
  eventTypes: [],
  isFreeOnly: false,
  isFollowingOnly: false,
};

export function isDateWindow(windowKey) {
  return !(windowKey in WINDOW_LABELS);
}

/** Lists the service dates after today's, which "Later tonight" covers. */
export function listPickableDates(nowMs, timezone) {
  const today = getServiceDate(nowMs, timezone);
  return Array.from({ length: PICKABLE_DAY_COUNT }, (_, index) => addDays(today, index + 1));
}

/** Returns `windowKey`, or the default once the date that it names has passed. */
export function resolveWindowKey(windowKey, nowMs, timezone) {
  const hasPassed = isDateWindow(windowKey) && windowKey < getServiceDate(nowMs, timezone);
  return hasPassed ? DEFAULT_FILTERS.windowKey : windowKey;
}

/** Counts the chips and switches that are on. The time window is not one of them. */
export function countActiveFilters({ specialKinds, categories, eventTypes, isFreeOnly, isFollowingOnly }) {
  return specialKinds.length + categories.length + eventTypes.length + Number(isFreeOnly) + Number(isFollowingOnly);
}
