export const SAVED_AREA_KEY = ['mapBusinesses'];

/** Lists `{ business, updatedAtMs }` for each business of the map's saved area. */
export function listLoadedBusinesses(queryClient) {
  const state = queryClient.getQueryState(SAVED_AREA_KEY);
  return state?.data?.businesses.map((business) => ({ business, updatedAtMs: state.dataUpdatedAt })) ?? [];
}
