import { blockBusiness, subscribeToBlocks, unblockBusiness } from '../services/blockService';
import useCachedBusinessIds from './useCachedBusinessIds';
import useLiveQuery from './useLiveQuery';
import useOptimisticToggle from './useOptimisticToggle';
import { useUserId } from './useSession';
import useUndoableRemoval from './useUndoableRemoval';

const blockKeys = { list: (userId) => ['blocks', userId] };

/** Starts a listener. MemberListeners runs one for the hooks below that only read the cache. */
export function useBlocks() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: blockKeys.list(userId),
    subscribe: (firebase, observer) => subscribeToBlocks(firebase, userId, observer),
    isEnabled: userId !== null,
  });
}

export function useBlockedBusinessIds() {
  return useCachedBusinessIds(blockKeys.list(useUserId()));
}

export function useBlockToggle({ id: businessId, name: businessName }) {
  return useOptimisticToggle({
    targetId: businessId,
    isStoredOn: useBlockedBusinessIds().has(businessId),
    intent: 'block',
    turnOn: (firebase, userId) => blockBusiness(firebase, { userId, businessId, businessName }),
    turnOff: (firebase, userId) => unblockBusiness(firebase, { userId, businessId }),
  });
}

export function useUnblockWithUndo() {
  return useUndoableRemoval({ remove: unblockBusiness, restore: blockBusiness });
}
