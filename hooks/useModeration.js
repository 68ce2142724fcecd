import { useQueryClient } from '@tanstack/react-query';
import {
  decideClaim,
  moderate,
  readModerationData,
  subscribeToModerationLog,
  subscribeToQueue,
} from '../services/moderationService';
import { playSuccessHaptic } from '../utils/haptics';
import useFetchQuery from './useFetchQuery';
import useLiveQuery from './useLiveQuery';
import { useUserId } from './useSession';
import useStableId from './useStableId';
import useToast from './useToast';
import useWrite from './useWrite';

const moderationKeys = {
  queue: (userId, collectionName) => ['moderationQueue', userId, collectionName],
  log: (userId) => ['moderationLog', userId],
  allData: (userId) => ['moderationData', userId],
  data: (userId, request) => [...moderationKeys.allData(userId), request],
  photo: (userId, photoId) => ['moderationPhoto', userId, photoId],
};

const SUCCESS_MESSAGES = {
  approve_claim: 'Claim approved',
  reject_claim: 'Claim rejected',
  hide: 'Hidden from everyone',
  unhide: 'No longer hidden',
  end_broadcast: 'Broadcast ended',
  revoke_owner: 'Owner removed',
  close_report: 'Report closed',
};

function useQueue(collectionName, status) {
  return useLiveQuery({
    queryKey: moderationKeys.queue(useUserId(), collectionName),
    subscribe: (firebase, observer) => subscribeToQueue(firebase, { collectionName, status }, observer),
  });
}

export function usePendingClaims() {
  return useQueue('claims', 'pending');
}

export function useOpenReports() {
  return useQueue('reports', 'open');
}

export function useModerationLog() {
  return useLiveQuery({ queryKey: moderationKeys.log(useUserId()), subscribe: subscribeToModerationLog });
}

function useModerationData(request) {
  return useFetchQuery({
    queryKey: moderationKeys.data(useUserId(), request),
    fetchData: (firebase) => readModerationData(firebase, request),
  });
}

/** `data` is `{ businesses: [{ id, name, targets }], isTruncated }`. */
export function useHiddenContent() {
  return useModerationData({ resource: 'hiddenContent' });
}

/** `data` is `{ owners, photos }`, including hidden photos. */
export function useOwnersAndPhotos(businessId) {
  return useModerationData({ resource: 'business', id: businessId });
}

/** `data` is `{ base64 }`, null for a deleted photo. */
export function useModerationPhoto(photoId) {
  return useFetchQuery({
    queryKey: moderationKeys.photo(useUserId(), photoId),
    fetchData: (firebase) => readModerationData(firebase, { resource: 'photo', id: photoId }),
    staleTime: Infinity,
  });
}

/**
 * The mutation for one `action` on `target`, which is `{ businessId, targetType, targetId }`. Its
 * variables are `{ reason }` where the action needs one. It acts once in the life of the component.
 */
export function useModeratorAction(action, { businessId, targetType, targetId }, options) {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const showToast = useToast();
  const requestId = useStableId();

  function sendAction(firebase, values) {
    if (targetType !== 'claim') {
      return moderate(firebase, { ...values, action, requestId, businessId, targetType, targetId });
    }
    const status = action === 'approve_claim' ? 'approved' : 'rejected';
    return decideClaim(firebase, { ...values, claimId: targetId, status });
  }

  function handleSuccess() {
    playSuccessHaptic();
    showToast(SUCCESS_MESSAGES[action]);
    queryClient.invalidateQueries({ queryKey: moderationKeys.allData(userId) });
  }

  return useWrite(sendAction, { onSuccess: handleSuccess, ...options });
}
