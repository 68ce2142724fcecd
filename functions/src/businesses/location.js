import { geohashForLocation } from 'geofire-common';
import { isMobileBusiness } from '../../shared/businesses.js';
import { findNearestNeighborhood, getCenter, isInBounds } from '../../shared/geo.js';
import { createRefusal } from '../core/refusal.js';

/**
 * Returns a business's `{ address, lat, lng, geohash, neighborhood }` for `location`, which is
 * `{ lat, lng, label }`. A mobile `category` gets no address and its neighborhood's center, because
 * `location` may be a home. Throws invalid-argument if `location` is outside `city`.
 */
export function deriveLocationFields(city, { category, location }) {
  if (!isInBounds(location, city.bounds)) {
    throw createRefusal('invalid-argument', `That’s outside the area we cover in ${city.name}.`);
  }
  const area = findNearestNeighborhood(city, location) ?? city;
  const isMobile = isMobileBusiness({ category });
  const { lat, lng } = isMobile ? getCenter(area) : location;
  return {
    address: isMobile ? null : location.label,
    lat,
    lng,
    geohash: geohashForLocation([lat, lng]),
    neighborhood: area.name,
  };
}
