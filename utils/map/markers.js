import { isBusinessLive, isMobileBusiness } from '../../functions/shared/businesses';
import { getDistanceMeters, isInBounds } from '../../functions/shared/geo';
import { isOnClosedDate, isSoldOut, listSpecialOccurrences } from '../../functions/shared/occurrences';
import { isClosedThroughout } from '../../functions/shared/openingHours';
import { getTimeWindow, isActive, isOverlapping } from '../../functions/shared/timeWindows';

// An `occurrence` here is `{ kind, item, startMs, endMs }`, where `kind` is 'special', 'event' or 'popup'.
// A `marker` is `{ id, business, lat, lng, state, occurrences }`, with a state from MARKER_STATES and
// its occurrences in start order.

/** Lists the occurrences of `business` in the window that have not been called off, in no order. */
export function listOccurrences(business, { timeWindow, timezone }) {
  const { specials, events, popups } = business.upcomingItems;
  const occurrences = [];

  function addOccurrence(kind, item, interval) {
    if (isOnClosedDate(business, interval, timezone)) return;
    occurrences.push({ kind, item, startMs: interval.startMs, endMs: interval.endMs });
  }

  for (const popup of popups) {
    if (isOverlapping(popup, timeWindow)) addOccurrence('popup', popup, popup);
  }
  for (const special of specials) {
    for (const interval of listSpecialOccurrences(special, timeWindow, timezone)) {
      if (!isSoldOut(special, interval, timezone)) addOccurrence('special', special, interval);
    }
  }
  for (const event of events) {
    if (isOverlapping(event, timeWindow)) addOccurrence('event', event, event);
  }
  return occurrences;
}

function hasOwnPosition({ kind, item }) {
  return kind !== 'special' && item.lat !== null;
}

function clipOccurrence(occurrence, { startMs, endMs }) {
  return { ...occurrence, startMs: Math.max(occurrence.startMs, startMs), endMs: Math.min(occurrence.endMs, endMs) };
}

function compareStarts(first, second) {
  return first.startMs - second.startMs;
}

/**
 * Groups `occurrences` into `{ id, lat, lng, isHome, occurrences }` locations. An item without a
 * position is at the business's address or, for a mobile business, at each popup while they overlap.
 */
function groupByLocation(business, occurrences) {
  const isMobile = isMobileBusiness(business);
  const home = { id: business.id, lat: business.lat, lng: business.lng, isHome: true, occurrences };
  if (!occurrences.some(hasOwnPosition)) return isMobile ? [] : [home];

  const locations = isMobile ? [] : [{ ...home, occurrences: [] }];
  function addToLocation({ lat, lng }, occurrence) {
    let location = locations.find((candidate) => candidate.lat === lat && candidate.lng === lng);
    if (!location) {
      location = { id: `${business.id} ${lat} ${lng}`, lat, lng, isHome: false, occurrences: [] };
      locations.push(location);
    }
    location.occurrences.push(occurrence);
  }

  for (const occurrence of occurrences) {
    if (hasOwnPosition(occurrence)) {
      addToLocation(occurrence.item, occurrence);
    } else if (isMobile) {
      const stops = occurrences.filter((other) => other.kind === 'popup' && isOverlapping(other, occurrence));
      stops.forEach((stop) => addToLocation(stop.item, clipOccurrence(occurrence, stop)));
    } else {
      addToLocation(business, occurrence);
    }
  }
  return locations;
}

function isLiveAt(business, location, nowMs) {
  if (!isBusinessLive(business, nowMs)) return false;
  if (!isMobileBusiness(business)) return location.isHome;
  return location.occurrences.some((occurrence) => occurrence.kind === 'popup' && isActive(occurrence, nowMs));
}

function isFreeEvent({ kind, item }) {
  return kind === 'event' && item.cover === 0;
}

function matchesItemChip({ kind, item }, { specialKinds, eventTypes }) {
  return kind === 'special' ? specialKinds.includes(item.kind) : kind === 'event' && eventTypes.includes(item.type);
}

/** Returns the marker of one location of `business`, or null when the window and filters leave it out. */
function buildMarker(business, location, context) {
  const { filters, hasChips, nowMs, timeWindow, timezone } = context;
  const isCategorySelected = filters.categories.includes(business.category);
  const isWholeBusinessSelected = !hasChips || isCategorySelected;
  let { occurrences } = location;

  if (filters.isFreeOnly) {
    if (!occurrences.some(isFreeEvent)) return null;
    occurrences = occurrences.filter((occurrence) => occurrence.kind !== 'event' || isFreeEvent(occurrence));
  }
  if (!isWholeBusinessSelected) occurrences = occurrences.filter((occurrence) => matchesItemChip(occurrence, filters));

  const isLive = isLiveAt(business, location, nowMs);
  const hasBroadcast = isLive && isWholeBusinessSelected && business.liveUntilMs > timeWindow.startMs;
  let state = 'scheduled';
  if (occurrences.length === 0 && !hasBroadcast) {
    if (!isCategorySelected || isClosedThroughout(business, timeWindow, timezone)) return null;
    state = 'muted';
  } else if (isLive) {
    state = 'live';
  } else if (occurrences.some((occurrence) => isActive(occurrence, nowMs))) {
    state = 'active';
  }
  occurrences.sort(compareStarts);
  return { id: location.id, business, lat: location.lat, lng: location.lng, state, occurrences };
}

/** Returns one marker per business and location that has something to show under `filters`. */
export function selectMarkers(businesses, { filters, followedIds, blockedIds, nowMs, timezone }) {
  const { windowKey, categories, eventTypes, specialKinds, isFollowingOnly } = filters;
  const hasItemChips = eventTypes.length + specialKinds.length > 0;
  const hasChips = hasItemChips || categories.length > 0;
  const context = { filters, hasChips, nowMs, timezone, timeWindow: getTimeWindow(windowKey, nowMs, timezone) };

  const markers = [];
  for (const business of businesses) {
    if (blockedIds.has(business.id) || (isFollowingOnly && !followedIds.has(business.id))) continue;
    if (hasChips && !hasItemChips && !categories.includes(business.category)) continue;
    for (const location of groupByLocation(business, listOccurrences(business, context))) {
      const marker = buildMarker(business, location, context);
      if (marker) markers.push(marker);
    }
  }
  return markers;
}

/** Returns `{ marker, distanceMeters }` for each marker inside `bounds`, nearest to `origin` first. */
export function selectRows(markers, bounds, origin) {
  return markers
    .filter((marker) => isInBounds(marker, bounds))
    .map((marker) => ({ marker, distanceMeters: getDistanceMeters(origin, marker) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
