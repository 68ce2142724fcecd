import { distance } from 'fastest-levenshtein';
import { getDistanceMeters } from './geo.js';
import { normalizeText } from './text.js';

export const SIMILAR_LISTING_RADIUS_METERS = 100;

// Neighbors share these words without being the same business.
const GENERIC_WORDS = new Set(
  'a and at bar cafe club co coffee company food grill house inc kitchen llc lounge market of on restaurant the truck'.split(
    ' ',
  ),
);
const LETTERS_PER_EDIT = 6;
const MIN_CONTAINED_LENGTH = 4;

function getDistinctiveText(name) {
  const words = normalizeText(name).split(' ');
  const distinctiveWords = words.filter((word) => !GENERIC_WORDS.has(word));
  return (distinctiveWords.length > 0 ? distinctiveWords : words).join('');
}

export function areNamesSimilar(firstName, secondName) {
  const [shorter, longer] = [firstName, secondName]
    .map(getDistinctiveText)
    .sort((first, second) => first.length - second.length);
  if (shorter === '') return false;
  if (shorter.length >= MIN_CONTAINED_LENGTH && longer.includes(shorter)) return true;
  return distance(shorter, longer) <= longer.length / LETTERS_PER_EDIT;
}

/** Returns the `businesses` near `position` whose name resembles `name`. */
export function findSimilarListings(businesses, { name, position }) {
  return businesses.filter(
    (business) =>
      getDistanceMeters(business, position) <= SIMILAR_LISTING_RADIUS_METERS && areNamesSimilar(business.name, name),
  );
}
