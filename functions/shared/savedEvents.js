import { isOnClosedDate } from './occurrences.js';

/** Returns 'scheduled', 'cancelled', 'closed' (the business is closed that day) or 'unavailable' (hidden). */
export function getEffectiveStatus(event, business) {
  if (event.hidden || business.hidden) return 'unavailable';
  if (event.status === 'scheduled' && isOnClosedDate(business, event, business.timezone)) return 'closed';
  return event.status;
}

/** Returns the fields that a saved event takes from the `business` model. `photoUrl` is for an event without one. */
export function buildBusinessCopy(business) {
  return {
    businessId: business.id,
    businessName: business.name,
    category: business.category,
    timezone: business.timezone,
    photoUrl: business.photoUrls[0] ?? null,
  };
}

/** Returns the part of a saved event that copies the `event` and `business` models. */
export function buildSavedEventCopy(event, business) {
  const businessCopy = buildBusinessCopy(business);
  return {
    ...businessCopy,
    title: event.title,
    type: event.type,
    start: new Date(event.startMs),
    end: new Date(event.endMs),
    cover: event.cover,
    photoUrl: event.photoUrl ?? businessCopy.photoUrl,
    status: getEffectiveStatus(event, business),
    removedAt: null,
  };
}
