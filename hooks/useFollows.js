import {
  followBusiness,
  setFollowMuted,
  subscribeToFollowedBusinesses,
  subscribeToFollows,
  unfollowBusiness,
} from '../services/followService';
import useCachedBusinessIds from './useCachedBusinessIds';
import useCachedData from './useCachedData';
import useLiveQuery from './useLiveQuery';
import useNotificationPermission from './useNotificationPermission';
import useOptimisticToggle from './useOptimisticToggle';
import { useUserId } from './useSession';
import useUndoableRemoval from './useUndoableRemoval';

const followKeys = {
  list: (userId) => ['follows', userId],
  businesses: (userId) => ['followedBusinesses', userId],
};

/** Starts a listener. MemberListeners runs one for the hooks below that only read the cache. */
export function useFollows() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: followKeys.list(userId),
    subscribe: (firebase, observer) => subscribeToFollows(firebase, userId, observer),
    isEnabled: userId !== null,
  });
}

/** `data` lists the follows, each with its `business`, which is null when it is hidden from this user. */
export function useFollowedBusinesses() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: followKeys.businesses(userId),
    subscribe: (firebase, observer) => subscribeToFollowedBusinesses(firebase, userId, observer),
    isEnabled: userId !== null,
  });
}

export function useFollowedBusinessIds() {
  return useCachedBusinessIds(followKeys.list(useUserId()));
}

/** Returns the member's follow of `businessId`, or undefined. */
export function useFollow(businessId) {
  return useCachedData(followKeys.list(useUserId()), (follows) =>
    follows.find((follow) => follow.businessId === businessId),
  );
}

export function useFollowToggle(businessId) {
  const { requestPermission } = useNotificationPermission();
  return useOptimisticToggle({
    targetId: businessId,
    isStoredOn: Boolean(useFollow(businessId)),
    intent: 'follow',
    async turnOn(firebase, userId) {
      await followBusiness(firebase, { userId, businessId });
      // Not awaited: the follow does not depend on the answer.
      requestPermission();
    },
    turnOff: (firebase, userId) => unfollowBusiness(firebase, { userId, businessId }),
  });
}

export function useMuteToggle(businessId) {
  return useOptimisticToggle({
    targetId: businessId,
    isStoredOn: Boolean(useFollow(businessId)?.isMuted),
    intent: 'follow',
    turnOn: (firebase, userId) => setFollowMuted(firebase, { userId, businessId, isMuted: true }),
    turnOff: (firebase, userId) => setFollowMuted(firebase, { userId, businessId, isMuted: false }),
  });
}

export function useUnfollowWithUndo() {
  return useUndoableRemoval({ remove: unfollowBusiness, restore: followBusiness });
}
