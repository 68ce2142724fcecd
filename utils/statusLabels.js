import { findCurrentOrNextPopup, isMobileBusiness } from '../functions/shared/businesses';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../functions/shared/durations';
import { formatDayAndTime, formatRelativeDay, formatTime } from '../functions/shared/formatting';
import { getOpenStatus } from '../functions/shared/openingHours';
import { isClosedToday } from './closedDates';

// A status is `{ label, color }`, where `color` names a theme color.

/** 'Tonight at 7 PM', 'Until 9 PM', 'Ends in 25 min' or 'Ended'. A popup passes `untilLabel` 'Here until'. */
export function getOccurrenceStatus({ startMs, endMs }, nowMs, timezone, untilLabel = 'Until') {
  if (nowMs >= endMs) return { label: 'Ended', color: 'textMuted' };
  if (nowMs < startMs) return { label: formatDayAndTime(startMs, nowMs, timezone), color: 'link' };
  if (endMs - nowMs < HOUR_MS)
    return { label: `Ends in ${Math.ceil((endMs - nowMs) / MINUTE_MS)} min`, color: 'warning' };
  return { label: `${untilLabel} ${formatTime(endMs, timezone)}`, color: 'success' };
}

export function getPopupStatus(popup, nowMs, timezone) {
  return getOccurrenceStatus(popup, nowMs, timezone, 'Here until');
}

function getMobileBusinessStatus(business, nowMs) {
  const popup = findCurrentOrNextPopup(business, nowMs);
  if (!popup) return { label: 'No stops planned', color: 'textMuted' };
  if (popup.startMs <= nowMs) return getPopupStatus(popup, nowMs, business.timezone);
  return { label: `Next stop: ${formatDayAndTime(popup.startMs, nowMs, business.timezone)}`, color: 'link' };
}

function formatOpening(opensAtMs, nowMs, timezone) {
  const time = formatTime(opensAtMs, timezone);
  if (opensAtMs - nowMs < 18 * HOUR_MS) return `Opens ${time}`;
  const day = formatRelativeDay(opensAtMs, nowMs, timezone);
  return `Opens ${['Today', 'Tonight', 'Tomorrow'].includes(day) ? day.toLowerCase() : day} ${time}`;
}

/** 'Open until 2 AM', 'Closed · Opens 7 AM', 'Hours not listed', or a truck's current or next stop. */
export function getBusinessStatus(business, nowMs) {
  const { timezone } = business;
  if (isClosedToday(business, nowMs)) return { label: 'Closed today', color: 'error' };
  if (isMobileBusiness(business)) return getMobileBusinessStatus(business, nowMs);

  const { state, changesAtMs } = getOpenStatus(business, nowMs, timezone);
  if (state === 'unknown') return { label: 'Hours not listed', color: 'textMuted' };
  if (state === 'closed') {
    return {
      label: changesAtMs ? `Closed · ${formatOpening(changesAtMs, nowMs, timezone)}` : 'Closed',
      color: 'textMuted',
    };
  }
  if (changesAtMs === null || changesAtMs - nowMs > DAY_MS) return { label: 'Open 24 hours', color: 'success' };
  return { label: `Open until ${formatTime(changesAtMs, timezone)}`, color: 'success' };
}
