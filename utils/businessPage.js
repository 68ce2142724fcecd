import { addDays, formatDate, formatInstant, getServiceDate, getWeekday } from '../functions/shared/cityTime';
import { WEEKDAY_LABELS } from '../functions/shared/labels';
import { isOnClosedDate } from '../functions/shared/occurrences';
import { groupBySeries } from '../functions/shared/series';
import { findCurrentOrNextOccurrence } from '../functions/shared/specials';
import { getTimeWindow } from '../functions/shared/timeWindows';
import { listUpcomingClosedDates } from './closedDates';
import { formatPeriod } from './hoursForm';

const DAYS_PER_WEEK = 7;

/** Splits the specials that are still to come into `today` and `later`, each in order of its next start. */
export function splitSpecials({ upcomingItems, timezone }, nowMs) {
  const todayEndMs = getTimeWindow('later_tonight', nowMs, timezone).endMs;
  const entries = upcomingItems.specials
    .map((special) => ({ special, occurrence: findCurrentOrNextOccurrence(special, nowMs, timezone) }))
    .filter(({ occurrence }) => occurrence)
    .sort((first, second) => first.occurrence.startMs - second.occurrence.startMs);
  const selectSpecials = (isIncluded) =>
    entries.filter(({ occurrence }) => isIncluded(occurrence.startMs)).map(({ special }) => special);
  return {
    today: selectSpecials((startMs) => startMs < todayEndMs),
    later: selectSpecials((startMs) => startMs >= todayEndMs),
  };
}

/**
 * Lists `{ item, notice }` once per series of events or popups, in start order. `item` is the next
 * occurrence that takes place, if any does, and `notice` says that an earlier one does not.
 */
export function listSeriesEntries(items, business) {
  const isCancelled = (item) => item.status === 'cancelled';
  const isSkipped = (item) => isCancelled(item) || isOnClosedDate(business, item, business.timezone);
  const describeSkipped = (item) => {
    const dateLabel = formatInstant(item.startMs, business.timezone, 'MMM D');
    return isCancelled(item) ? `${dateLabel} is cancelled` : `Closed on ${dateLabel}`;
  };
  return groupBySeries(items)
    .map((series) => {
      const item = series.find((occurrence) => !isSkipped(occurrence)) ?? series[0];
      return { item, notice: item === series[0] ? null : describeSkipped(series[0]) };
    })
    .sort((first, second) => first.item.startMs - second.item.startMs);
}

/** Lists `{ dayLabel, periodLabels }` for 7 days, starting with the current service day. */
export function listWeeklyHours({ hours, closedDates, timezone }, nowMs) {
  const today = getServiceDate(nowMs, timezone);
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => {
    const date = addDays(today, offset);
    const weekday = getWeekday(date);
    const dayLabel = WEEKDAY_LABELS[weekday];
    if (closedDates.includes(date)) return { dayLabel, periodLabels: [`Closed on ${formatDate(date, 'MMM D')}`] };

    const periodLabels = hours
      .filter(({ day }) => day === weekday)
      .sort((first, second) => first.open.localeCompare(second.open))
      .map(formatPeriod);
    return { dayLabel, periodLabels: periodLabels.length > 0 ? periodLabels : ['Closed'] };
  });
}

/** 'Closed today and Jan 18', or null when no closed date is ahead. */
export function describeClosedDates(business, nowMs) {
  const today = getServiceDate(nowMs, business.timezone);
  const labels = listUpcomingClosedDates(business, nowMs).map((date) =>
    date === today ? 'today' : formatDate(date, 'MMM D'),
  );
  if (labels.length === 0) return null;
  return `Closed ${[labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(' and ')}`;
}
