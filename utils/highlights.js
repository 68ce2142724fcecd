import { listKeywords } from '../functions/shared/searchQuery';
import { normalizeText } from '../functions/shared/text';

// The capture group makes split() keep the words.
const WORD_PATTERN = /([\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*)/u;

/** Returns the length of the start of `word` that matches: a typed prefix, or all of a word found through a typo. */
function getMatchLength(word, keywords, terms) {
  const term = normalizeText(word);
  const keyword = keywords.find((candidate) => term.startsWith(candidate));
  if (!keyword) return terms.includes(term) ? word.length : 0;

  // Normalization changes lengths, so the boundary is found on the original characters.
  let prefix = '';
  for (const character of word) {
    if (normalizeText(prefix + character).length > keyword.length) break;
    prefix += character;
  }
  return prefix.length;
}

/** Splits `text` into `[{ text, isMatch }]` segments for `query` and the index `terms` that it matched. */
export function splitHighlights(text, query, terms) {
  const keywords = listKeywords(query);
  return text
    .split(WORD_PATTERN)
    .flatMap((part) => {
      const matchLength = getMatchLength(part, keywords, terms);
      return [
        { text: part.slice(0, matchLength), isMatch: true },
        { text: part.slice(matchLength), isMatch: false },
      ];
    })
    .filter((segment) => segment.text !== '');
}
