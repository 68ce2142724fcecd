import { useMemo } from 'react';
import useCachedData from './useCachedData';

function listBusinessIds(documents) {
  return documents.map(({ businessId }) => businessId);
}

/** Returns a Set of the `businessId` fields cached under `queryKey`. Its identity changes only with its members. */
export default function useCachedBusinessIds(queryKey) {
  const businessIds = useCachedData(queryKey, listBusinessIds);
  return useMemo(() => new Set(businessIds), [businessIds]);
}
