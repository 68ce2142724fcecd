import { skipToken, useQuery } from '@tanstack/react-query';

/**
 * Reads the data that a `useLiveQuery` elsewhere keeps under `queryKey`, without a listener of its
 * own. The component renders again only when the result of `select(data)` changes.
 */
export default function useCachedData(queryKey, select) {
  return useQuery({ queryKey, queryFn: skipToken, select }).data;
}
