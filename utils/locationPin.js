import { findNeighborhood, getCenter, getDistanceMeters, isInBounds } from '../functions/shared/geo';

// Within this distance of an address, moving the pin corrects its position and keeps its label.
const MAX_ADJUSTMENT_METERS = 75;

// A pin is `{ position, label, labelPosition }`. `label` is null for an unnamed position, and
// `labelPosition` is null for a label that the user typed, which holds wherever the pin goes.

export function createPin({ lat, lng, label = null }) {
  return { position: { lat, lng }, label, labelPosition: { lat, lng } };
}

export function createInitialPin({ city, value, userPosition }) {
  return createPin(value ?? (userPosition && isInBounds(userPosition, city.bounds) ? userPosition : getCenter(city)));
}

export function renamePin(pin, label) {
  return { ...pin, label, labelPosition: null };
}

export function movePin(pin, position) {
  const shouldKeepLabel = !pin.labelPosition || getDistanceMeters(pin.labelPosition, position) <= MAX_ADJUSTMENT_METERS;
  return shouldKeepLabel ? { ...pin, position } : createPin(position);
}

/** Returns `{ label, areaName }`. `nearestAddress` names a pin that has no label of its own. */
export function describePin(pin, city, nearestAddress) {
  const areaName = findNeighborhood(city, pin.position)?.name ?? city.name;
  return { label: pin.label ?? (nearestAddress ? `Near ${nearestAddress}` : `A spot in ${areaName}`), areaName };
}
