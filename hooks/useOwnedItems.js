import { combineLiveQueries } from '../utils/liveQueries';
import { useBusiness } from './useBusinesses';
import { useCities } from './useCities';
import { useBusinessItems } from './useItems';

const OWNER_OPTIONS = { shouldIncludeHidden: true };

/** `data` is `{ business, city, items }`, with hidden items included. */
export function useOwnedItems(collectionName, businessId) {
  const { data, ...state } = combineLiveQueries({
    business: useBusiness(businessId),
    cities: useCities(),
    items: useBusinessItems(collectionName, businessId, OWNER_OPTIONS),
  });
  const city = data?.cities.find(({ id }) => id === data.business?.cityId);
  // Without its business, a screen has nothing to show but its error state.
  return { ...state, data: city && { business: data.business, city, items: data.items } };
}

/** `data` is `{ specials, events, popups }`, with hidden items included. */
export function useAllOwnedItems(businessId) {
  return combineLiveQueries({
    specials: useBusinessItems('specials', businessId, OWNER_OPTIONS),
    events: useBusinessItems('events', businessId, OWNER_OPTIONS),
    popups: useBusinessItems('popups', businessId, OWNER_OPTIONS),
  });
}
