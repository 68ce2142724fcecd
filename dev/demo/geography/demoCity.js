import { DEMO_CITY_ID } from '../../settings.js';
import { DISTRICTS } from './districts.js';
import { getGridPosition } from './streetGrid.js';

function buildNeighborhood(district) {
  const center = getGridPosition(
    district,
    (district.crossStreets.length - 1) / 2,
    (district.longStreets.length - 1) / 2,
  );
  return {
    name: district.neighborhood,
    centerLat: center.lat,
    centerLng: center.lng,
    polygon: district.corners.map(([lat, lng]) => ({ lat, lng })),
  };
}

export const DEMO_CITY = {
  id: DEMO_CITY_ID,
  name: 'New Orleans',
  centerLat: 29.9574,
  centerLng: -90.0665,
  timezone: 'America/Chicago',
  bounds: { north: 30.03, south: 29.9, east: -89.99, west: -90.14 },
  credits: ['The demo businesses, deals and events are fictional.'],
  neighborhoods: DISTRICTS.map(buildNeighborhood),
};
