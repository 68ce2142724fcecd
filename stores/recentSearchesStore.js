import { normalizeText } from '../functions/shared/text';
import { createPersistedStore } from './createPersistedStore';
import { subscribeToSignOut } from './sessionStore';

const MAX_RECENT_SEARCH_COUNT = 6;

/** `queries` is newest first. */
export const useRecentSearchesStore = createPersistedStore('recentSearches', () => ({ queries: [] }));

export function addRecentSearch(query) {
  useRecentSearchesStore.setState(({ queries }) => {
    const otherQueries = queries.filter((otherQuery) => normalizeText(otherQuery) !== normalizeText(query));
    return { queries: [query, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches() {
  useRecentSearchesStore.setState({ queries: [] });
}

// The next person to use the device must not see a member's searches.
subscribeToSignOut(clearRecentSearches);
