import { EVENT_TYPE_ICONS, LIVE_ICON, POPUP_ICON, SPECIAL_ICON } from '../../constants/categories';
import { formatDate, getServiceDate } from '../../functions/shared/cityTime';
import { describeBusiness } from '../../functions/shared/descriptions';
import {
  formatCount,
  formatCover,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  joinDetails,
} from '../../functions/shared/formatting';
import { getBusinessStatus, getOccurrenceStatus, getPopupStatus } from '../statusLabels';
import { isDateWindow } from './filters';

// A `line` is `{ icon, iconColor, text, status }`, with a status as in statusLabels.js.

const WINDOW_PHRASES = { now: 'right now', later_tonight: 'tonight', this_weekend: 'this weekend' };

function describeItem({ kind, item, startMs }, business, nowMs) {
  if (kind === 'special') return { icon: SPECIAL_ICON, iconColor: 'warning', text: item.deal };
  if (kind === 'event') {
    const text = joinDetails(item.title, formatCover(item.cover), item.lat !== null && item.locationLabel);
    return { icon: EVENT_TYPE_ICONS[item.type], iconColor: 'link', text };
  }
  const isParked = business.category === 'food_truck' && startMs <= nowMs;
  return { icon: POPUP_ICON, iconColor: 'success', text: `${isParked ? 'Parked at' : 'At'} ${item.label}` };
}

function getUpcomingStatus(occurrence, nowMs, timezone) {
  const isToday = getServiceDate(occurrence.startMs, timezone) === getServiceDate(nowMs, timezone);
  const day = !isToday && formatRelativeDay(occurrence.startMs, nowMs, timezone);
  return { label: joinDetails(day, formatTimeRange(occurrence, timezone)), color: 'link' };
}

function describeOccurrence(occurrence, business, nowMs) {
  const { kind, startMs } = occurrence;
  const getActiveStatus = kind === 'popup' ? getPopupStatus : getOccurrenceStatus;
  const getStatus = startMs <= nowMs ? getActiveStatus : getUpcomingStatus;
  return {
    ...describeItem(occurrence, business, nowMs),
    status: getStatus(occurrence, nowMs, business.timezone),
  };
}

function describeBroadcast({ liveMessage, liveUntilMs, timezone }) {
  return {
    icon: LIVE_ICON,
    iconColor: 'error',
    text: liveMessage || 'Live now',
    status: { label: `Live until ${formatTime(liveUntilMs, timezone)}`, color: 'error' },
  };
}

/** Lists the lines of a marker's preview card: its broadcast, then its occurrences. */
export function listMarkerLines({ business, state, occurrences }, nowMs) {
  const lines = occurrences.map((occurrence) => describeOccurrence(occurrence, business, nowMs));
  return state === 'live' ? [describeBroadcast(business), ...lines] : lines;
}

/** Returns the `{ text, status }` of a marker's row: its first occurrence, or else its broadcast, or else its hours. */
export function summarizeMarker({ business, state, occurrences }, nowMs) {
  if (state === 'muted') return { text: describeBusiness(business), status: getBusinessStatus(business, nowMs) };
  if (occurrences.length === 0) return describeBroadcast(business);

  const { text, status } = describeOccurrence(occurrences[0], business, nowMs);
  const otherItemCount = new Set(occurrences.map(({ item }) => item.id)).size - 1;
  return {
    text,
    status: { ...status, label: joinDetails(status.label, otherItemCount > 0 && `+${otherItemCount} more`) },
  };
}

/** '24 on right now', '8 on Saturday', or '31 places' when the rows include businesses with nothing on. */
export function formatResultCount(rows, windowKey) {
  if (rows.some(({ marker }) => marker.state === 'muted')) return formatCount(rows.length, 'place');
  const phrase = isDateWindow(windowKey) ? formatDate(windowKey, 'dddd') : WINDOW_PHRASES[windowKey];
  return `${rows.length.toLocaleString('en-US')} on ${phrase}`;
}
