import { distance } from 'fastest-levenshtein';
import { normalizeText } from '../../shared/text.js';

// Each entry lists the canonical form, then its other spellings. "Saint" shares "st" with "Street".
const SUFFIX_SPELLINGS = [
  ['aly', 'alley'],
  ['ave', 'avenue', 'av'],
  ['blvd', 'boulevard', 'bvd'],
  ['bnd', 'bend'],
  ['cir', 'circle'],
  ['ct', 'court'],
  ['dr', 'drive'],
  ['expy', 'expressway'],
  ['hwy', 'highway'],
  ['ln', 'lane'],
  ['pkwy', 'parkway', 'pky'],
  ['pl', 'place'],
  ['plz', 'plaza'],
  ['rd', 'road'],
  ['sq', 'square'],
  ['st', 'street', 'str'],
  ['ter', 'terrace'],
  ['trce', 'trace'],
  ['trl', 'trail'],
  ['walk'],
  ['way'],
];

const DIRECTION_SPELLINGS = [
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
];

const NAME_SPELLINGS = [
  ['st', 'saint'],
  ['fort', 'ft'],
  ['general', 'gen'],
  ['governor', 'gov'],
  ['mount', 'mt'],
  ['reverend', 'rev'],
  ['1st', 'first'],
  ['2nd', 'second'],
  ['3rd', 'third'],
  ['4th', 'fourth'],
  ['5th', 'fifth'],
  ['6th', 'sixth'],
  ['7th', 'seventh'],
  ['8th', 'eighth'],
  ['9th', 'ninth'],
  ['10th', 'tenth'],
];

const OPTIONAL_WORDS = ['jr', 'sr'];
const MIN_TYPO_LENGTH = 5;

function indexSpellings(entries) {
  return new Map(entries.flatMap((spellings) => spellings.map((spelling) => [spelling, spellings[0]])));
}

const SUFFIXES = indexSpellings(SUFFIX_SPELLINGS);
const DIRECTIONS = indexSpellings(DIRECTION_SPELLINGS);
const CANONICAL_WORDS = indexSpellings([...SUFFIX_SPELLINGS, ...DIRECTION_SPELLINGS, ...NAME_SPELLINGS]);

/** 'N. d’Orgenois St' → ['n', 'dorgenois', 'st'] */
export function splitWords(text) {
  return normalizeText(text)
    .split(' ')
    .filter((word) => word !== '' && !OPTIONAL_WORDS.includes(word));
}

/** Whether one inserted, deleted, replaced or transposed letter turns `expected` into `typed`. */
export function isTypoOf(typed, expected) {
  // "12th" and "13th", or "Oak" and "Oat", are more likely two streets than one typo.
  if (expected.length < MIN_TYPO_LENGTH || /\d/.test(expected) || Math.abs(typed.length - expected.length) > 1) {
    return false;
  }
  // A different first letter is rare as a typo, and common between names: Conti and Tonti.
  if (typed.slice(1) === expected.slice(1)) return false;

  const transposeAt = (index) => typed.slice(0, index) + typed[index + 1] + typed[index] + typed.slice(index + 2);
  return distance(typed, expected) === 1 || [...typed.slice(1)].some((_, index) => transposeAt(index) === expected);
}

export function isDirection(word) {
  return DIRECTIONS.has(word);
}

export function isSuffix(word) {
  return SUFFIXES.has(word);
}

/** Returns the suffix that `word` spells, begins or misspells, or null: 'stre' and 'stret' → 'st'. */
export function guessSuffix(word) {
  if (SUFFIXES.has(word)) return SUFFIXES.get(word);
  const spellings = [...SUFFIXES.keys()];
  const spelling = spellings.find((other) => (word.length > 2 && other.startsWith(word)) || isTypoOf(word, other));
  return SUFFIXES.get(spelling) ?? null;
}

/**
 * Returns `{ direction, name, suffix }` in canonical form, with null for an absent part. The name
 * has no spaces, so that "De Soto" equals "DeSoto". `findSuffix(word)` returns a suffix or nothing.
 */
export function parseStreet(words, findSuffix = (word) => SUFFIXES.get(word)) {
  const nameWords = [...words];
  const hasTrailingDirection = words.length > 2 && DIRECTIONS.has(words.at(-1)) && isSuffix(words.at(-2));
  let direction = hasTrailingDirection ? DIRECTIONS.get(nameWords.pop()) : null;

  const suffix = (nameWords.length > 1 && findSuffix(nameWords.at(-1))) || null;
  if (suffix) nameWords.pop();
  if (!direction && nameWords.length > 1 && DIRECTIONS.has(nameWords[0])) direction = DIRECTIONS.get(nameWords.shift());

  return { direction, name: nameWords.map((word) => CANONICAL_WORDS.get(word) ?? word).join(''), suffix };
}
