import { addDays, countDaysBetween, getCalendarDate } from '../functions/shared/cityTime';
import { DAY_MS } from '../functions/shared/durations';
import { MAX_ITEM_COUNT, MAX_SERIES_WEEKS } from '../functions/shared/limits';
import { getLastPopupDate } from '../functions/shared/schemas/items';
import { groupBySeries } from '../functions/shared/series';
import { resolveScheduleOnDate, toSchedule } from './schedules';

// A series is ordinary events or popups that share a `seriesId`. `items` is in start order.
// A `plan` is `{ creates, updates, deleteIds }`, which `writeItems` commits atomically.

export const DEFAULT_WEEK_COUNT = 12;

const EXTENSION_NOTICE_DAYS = { events: 14, popups: 7 };

const COPIED_FIELDS = {
  events: ['title', 'type', 'cover', 'description', 'photoUrl', 'lat', 'lng', 'locationLabel'],
  popups: ['label', 'lat', 'lng'],
};

export function listFollowingItems(items, item) {
  if (!item?.seriesId) return [];
  return items.filter(({ seriesId, startMs }) => seriesId === item.seriesId && startMs > item.startMs);
}

/** Counts the weekly popups that fit in the days ahead, including the first on `date`. */
export function countPopupWeeks(date, nowMs, timezone) {
  return Math.floor(countDaysBetween(date, getLastPopupDate(nowMs, timezone)) / 7) + 1;
}

/** Returns the longest series that the quota allows. An existing `item` is its first week and needs no room. */
export function getMaxWeekCount(collectionName, items, item) {
  const freeCount = Math.max(MAX_ITEM_COUNT[collectionName] - items.length, 0);
  return Math.min(freeCount + (item ? 1 : 0), MAX_SERIES_WEEKS);
}

function listRepeats({ fields, schedule, repeatCount, idPrefix, timezone }) {
  return Array.from({ length: repeatCount }, (_, index) => ({
    ...fields,
    ...resolveScheduleOnDate(schedule, addDays(schedule.startDate, 7 * (index + 1)), timezone),
    id: `${idPrefix}-${index + 1}`,
  }));
}

/** Following items move by as many days as `item`. They keep their own times when its schedule is unchanged. */
function listFollowingUpdates({ item, followingItems, details, schedule, timezone }) {
  const savedSchedule = toSchedule(item, timezone);
  const isRescheduled = Object.keys(savedSchedule).some((key) => savedSchedule[key] !== schedule[key]);
  const dayShift = countDaysBetween(savedSchedule.startDate, schedule.startDate);
  return followingItems.map(({ id, startMs }) => {
    const startDate = addDays(getCalendarDate(startMs, timezone), dayShift);
    return { id, ...details, ...(isRescheduled && resolveScheduleOnDate(schedule, startDate, timezone)) };
  });
}

/**
 * Returns the plan that saves `draft` (`{ details, schedule, weekCount, shouldUpdateFollowing }`) as a new
 * item, or over `item`. New IDs derive from `draftId`, so a retry overwrites what a timed-out attempt
 * queued, and deletes from `currentItems` the weeks that the draft no longer has.
 */
export function planSeriesSave(draft, { item, followingItems, currentItems, draftId, timezone }) {
  const { details, schedule, weekCount, shouldUpdateFollowing } = draft;
  const fields = { ...details, seriesId: item?.seriesId ?? (weekCount > 1 ? draftId : null) };
  const first = {
    ...fields,
    ...resolveScheduleOnDate(schedule, schedule.startDate, timezone),
    id: item?.id ?? draftId,
  };
  const repeats = listRepeats({ fields, schedule, repeatCount: weekCount - 1, idPrefix: draftId, timezone });
  const deleteIds = currentItems
    .map(({ id }) => id)
    .filter((id) => id.startsWith(`${draftId}-`) && !repeats.some((repeat) => repeat.id === id));
  if (!item) return { creates: [first, ...repeats], deleteIds };

  const followingUpdates = shouldUpdateFollowing
    ? listFollowingUpdates({ item, followingItems, details, schedule, timezone })
    : [];
  return { creates: repeats, updates: [first, ...followingUpdates], deleteIds };
}

/** Lists `{ lastItem, repeatCount }` for each series that ends soon and has room for `repeatCount` more weeks. */
export function listEndingSeries(collectionName, items, nowMs, timezone) {
  function countRepeats(lastItem) {
    const weekCount =
      collectionName === 'popups' ? countPopupWeeks(lastItem.date, nowMs, timezone) : DEFAULT_WEEK_COUNT + 1;
    return Math.min(weekCount, getMaxWeekCount(collectionName, items, lastItem)) - 1;
  }

  return groupBySeries(items.filter(({ seriesId }) => seriesId))
    .map((series) => series.at(-1))
    .filter(({ hidden, startMs }) => !hidden && startMs < nowMs + EXTENSION_NOTICE_DAYS[collectionName] * DAY_MS)
    .map((lastItem) => ({ lastItem, repeatCount: countRepeats(lastItem) }))
    .filter(({ repeatCount }) => repeatCount > 0);
}

/**
 * The new IDs derive from `lastItem`, so two co-owners who extend at once write the same documents.
 * They include its creation time, because a series that moves earlier can end on one date twice.
 */
export function planSeriesExtension(collectionName, { lastItem, repeatCount }, timezone) {
  const schedule = toSchedule(lastItem, timezone);
  const idPrefix = `${lastItem.seriesId}-${schedule.startDate}-${Math.floor(lastItem.createdAtMs)}`;
  const fields = Object.fromEntries([...COPIED_FIELDS[collectionName], 'seriesId'].map((key) => [key, lastItem[key]]));
  return { creates: listRepeats({ fields, schedule, repeatCount, idPrefix, timezone }) };
}

/** Lists the rows of an owner's list: each series' next item, a toggle, and its expanded or moderated later items. */
export function listSeriesRows(items, expandedSeriesIds) {
  const toItemRow = (item) => ({ key: item.id, type: 'item', item });
  return groupBySeries(items).flatMap(([nextItem, ...laterItems]) => {
    if (laterItems.length === 0) return [toItemRow(nextItem)];
    const { seriesId } = nextItem;
    const isExpanded = expandedSeriesIds.includes(seriesId);
    const toggleRow = { key: `toggle ${seriesId}`, type: 'toggle', seriesId, laterItems, isExpanded };
    const shownItems = laterItems.filter(({ hiddenBy }) => isExpanded || hiddenBy === 'moderator');
    return [toItemRow(nextItem), toggleRow, ...shownItems.map(toItemRow)];
  });
}
