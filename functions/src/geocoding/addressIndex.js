import { getDistanceMeters } from '../../shared/geo.js';
import { parseAddressQuery } from './addressQuery.js';
import { estimateBlockSpan, locateHouseNumber } from './houseNumbers.js';
import { guessSuffix, isTypoOf, parseStreet, splitWords } from './streetNames.js';

const MAX_RESULT_COUNT = 6;
const MIN_PREFIX_LENGTH = 3;
const MAX_NEAREST_METERS = 120;
// A cheap filter before the exact distance: more than MAX_NEAREST_METERS at any latitude.
const MAX_NEAREST_LATITUDE_DEGREES = 0.002;

/** `cityName` lets a query end in the city with no comma or street suffix before it. */
export function createAddressIndex(addresses, { cityName = '' } = {}) {
  const addressesByStreet = new Map();
  for (const { number, street, lat, lng } of addresses) {
    if (!addressesByStreet.has(street)) addressesByStreet.set(street, []);
    addressesByStreet.get(street).push({ number: Number(number), street, lat: Number(lat), lng: Number(lng) });
  }
  const streets = [...addressesByStreet].map(([label, streetAddresses]) => ({
    ...parseStreet(splitWords(label)),
    label,
    addresses: streetAddresses.sort((first, second) => first.number - second.number),
    blockSpan: estimateBlockSpan(streetAddresses),
  }));
  // Among equal matches, a street with more addresses is the likelier one.
  return { cityName, streets: streets.sort((first, second) => second.addresses.length - first.addresses.length) };
}

/** A direction or a suffix may be left out, but a typed one must agree: Canal Blvd is not Canal St. */
function isCompatible(street, { direction, suffix }) {
  return (!direction || direction === street.direction) && (!suffix || suffix === street.suffix);
}

function listResults(streets, number) {
  return streets.flatMap((street) => {
    const position =
      number === null ? street.addresses[Math.floor(street.addresses.length / 2)] : locateHouseNumber(street, number);
    const label = number === null ? street.label : `${number} ${street.label}`;
    return position ? [{ label, lat: position.lat, lng: position.lng }] : [];
  });
}

function findExactStreets(streets, typedStreet) {
  const matches = streets.filter((street) => street.name === typedStreet.name && isCompatible(street, typedStreet));
  // "Johnson St" is itself before it is N Johnson St.
  return matches.sort((first, second) => Number(first.direction !== null) - Number(second.direction !== null));
}

function findCompletedStreets(streets, typedStreet) {
  if (typedStreet.suffix || typedStreet.name.length < MIN_PREFIX_LENGTH) return [];
  return streets.filter(
    (street) =>
      `${street.name}${street.suffix ?? ''}`.startsWith(typedStreet.name) && isCompatible(street, typedStreet),
  );
}

/** Corrects a name only if no street has it and exactly one correction has that house number. */
function findCorrectedStreets(streets, typedStreet, number) {
  if (streets.some(({ name }) => name === typedStreet.name)) return [];
  const matches = streets.filter(
    (street) =>
      isCompatible(street, typedStreet) &&
      isTypoOf(typedStreet.name, street.name) &&
      (number === null || locateHouseNumber(street, number)),
  );
  return new Set(matches.map(({ name }) => name)).size === 1 ? matches : [];
}

/** Returns `[{ label, lat, lng }]`, best first. A street without a house number resolves to its middle. */
export function searchAddresses({ streets, cityName }, query) {
  const { number, streetCandidates } = parseAddressQuery(query, cityName);
  const typedStreets = streetCandidates.flatMap((words) => [parseStreet(words), parseStreet(words, guessSuffix)]);

  for (const findStreets of [findExactStreets, findCompletedStreets, findCorrectedStreets]) {
    for (const typedStreet of typedStreets) {
      const matches = findStreets(streets, typedStreet, number);
      const results = listResults(matches, number);
      // A fully named street that lacks the number must not fall through to a looser reading.
      const isFullyNamed = findStreets === findExactStreets && matches.length > 0 && typedStreet.suffix;
      if (results.length > 0 || isFullyNamed) return results.slice(0, MAX_RESULT_COUNT);
    }
  }
  return [];
}

/** Returns the `{ label, lat, lng }` of the known address closest to `position`, or null if none is near. */
export function findNearestAddress({ streets }, position) {
  const [nearest] = streets
    .flatMap(({ addresses }) =>
      addresses.filter(({ lat }) => Math.abs(lat - position.lat) < MAX_NEAREST_LATITUDE_DEGREES),
    )
    .map((address) => ({ ...address, distanceMeters: getDistanceMeters(position, address) }))
    .filter(({ distanceMeters }) => distanceMeters <= MAX_NEAREST_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  return nearest ? { label: `${nearest.number} ${nearest.street}`, lat: nearest.lat, lng: nearest.lng } : null;
}
