import { getDistanceMeters } from '../functions/shared/geo';
import { MAX_TEXT_LENGTH } from '../functions/shared/limits';
import { createPin, describePin } from './locationPin';

// A `location` is `{ lat, lng, label }`. A form holds one, and a `customLabel` that replaces its label.

const SAME_LOCATION_METERS = 60;
const MAX_RECENT_LOCATION_COUNT = 4;

export function toLocation({ lat, lng, label }) {
  return { lat, lng, label };
}

/** Lists the first distinct locations of `popups`, which is newest first. */
export function listRecentLocations(popups) {
  return popups
    .filter(({ hidden }) => !hidden)
    .filter((popup, index, list) => list.findIndex(({ label }) => label === popup.label) === index)
    .slice(0, MAX_RECENT_LOCATION_COUNT)
    .map(toLocation);
}

/** Labels the device's `position` after a recent location there, or else as a dropped pin. */
export function toDeviceLocation(position, { city, recentLocations, nearestAddress }) {
  const recent = recentLocations.find((location) => getDistanceMeters(location, position) <= SAME_LOCATION_METERS);
  const { label } = recent ?? describePin(createPin(position), city, nearestAddress);
  return { ...position, label, isDevicePosition: true };
}

/** Returns the form changes for a new `location`. A `customLabel` that only names the old one is cleared. */
export function changeLocation(values, location) {
  return { location, customLabel: values.customLabel === values.location?.label ? '' : values.customLabel };
}

/** Returns the location to store. An address can be longer than a label may be. */
export function resolveLocation({ location, customLabel }) {
  const addressLabel = [...location.label].slice(0, MAX_TEXT_LENGTH.locationLabel).join('');
  return toLocation({ ...location, label: customLabel.trim() || addressLabel });
}
