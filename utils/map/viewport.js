import { isInBounds } from '../../functions/shared/geo';

// `bounds` is `{ north, south, east, west }`. A `region` is react-native-maps' center and spans.

export const TILE_SIZE = 256;

export function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function getBoundsCenter({ north, south, east, west }) {
  return { lat: (north + south) / 2, lng: (east + west) / 2 };
}

function buildBounds({ lat, lng }, latSpan, lngSpan) {
  return { north: lat + latSpan / 2, south: lat - latSpan / 2, east: lng + lngSpan / 2, west: lng - lngSpan / 2 };
}

export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return buildBounds({ lat: latitude, lng: longitude }, latitudeDelta, longitudeDelta);
}

export function toRegion(bounds) {
  return {
    ...toCoordinate(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

/** Returns what a map of `width` by `height` points shows around `center` at Google's `zoom` level. */
export function getBoundsAtZoom(center, zoom, { width, height }) {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  const latitudeScale = Math.cos((center.lat * Math.PI) / 180);
  return buildBounds(center, height * degreesPerPoint * latitudeScale, width * degreesPerPoint);
}

/** Returns the zoom level at which `bounds` is `width` points wide. */
export function getZoom({ east, west }, width) {
  return Math.log2((360 * width) / (TILE_SIZE * (east - west)));
}

/** Returns the highest zoom level at which all of `bounds` fits in a map of `size`. */
export function getZoomToFit(bounds, size) {
  const worldView = getBoundsAtZoom(getBoundsCenter(bounds), 0, size);
  const verticalZoom = Math.log2((worldView.north - worldView.south) / (bounds.north - bounds.south));
  return Math.min(getZoom(bounds, size.width), verticalZoom);
}

export function getEnclosingBounds(positions) {
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  return { north: Math.max(...lats), south: Math.min(...lats), east: Math.max(...lngs), west: Math.min(...lngs) };
}

function isIntersecting(first, second) {
  return (
    first.south <= second.north && second.south <= first.north && first.west <= second.east && second.west <= first.east
  );
}

/** Returns the first of `cities` that contains the center of `bounds`, or else the first in view, or else null. */
export function findCityInView(cities, bounds) {
  const center = getBoundsCenter(bounds);
  return (
    cities.find((city) => isInBounds(center, city.bounds)) ??
    cities.find((city) => isIntersecting(bounds, city.bounds)) ??
    null
  );
}
