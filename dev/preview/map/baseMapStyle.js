const BASE_MAP_URL = '/baseMap.json';
const EMPTY_COLLECTION = { type: 'FeatureCollection', features: [] };

let baseMapPromise = null;

/** Resolves to the GeoJSON that `npm run dev` writes. Without that file, the map shows only land. */
export function loadBaseMap() {
  baseMapPromise ??= fetch(BASE_MAP_URL)
    .then((response) => response.json())
    .catch(() => EMPTY_COLLECTION);
  return baseMapPromise;
}

function buildLayer(id, type, filter, properties) {
  return { id, type, source: 'baseMap', filter, ...properties };
}

function matchProperty(name, value) {
  return ['==', ['get', name], value];
}

function buildStreetLayer(roadClass, color, widthFactor) {
  const width = ['interpolate', ['exponential', 1.6], ['zoom'], 11, 0.3 * widthFactor, 17, 12 * widthFactor];
  return buildLayer(`${roadClass}Street`, 'line', matchProperty('roadClass', roadClass), {
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  });
}

/** Translates the colors of a Google Maps style into a MapLibre style for `baseMap`. */
export function buildBaseMapStyle(googleStyle, baseMap = EMPTY_COLLECTION) {
  const getColor = (featureType, elementType = 'geometry') =>
    googleStyle.find((rule) => rule.featureType === featureType && rule.elementType === elementType).stylers[0].color;

  return {
    version: 8,
    transition: { duration: 0 },
    sources: { baseMap: { type: 'geojson', data: baseMap } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': getColor('all') } },
      buildLayer('park', 'fill', matchProperty('layer', 'park'), { paint: { 'fill-color': getColor('poi.park') } }),
      buildLayer('water', 'fill', matchProperty('layer', 'water'), { paint: { 'fill-color': getColor('water') } }),
      buildStreetLayer('minor', getColor('road'), 1),
      buildStreetLayer('major', getColor('road'), 2),
      buildLayer('label', 'symbol', matchProperty('layer', 'label'), {
        minzoom: 13,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['Roboto'],
          'text-size': 10,
          'text-padding': 14,
          'text-rotate': ['get', 'angleDegrees'],
        },
        paint: {
          'text-color': getColor('all', 'labels.text.fill'),
          'text-opacity': 0.8,
          'text-halo-color': getColor('all', 'labels.text.stroke'),
          'text-halo-width': 1,
        },
      }),
    ],
  };
}
