import { isDirection, isSuffix, splitWords } from './streetNames.js';

// Also accepts "612A", "612-14" and "612 1/2", but not the ordinal in "10th St".
const HOUSE_NUMBER = /^\s*(\d{1,6})(?:-?[a-z]|-\d+|\s+1\/2|\s*½)?(?=[\s,]|$)/i;
const UNIT = /(?:#|\b(?:apt|apartment|suite|unit)\b|\bste\b\.?\s*#?\d).*$/i;
const ZIP_CODE = /\s\d{5}(?:-\d{4})?\b.*$/;

/** Removes `cityName`, and the state after it, from the end of `words`. */
function removeCity(words, cityName) {
  const cityWords = splitWords(cityName);
  const cityIndex = words.findLastIndex((_, index) =>
    cityWords.every((cityWord, offset) => words[index + offset] === cityWord),
  );
  return cityWords.length > 0 && cityIndex > 0 ? words.slice(0, cityIndex) : words;
}

/**
 * Returns `{ number, streetCandidates }`. `number` is null without a house number. Each candidate
 * is the words of the street for one position at which it could end, longest first.
 */
export function parseAddressQuery(query, cityName) {
  const [numberText = '', digits] = query.match(HOUSE_NUMBER) ?? [];
  const streetText = query.slice(numberText.length).replace(/^[\s,]+/, '');
  const text = streetText.replace(UNIT, '').replace(ZIP_CODE, '');
  const allWords = splitWords(text);
  const words = removeCity(allWords, cityName);
  const commaIndex = splitWords(text.split(',')[0]).length;
  // Text before a ZIP code ends in a locality, even when that is not spelled like `cityName`.
  const hasUnknownLocality = ZIP_CODE.test(streetText) && words.length === allWords.length && !text.includes(',');

  function canStreetEndAt(index) {
    if (index === words.length || index === commaIndex) return true;
    // "Park Way Dr" does not end at "Way", nor "Louis Prima Dr W" at "Dr".
    if (isSuffix(words[index]) || isDirection(words[index])) return false;
    const suffixIndex = isDirection(words[index - 1]) ? index - 2 : index - 1;
    const endsInSuffix = suffixIndex > 0 && isSuffix(words[suffixIndex]);
    return endsInSuffix || (hasUnknownLocality && !words.slice(index).some(isSuffix));
  }

  const endIndexes = words.map((_, index) => words.length - index).filter(canStreetEndAt);
  return { number: digits ? Number(digits) : null, streetCandidates: endIndexes.map((index) => words.slice(0, index)) };
}
