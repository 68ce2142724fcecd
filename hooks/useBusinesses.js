import { subscribeToBusiness, subscribeToOwnedBusinesses } from '../services/businessService';
import useLiveQuery from './useLiveQuery';
import { useUserId } from './useSession';

const businessKeys = {
  detail: (businessId) => ['business', businessId],
  owned: (userId) => ['ownedBusinesses', userId],
};

/** `data` is null when the business is hidden from this user or does not exist. */
export function useBusiness(businessId) {
  return useLiveQuery({
    queryKey: businessKeys.detail(businessId),
    subscribe: (firebase, observer) => subscribeToBusiness(firebase, businessId, observer),
    isEnabled: Boolean(businessId),
  });
}

export function useOwnedBusinesses() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: businessKeys.owned(userId),
    subscribe: (firebase, observer) => subscribeToOwnedBusinesses(firebase, userId, observer),
    isEnabled: userId !== null,
  });
}
