import { DISTRICTS } from './districts.js';

const NUMBERS_PER_BLOCK = 100;
const SAMPLE_NUMBERS = [10, 11, 80, 81];
const SETBACK_BLOCKS = 0.12;

function interpolate(from, to, fraction) {
  return from.map((value, axis) => value + (to[axis] - value) * fraction);
}

/** Returns the `{ lat, lng }` at fractional indexes into `district.crossStreets` and `district.longStreets`. */
export function getGridPosition({ corners, crossStreets, longStreets }, crossIndex, longIndex) {
  const crossFraction = crossIndex / (crossStreets.length - 1);
  const [lat, lng] = interpolate(
    interpolate(corners[0], corners[1], crossFraction),
    interpolate(corners[3], corners[2], crossFraction),
    longIndex / (longStreets.length - 1),
  ).map((degrees) => Number(degrees.toFixed(5)));
  return { lat, lng };
}

function listDistrictStreets(district) {
  const longStreets = district.longStreets.map((name, index) => ({
    name,
    index,
    firstNumber: district.firstLongNumber,
    blockCount: district.crossStreets.length - 1,
    getPosition: (blocks, setback = 0) => getGridPosition(district, blocks, index + setback),
  }));
  const crossStreets = district.crossStreets.map((name, index) => ({
    name,
    index,
    firstNumber: district.firstCrossNumber,
    blockCount: district.longStreets.length - 1,
    getPosition: (blocks, setback = 0) => getGridPosition(district, index + setback, blocks),
  }));
  return [...longStreets, ...crossStreets];
}

/** One entry per street and district. `getPosition(blocks)` is the point that many blocks along it. */
export const STREETS = DISTRICTS.flatMap(listDistrictStreets);

function getHousePosition(street, number) {
  const setback = number % 2 === 0 ? -SETBACK_BLOCKS : SETBACK_BLOCKS;
  return street.getPosition((number - street.firstNumber) / NUMBERS_PER_BLOCK, setback);
}

/** '600 Royal St' → `{ lat, lng }` */
export function locateAddress(address) {
  const [, numberText, streetName] = address.match(/^(\d+) (.+)$/);
  const number = Number(numberText);
  const street = STREETS.find(
    ({ name, firstNumber, blockCount }) =>
      name === streetName && number >= firstNumber && number < firstNumber + blockCount * NUMBERS_PER_BLOCK,
  );
  if (!street) throw new RangeError(`address "${address}" is not on the demo street grid`);
  return getHousePosition(street, number);
}

/** Lists two `{ number, street, lat, lng }` points on each side of every block, for the geocoder. */
export function listAddresses() {
  const addressesByLabel = new Map();
  for (const street of STREETS) {
    for (let blockIndex = 0; blockIndex < street.blockCount; blockIndex += 1) {
      for (const sampleNumber of SAMPLE_NUMBERS) {
        const number = street.firstNumber + blockIndex * NUMBERS_PER_BLOCK + sampleNumber;
        const label = `${number} ${street.name}`;
        addressesByLabel.set(label, { number, street: street.name, ...locateAddress(label) });
      }
    }
  }
  return [...addressesByLabel.values()];
}
