import { searchQuerySchema } from './schemas/search.js';
import { normalizeText } from './text.js';

const STOP_WORDS = new Set(['a', 'an', 'and', 'at', 'in', 'of', 'on', 'the']);

// One edit turns a shorter word into too many unrelated ones.
const MIN_FUZZY_TERM_LENGTH = 4;

export function isSearchable(query) {
  return searchQuerySchema.safeParse(query).success;
}

function listWords(text) {
  return normalizeText(text).split(' ').filter(Boolean);
}

/** Lists the words of `query` that a result must have: all but stop words, unless it has no others. */
export function listKeywords(query) {
  const words = listWords(query);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

/** Lists the words of `text`, and each punctuated word as one more term: 'Po-Boy' → po, boy, poboy. */
export function listTerms(text) {
  const punctuatedWords = text.match(/[^\s.&/-]+(?:[.&/-][^\s.&/-]+)+/g) ?? [];
  return [...listWords(text), ...punctuatedWords.map(compactText)];
}

/** 'The Po-Boy' → 'thepoboy', which matches however a name's spaces and punctuation are typed. */
export function compactText(text) {
  return listWords(text).join('');
}

function listTranspositions(term) {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

// MiniSearch counts a transposition as two edits, so each one is searched as a term of its own.
function buildTermQuery(term, allowsTypo) {
  if (!allowsTypo) return term;
  return {
    combineWith: 'OR',
    queries: [
      { queries: [term], fuzzy: term.length >= MIN_FUZZY_TERM_LENGTH && 1 },
      { queries: listTranspositions(term), prefix: term.length >= MIN_FUZZY_TERM_LENGTH },
    ],
  };
}

/** Returns the MiniSearch query that finds every word of `query` in `fields`, or all of it in `compactName`. */
export function buildQueryTree(query, { fields, allowsTypo }) {
  return {
    combineWith: 'OR',
    prefix: true,
    queries: [
      { combineWith: 'AND', fields, queries: listKeywords(query).map((word) => buildTermQuery(word, allowsTypo)) },
      { fields: ['compactName'], queries: [buildTermQuery(compactText(query), allowsTypo)] },
    ],
  };
}
