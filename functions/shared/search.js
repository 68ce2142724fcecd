import MiniSearch from 'minisearch';
import { CATEGORY_LABELS, EVENT_TYPE_LABELS, SPECIAL_KIND_LABELS } from './labels.js';
import { buildQueryTree, compactText, isSearchable, listKeywords, listTerms } from './searchQuery.js';

export const MAX_RESULT_COUNT = 40;

const PROFILE_FIELDS = ['name', 'tags', 'category', 'neighborhood'];
const WORD_FIELDS = [...PROFILE_FIELDS, 'items'];

function createMiniSearch(fields) {
  return new MiniSearch({
    fields: [...fields, 'compactName'],
    tokenize: (text, field) => (field === 'compactName' ? [compactText(text)] : listTerms(text)),
    // The timer of an automatic vacuum would outlive a function call. A search also removes discarded terms.
    autoVacuum: false,
    searchOptions: { tokenize: (term) => [term], boost: { compactName: 4, name: 3, tags: 2 } },
  });
}

/** Runs `search(allowsTypo)` exactly, and with a typo only if that finds nothing: "wine" must not add "wings". */
function searchWithFallback(query, search) {
  if (!isSearchable(query) || listKeywords(query).length === 0) return [];
  const exactResults = search(false);
  return exactResults.length > 0 ? exactResults : search(true);
}

function getSpecialText({ title, deal, kind }) {
  return `${title} ${deal} ${kind === 'happy_hour' ? SPECIAL_KIND_LABELS[kind] : ''}`;
}

function getEventText({ title, type }) {
  return `${title} ${type === 'other' ? '' : EVENT_TYPE_LABELS[type]}`;
}

function getItems({ upcomingItems }) {
  return { specials: upcomingItems?.specials ?? [], events: upcomingItems?.events ?? [] };
}

function buildSearchDocument(business) {
  const { specials, events } = getItems(business);
  const itemTexts = new Set([...specials.map(getSpecialText), ...events.map(getEventText)]);
  return {
    id: business.id,
    name: business.name,
    compactName: business.name,
    tags: business.tags?.join(' '),
    category: CATEGORY_LABELS[business.category],
    neighborhood: business.neighborhood,
    items: [...itemTexts].join(' '),
  };
}

/** Adds `business` to `searchIndex`, replaces its earlier version, or removes it if it is hidden. */
export function updateSearchIndex({ miniSearch, businessesById }, business) {
  if (businessesById.delete(business.id)) miniSearch.discard(business.id);
  if (business.hidden) return;
  businessesById.set(business.id, business);
  miniSearch.add(buildSearchDocument(business));
}

/** Indexes business models. Only `id` and `name` are required. */
export function createSearchIndex(businesses) {
  const searchIndex = { miniSearch: createMiniSearch(WORD_FIELDS), businessesById: new Map() };
  for (const business of businesses) updateSearchIndex(searchIndex, business);
  return searchIndex;
}

/**
 * Returns `[{ businessId, terms, isProfileMatch }]`, best first. `terms` are the indexed terms that
 * matched. `isProfileMatch` is false when the business matches only with the text of its items.
 */
export function searchBusinesses({ miniSearch }, query) {
  return searchWithFallback(query, (allowsTypo) => {
    const searchFields = (fields) => miniSearch.search(buildQueryTree(query, { fields, allowsTypo }));
    const profileMatchIds = new Set(searchFields(PROFILE_FIELDS).map(({ id }) => id));
    return searchFields(WORD_FIELDS).map(({ id, terms }) => ({
      businessId: id,
      terms,
      isProfileMatch: profileMatchIds.has(id),
    }));
  });
}

function selectMatchingItems(business, { terms, isProfileMatch }, keywordCount) {
  const countMatches = (text) => {
    const itemTerms = listTerms(text);
    return Math.min(terms.filter((term) => itemTerms.includes(term)).length, keywordCount);
  };
  const { specials, events } = getItems(business);
  const specialCounts = specials.map((special) => countMatches(getSpecialText(special)));
  const eventCounts = events.map((event) => countMatches(getEventText(event)));
  // "pelican trivia" finds the Pelican's trivia, but "french quarter" does not find its French 75.
  const requiredCount = isProfileMatch ? keywordCount : Math.max(1, ...specialCounts, ...eventCounts);
  return {
    specials: specials.filter((_, index) => specialCounts[index] === requiredCount),
    events: events.filter((_, index) => eventCounts[index] === requiredCount),
  };
}

/**
 * Returns `{ results, isTruncated }`: the best results of `searchBusinesses`, each with its
 * `business` and the `specials` and `events` that match.
 */
export function searchListings(searchIndex, query) {
  const allResults = searchBusinesses(searchIndex, query);
  const keywordCount = listKeywords(query).length;
  const results = allResults.slice(0, MAX_RESULT_COUNT).map((result) => {
    const business = searchIndex.businessesById.get(result.businessId);
    return { ...result, business, ...selectMatchingItems(business, result, keywordCount) };
  });
  return { results, isTruncated: allResults.length > results.length };
}

/** A neighborhood in several parts is indexed once, by its first and largest part. */
export function createNeighborhoodIndex(neighborhoods) {
  const miniSearch = createMiniSearch(['name']);
  for (const { name } of neighborhoods) {
    if (!miniSearch.has(name)) miniSearch.add({ id: name, name, compactName: name });
  }
  return { miniSearch, neighborhoods };
}

/** Returns `[{ neighborhood, terms }]`, best first. */
export function searchNeighborhoods({ miniSearch, neighborhoods }, query) {
  return searchWithFallback(query, (allowsTypo) =>
    miniSearch.search(buildQueryTree(query, { fields: ['name'], allowsTypo })),
  ).map(({ id, terms }) => ({ neighborhood: neighborhoods.find(({ name }) => name === id), terms }));
}
