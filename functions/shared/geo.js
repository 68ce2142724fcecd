import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distanceBetween } from 'geofire-common';

export function getDistanceMeters(from, to) {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]) * 1000;
}

export function isInBounds({ lat, lng }, { north, south, east, west }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function isInPolygon({ lat, lng }, polygon) {
  const closedRing = [...polygon, polygon[0]].map((point) => [point.lng, point.lat]);
  return booleanPointInPolygon([lng, lat], { type: 'Polygon', coordinates: [closedRing] });
}

/** Returns the `{ lat, lng }` center of a city or a neighborhood. */
export function getCenter({ centerLat, centerLng }) {
  return { lat: centerLat, lng: centerLng };
}

/** Returns the neighborhood of `city` that contains `position`, or null. */
export function findNeighborhood(city, position) {
  return city.neighborhoods.find(({ polygon }) => isInPolygon(position, polygon)) ?? null;
}

/** Returns the containing neighborhood, or else the one whose center is closest, or else null. */
export function findNearestNeighborhood(city, position) {
  const getCenterDistance = (neighborhood) => getDistanceMeters(position, getCenter(neighborhood));
  return (
    findNeighborhood(city, position) ??
    [...city.neighborhoods].sort((first, second) => getCenterDistance(first) - getCenterDistance(second))[0] ??
    null
  );
}
