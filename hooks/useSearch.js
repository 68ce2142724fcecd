import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { createSearchIndex, searchListings } from '../functions/shared/search';
import { isSearchable } from '../functions/shared/searchQuery';
import { SAVED_AREA_KEY, listLoadedBusinesses } from '../services/loadedBusinesses';
import { searchCity } from '../services/searchService';
import { mergeResults, narrowResults } from '../utils/searchResults';
import useCachedData from './useCachedData';
import useDebouncedValue from './useDebouncedValue';
import useIsOnline from './useIsOnline';

const DEBOUNCE_DELAY_MS = 250;

const searchKeys = {
  localIndex: (cityId, bounds) => ['searchIndex', cityId, bounds],
  city: (cityId, query) => ['search', cityId, query],
};

/** Indexes the map's businesses after the first render, and again only if the map's area changes. */
function useLocalIndex(cityId) {
  const queryClient = useQueryClient();
  const bounds = useCachedData(SAVED_AREA_KEY, (savedArea) => savedArea.bounds);
  return useQuery({
    queryKey: searchKeys.localIndex(cityId, bounds),
    queryFn: () =>
      createSearchIndex(
        listLoadedBusinesses(queryClient)
          .map(({ business }) => business)
          .filter((business) => business.cityId === cityId),
      ),
    networkMode: 'always',
    structuralSharing: false,
    gcTime: 0,
  }).data;
}

/** An answer is not kept for a later search, because its content may be hidden by then. */
function useCitySearch(cityId, query) {
  const { firebase } = useDependencies();
  return useQuery({
    queryKey: searchKeys.city(cityId, query),
    queryFn: () => searchCity(firebase, { cityId, query }),
    enabled: Boolean(cityId) && isSearchable(query),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/**
 * Searches the loaded businesses at once, then the whole city. `results` is
 * `[{ businessId, business, specials, events, terms, isProfileMatch }]`, best first. `isLoading`
 * means that the city's answer is pending, and `isLocalOnly` that it failed or the device is offline.
 */
export function useSearch(cityId, text) {
  const query = text.trim();
  const isOnline = useIsOnline();
  const localIndex = useLocalIndex(cityId);
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const { data, error, isPlaceholderData, isFetching, refetch } = useCitySearch(cityId, debouncedQuery);
  const isSettled = debouncedQuery === query;
  const answer = isSettled && !isPlaceholderData ? data : undefined;
  const hasFailed = !isOnline || (isSettled && Boolean(error) && !isFetching);

  const results = useMemo(() => {
    if (answer && !answer.isTruncated) return answer.results;
    // The loaded businesses are the ones nearby, which a truncated answer may have left out.
    const localResults = localIndex ? searchListings(localIndex, query).results : [];
    return mergeResults(answer?.results ?? narrowResults(data?.results ?? [], query), localResults);
  }, [answer, data, localIndex, query]);

  const isUnanswered = isSearchable(query) && !answer;
  return {
    results,
    isTruncated: Boolean(answer?.isTruncated),
    isLoading: isUnanswered && !hasFailed,
    isLocalOnly: isUnanswered && hasFailed,
    retry: () => refetch(),
  };
}
