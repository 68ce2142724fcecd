import { geohashForLocation } from 'geofire-common';
import { isOnClosedDate } from './occurrences.js';

/** A mobile business appears only at its popup locations. */
export function isMobileBusiness({ category }) {
  return category === 'food_truck' || category === 'popup';
}

/** `liveEndedAtMs` makes End take effect at once on a phone whose clock is behind the server's. */
export function isBusinessLive({ liveUntilMs, liveEndedAtMs }, nowMs) {
  return liveUntilMs > nowMs && liveUntilMs !== liveEndedAtMs;
}

/** Lists the popups that have not ended and are not on a closed date, in start order. */
export function listRemainingPopups(business, nowMs) {
  return business.upcomingItems.popups.filter(
    (popup) => popup.endMs > nowMs && !isOnClosedDate(business, popup, business.timezone),
  );
}

/** Returns the popup that covers `nowMs`, or else the next one, or else null. */
export function findCurrentOrNextPopup(business, nowMs) {
  return listRemainingPopups(business, nowMs)[0] ?? null;
}

export function findActivePopup(business, nowMs) {
  const popup = findCurrentOrNextPopup(business, nowMs);
  return popup?.startMs <= nowMs ? popup : null;
}

/** Returns where to go for `business`, or null for a mobile business with no planned popup. */
export function getBusinessPosition(business, nowMs) {
  const location = isMobileBusiness(business) ? findCurrentOrNextPopup(business, nowMs) : business;
  return location && { lat: location.lat, lng: location.lng };
}

/**
 * Returns a complete business document. `fields` needs name, category, cityId, timezone,
 * neighborhood, lat and lng, and can override any default.
 */
export function buildBusinessDocument(fields, nowMs) {
  return {
    tags: [],
    phone: null,
    website: null,
    hours: [],
    closedDates: [],
    address: null,
    geohash: geohashForLocation([fields.lat, fields.lng]),
    photoUrls: [],
    menuUrls: [],
    ownerIds: [],
    claimed: false,
    hidden: false,
    hiddenReason: null,
    liveUntil: null,
    liveEndedAt: null,
    liveMessage: null,
    upcomingItems: { specials: [], events: [], popups: [], isTruncated: false },
    hasUpcomingItems: false,
    offsiteGeohashes: [],
    itemCounts: { specials: 0, events: 0, popups: 0 },
    itemsReadAt: null,
    itemsStaleAt: null,
    createdAt: new Date(nowMs),
    updatedAt: new Date(nowMs),
    ...fields,
  };
}
