import { findNearestNeighborhood, findNeighborhood, getDistanceMeters, isInBounds } from '../../functions/shared/geo';

function buildNeighborhood(name, centerLat, centerLng, points) {
  return { name, centerLat, centerLng, polygon: points.map(([lat, lng]) => ({ lat, lng })) };
}

const CITY = {
  neighborhoods: [
    buildNeighborhood('Triangle', 1, 1, [
      [0, 0],
      [4, 0],
      [0, 4],
    ]),
    buildNeighborhood('Square', 5, 5, [
      [4, 4],
      [6, 4],
      [6, 6],
      [4, 6],
    ]),
  ],
};

test('getDistanceMeters measures along a parallel', () => {
  expect(getDistanceMeters({ lat: 29.96, lng: -90.001 }, { lat: 29.96, lng: -89.999 })).toBeCloseTo(193, 0);
});

test.each([
  [{ lat: 1, lng: -1 }, true],
  [{ lat: 1.1, lng: 0 }, false],
  [{ lat: 0, lng: -1.1 }, false],
])('isInBounds(%j) is %s', (position, expected) => {
  expect(isInBounds(position, { north: 1, south: -1, east: 1, west: -1 })).toBe(expected);
});

test('findNeighborhood returns the polygon that contains the position', () => {
  expect(findNeighborhood(CITY, { lat: 0.5, lng: 3 }).name).toBe('Triangle');
});

test('findNeighborhood returns null outside a polygon but inside its bounding box', () => {
  expect(findNeighborhood(CITY, { lat: 3.5, lng: 3.5 })).toBeNull();
});

test('findNearestNeighborhood falls back to the closest center', () => {
  expect(findNearestNeighborhood(CITY, { lat: 3.5, lng: 3.5 }).name).toBe('Square');
});

test('findNearestNeighborhood returns null for a city without neighborhoods', () => {
  expect(findNearestNeighborhood({ neighborhoods: [] }, { lat: 0, lng: 0 })).toBeNull();
});
