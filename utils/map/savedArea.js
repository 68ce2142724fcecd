import { isMobileBusiness } from '../../functions/shared/businesses';
import { getDistanceMeters } from '../../functions/shared/geo';
import { getBoundsCenter } from './viewport';

// The persisted cache drops a query that does not fit, and every change to that cache serializes this one again.
export const MAX_SAVED_AREA_LENGTH = 600_000;

function getNearestDistanceMeters(business, center) {
  const { events, popups } = business.upcomingItems;
  const offsitePositions = [...popups, ...events.filter(({ lat }) => lat !== null)];
  const positions = isMobileBusiness(business) ? offsitePositions : [business, ...offsitePositions];
  return Math.min(...positions.map((position) => getDistanceMeters(center, position)));
}

/** Returns the area to persist, with the businesses nearest its center whose JSON fits in MAX_SAVED_AREA_LENGTH. */
export function buildSavedArea({ cityId, bounds, businesses, isTruncated }) {
  const center = getBoundsCenter(bounds);
  const nearestFirst = businesses
    .map((business) => ({ business, distanceMeters: getNearestDistanceMeters(business, center) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);

  const savedBusinesses = [];
  let jsonLength = 0;
  for (const { business } of nearestFirst) {
    jsonLength += JSON.stringify(business).length;
    if (jsonLength > MAX_SAVED_AREA_LENGTH) break;
    savedBusinesses.push(business);
  }
  return {
    cityId,
    bounds,
    businesses: savedBusinesses,
    isTruncated: isTruncated || savedBusinesses.length < businesses.length,
  };
}
