import { isBusinessLive } from '../functions/shared/businesses';
import { DAY_MS } from '../functions/shared/durations';
import { UPCOMING_ITEM_DAYS } from '../functions/shared/limits';
import { listOccurrences } from './map/markers';
import { summarizeMarker } from './map/markerText';
import { getOccurrenceStatus } from './statusLabels';

// The keys are in display order.
const SECTION_TITLES = {
  live: 'Live now',
  active: 'On now',
  scheduled: 'Coming up',
  muted: 'Nothing posted',
  unavailable: 'Unavailable',
};

/** Returns the `{ state, occurrences }` of `business` as the map's markers have them, with at most one occurrence. */
function getActivity(business, timeWindow, nowMs) {
  if (isBusinessLive(business, nowMs)) return { state: 'live', occurrences: [] };
  const occurrences = listOccurrences(business, { timeWindow, timezone: business.timezone });
  const [occurrence] = occurrences.sort((first, second) => first.startMs - second.startMs);
  if (!occurrence) return { state: 'muted', occurrences: [] };
  return { state: occurrence.startMs <= nowMs ? 'active' : 'scheduled', occurrences: [occurrence] };
}

function buildFollowRow(follow, timeWindow, nowMs) {
  const { id, business } = follow;
  // An owner can still read their own hidden business.
  if (!business || business.hidden)
    return { key: id, type: 'follow', follow, state: 'unavailable', startMs: 0, name: '' };

  const { state, occurrences } = getActivity(business, timeWindow, nowMs);
  const { text, status } = summarizeMarker({ business, state, occurrences }, nowMs);
  const row = { key: id, type: 'follow', follow, state, startMs: 0, name: business.name, text, status };
  if (state !== 'scheduled') return row;
  // The map omits today's name, which this list needs beside other days.
  const [occurrence] = occurrences;
  return { ...row, startMs: occurrence.startMs, status: getOccurrenceStatus(occurrence, nowMs, business.timezone) };
}

/**
 * Turns follows with their `business` into 'section' and 'follow' rows: live businesses first, then
 * those with something on, then by the start of their next item. Ties go by name.
 */
export function buildFollowingRows(follows, nowMs) {
  const timeWindow = { startMs: nowMs, endMs: nowMs + UPCOMING_ITEM_DAYS * DAY_MS };
  const followRows = follows
    .map((follow) => buildFollowRow(follow, timeWindow, nowMs))
    .sort((first, second) => first.startMs - second.startMs || first.name.localeCompare(second.name));
  return Object.entries(SECTION_TITLES).flatMap(([state, title]) => {
    const sectionRows = followRows.filter((row) => row.state === state);
    return sectionRows.length === 0 ? [] : [{ key: state, type: 'section', title }, ...sectionRows];
  });
}
