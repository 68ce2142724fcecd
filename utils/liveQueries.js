/** Merges `useLiveQuery` results into one, whose `data` has the keys of `queriesByName` once all have data. */
export function combineLiveQueries(queriesByName) {
  const entries = Object.entries(queriesByName);
  const queries = Object.values(queriesByName);
  const pendingQueries = queries.filter(({ data }) => data === undefined);
  const hasData = pendingQueries.length === 0;
  return {
    data: hasData ? Object.fromEntries(entries.map(([name, { data }]) => [name, data])) : undefined,
    isLoading: !hasData && pendingQueries.every(({ isLoading }) => isLoading),
    isShowingSavedData: hasData && queries.some(({ isShowingSavedData }) => isShowingSavedData),
    updatedAtMs: Math.max(...queries.map(({ updatedAtMs }) => updatedAtMs)),
    retry: () => queries.forEach(({ retry }) => retry()),
  };
}
