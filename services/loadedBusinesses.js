/**
 * Lists `{ business, updatedAtMs }` for each business that the map has in the query cache. Map
 * queries overlap, so the most recently received copy is used.
 */
export function listLoadedBusinesses(queryClient) {
  const entries = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['mapBusinesses'] })
    .map(({ state }) => state)
    .sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt)
    .flatMap(({ data = [], dataUpdatedAt }) => data.map((business) => ({ business, updatedAtMs: dataUpdatedAt })));
  return [...new Map(entries.map((entry) => [entry.business.id, entry])).values()];
}
