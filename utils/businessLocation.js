import { isMobileBusiness } from '../functions/shared/businesses';
import { getDistanceMeters } from '../functions/shared/geo';
import { isOverlapping } from '../functions/shared/timeWindows';

/** Returns null unless both positions are known. */
export function measureDistanceMeters(from, to) {
  return from && to ? getDistanceMeters(from, to) : null;
}

/**
 * Returns the `{ lat, lng, label }` of `event`: its own, or a mobile business's popup at that time,
 * or the business's address. Returns null when there is none.
 */
export function getEventLocation(event, business) {
  // A saved copy does not say whether the event is off-site.
  if (event.lat === undefined) return null;
  if (event.lat !== null) return { lat: event.lat, lng: event.lng, label: event.locationLabel };
  if (isMobileBusiness(business))
    return business.upcomingItems.popups.find((popup) => isOverlapping(popup, event)) ?? null;
  return { lat: business.lat, lng: business.lng, label: business.address ?? business.neighborhood };
}
