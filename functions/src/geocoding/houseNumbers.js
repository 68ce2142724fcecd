import { getDistanceMeters } from '../../shared/geo.js';

const NUMBERS_PER_BLOCK = 100;
// Farther apart than this, two known addresses may lie on separate stretches of the street.
const MAX_INTERPOLATION_METERS = 800;

function getBlock(number) {
  return Math.floor(number / NUMBERS_PER_BLOCK);
}

/**
 * Returns how many of its hundred numbers a block of this street typically spans. Numbering restarts
 * at each corner, so 640 can be next door to 700.
 */
export function estimateBlockSpan(addresses) {
  const offsets = addresses.map(({ number }) => number % NUMBERS_PER_BLOCK).sort((first, second) => first - second);
  const meanOffset = offsets.reduce((sum, offset) => sum + offset, 0) / offsets.length;
  return Math.min(2 * meanOffset + 12, NUMBERS_PER_BLOCK);
}

/** Converts `number` to a distance along the street, in blocks. */
function getBlockPosition(number, blockSpan) {
  const offset = number % NUMBERS_PER_BLOCK;
  const linearLimit = 0.85 * blockSpan;
  const fraction =
    offset <= linearLimit
      ? offset / blockSpan
      : 0.85 + (0.15 * (offset - linearLimit)) / (NUMBERS_PER_BLOCK - linearLimit);
  return getBlock(number) + fraction;
}

function interpolatePosition(addresses, number, blockSpan) {
  const lower = addresses.findLast((address) => address.number < number);
  const upper = addresses.find((address) => address.number > number);
  if (!lower || !upper || getDistanceMeters(lower, upper) > MAX_INTERPOLATION_METERS) return null;

  const [start, target, end] = [lower.number, number, upper.number].map((value) => getBlockPosition(value, blockSpan));
  const ratio = (target - start) / (end - start);
  return { lat: lower.lat + ratio * (upper.lat - lower.lat), lng: lower.lng + ratio * (upper.lng - lower.lng) };
}

function findClosestInBlock(addresses, number) {
  const getGap = (address) => Math.abs(address.number - number);
  const blockAddresses = addresses.filter((address) => getBlock(address.number) === getBlock(number));
  return blockAddresses.sort((first, second) => getGap(first) - getGap(second))[0];
}

/** Returns the `{ lat, lng }` of `number` on `street`, or null if the known addresses do not reach it. */
export function locateHouseNumber({ addresses, blockSpan }, number) {
  const sameSide = addresses.filter((address) => address.number % 2 === number % 2);
  const position =
    sameSide.find((address) => address.number === number) ??
    interpolatePosition(sameSide, number, blockSpan) ??
    interpolatePosition(addresses, number, blockSpan) ??
    findClosestInBlock(sameSide, number) ??
    findClosestInBlock(addresses, number);
  return position ? { lat: position.lat, lng: position.lng } : null;
}
