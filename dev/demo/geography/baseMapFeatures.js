import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { DISTRICTS } from './districts.js';
import { STREETS, getGridPosition } from './streetGrid.js';

// GeoJSON order: [lng, lat], from upriver to downriver.
// prettier-ignore
const CITY_BANK = [
  [-90.14, 29.925], [-90.105, 29.913], [-90.084, 29.918], [-90.068, 29.9245], [-90.0635, 29.932], [-90.0622, 29.939],
  [-90.063, 29.945], [-90.0645, 29.9512], [-90.0628, 29.9552], [-90.0596, 29.9582], [-90.0568, 29.9608],
  [-90.052, 29.9611], [-90.047, 29.961], [-90.034, 29.9572], [-90.02, 29.952], [-89.99, 29.938],
];
// prettier-ignore
const ALGIERS_BANK = [
  [-90.14, 29.918], [-90.105, 29.906], [-90.082, 29.911], [-90.063, 29.919], [-90.0565, 29.929], [-90.0546, 29.939],
  [-90.0552, 29.946], [-90.0563, 29.9515], [-90.055, 29.9552], [-90.05, 29.9557], [-90.045, 29.9547],
  [-90.035, 29.951], [-90.022, 29.946], [-89.99, 29.931],
];

// `cross` and `long` are ranges of street indexes in the neighborhood's first district.
const PARKS = [
  { neighborhood: 'French Quarter', cross: [6.1, 6.9], long: [0.1, 0.9] },
  { neighborhood: 'French Quarter', cross: [0.6, 11.5], long: [-1.5, -0.55] },
  { neighborhood: 'French Quarter', cross: [11.1, 11.9], long: [4.1, 4.9] },
  { neighborhood: 'Treme', cross: [5.1, 8.9], long: [0.15, 2.9] },
  { neighborhood: 'Treme', cross: [4.1, 4.9], long: [5.15, 11.9] },
  { neighborhood: 'Marigny', cross: [0.15, 0.9], long: [2.1, 2.9] },
  { neighborhood: 'Marigny', cross: [0.3, 9], long: [-1.4, -0.35] },
  { neighborhood: 'Bywater', cross: [0, 12], long: [-1.4, -0.35] },
  { neighborhood: 'Bywater', cross: [4.1, 4.9], long: [2.1, 2.9] },
  { neighborhood: 'Seventh Ward', cross: [3.1, 4.9], long: [5.15, 6.9] },
  { neighborhood: 'St. Roch', cross: [3.1, 4.9], long: [7.1, 8.9] },
  { neighborhood: 'Central Business District', cross: [5.1, 5.9], long: [4.1, 4.85] },
  { neighborhood: 'Tulane-Gravier', cross: [2.1, 2.9], long: [1.15, 2.9] },
  { neighborhood: 'Lower Garden District', cross: [3.1, 5.9], long: [4.1, 4.85] },
  { neighborhood: 'Algiers Point', cross: [3.1, 3.9], long: [3.1, 3.9] },
];

const MAJOR_STREET_PATTERN = /Ave$|^(Canal|Decatur|Poydras|Calliope|Magazine|Press) /;
const BLOCKS_PER_LABEL = 5;
const SMOOTHING_PASS_COUNT = 3;

function buildFeature(properties, type, coordinates) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

function toCoordinates({ lat, lng }) {
  return [lng, lat];
}

/** Chaikin's corner cutting. */
function smoothLine(points, passCount = SMOOTHING_PASS_COUNT) {
  if (passCount === 0) return points;
  const cutPoints = points
    .slice(1)
    .flatMap((to, index) =>
      [0.25, 0.75].map((fraction) => points[index].map((value, axis) => value + (to[axis] - value) * fraction)),
    );
  return smoothLine([points[0], ...cutPoints, points.at(-1)], passCount - 1);
}

function buildRiver() {
  const ring = [...smoothLine(CITY_BANK), ...smoothLine(ALGIERS_BANK).reverse(), CITY_BANK[0]];
  return buildFeature({ layer: 'water' }, 'Polygon', [ring]);
}

function buildPark({ neighborhood, cross, long }) {
  const district = DISTRICTS.find((candidate) => candidate.neighborhood === neighborhood);
  const getCorner = (crossSide, longSide) => toCoordinates(getGridPosition(district, cross[crossSide], long[longSide]));
  const ring = [getCorner(0, 0), getCorner(1, 0), getCorner(1, 1), getCorner(0, 1), getCorner(0, 0)];
  return buildFeature({ layer: 'park' }, 'Polygon', [ring]);
}

/** The clockwise screen rotation of text along the segment, between -90 and 90 so that it is upright. */
function getLabelAngleDegrees([[fromLng, fromLat], [toLng, toLat]]) {
  const eastDegrees = (toLng - fromLng) * Math.cos((fromLat * Math.PI) / 180);
  return Math.round((-Math.atan((toLat - fromLat) / eastDegrees) * 180) / Math.PI);
}

function buildStreetFeatures(street, parks) {
  const blocks = Array.from({ length: street.blockCount }, (_, blockIndex) => ({
    blockIndex,
    midpoint: toCoordinates(street.getPosition(blockIndex + 0.5)),
    segment: [blockIndex, blockIndex + 1].map((blockCount) => toCoordinates(street.getPosition(blockCount))),
  })).filter(({ midpoint }) => !parks.some((park) => booleanPointInPolygon(midpoint, park)));

  // Staggered by the street's index, so that the labels of parallel streets do not line up.
  const labels = blocks
    .filter(({ blockIndex }) => (blockIndex + 2 * street.index) % BLOCKS_PER_LABEL === 0)
    .map(({ midpoint, segment }) =>
      buildFeature(
        { layer: 'label', name: street.name, angleDegrees: getLabelAngleDegrees(segment) },
        'Point',
        midpoint,
      ),
    );
  const roadClass = MAJOR_STREET_PATTERN.test(street.name) ? 'major' : 'minor';
  const segments = blocks.map(({ segment }) => segment);
  return [buildFeature({ layer: 'street', roadClass }, 'MultiLineString', segments), ...labels];
}

export function buildDemoBaseMapFeatures() {
  const parks = PARKS.map(buildPark);
  return [...parks, buildRiver(), ...STREETS.flatMap((street) => buildStreetFeatures(street, parks))];
}
