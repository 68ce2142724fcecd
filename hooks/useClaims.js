import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useNowMs } from '../contexts/ClockContext';
import { findSimilarListings } from '../functions/shared/similarListings';
import {
  fetchNeighboringBusinesses,
  fetchProof,
  submitClaim,
  subscribeToClaim,
  subscribeToOwnClaims,
} from '../services/claimService';
import { selectOpenClaims } from '../utils/claims';
import { playSuccessHaptic } from '../utils/haptics';
import useEditorExit from './useEditorExit';
import useFetchQuery from './useFetchQuery';
import useLiveQuery from './useLiveQuery';
import { useUserId } from './useSession';
import useStableId from './useStableId';
import useWrite from './useWrite';

const claimKeys = {
  own: (userId) => ['claims', userId],
  detail: (userId, claimId) => ['claim', userId, claimId],
  proof: (userId, proofUrl) => ['proof', userId, proofUrl],
  neighbors: (area) => ['neighboringBusinesses', area],
};

/** `data` is null when the claim does not exist or belongs to another member. */
export function useClaim(claimId) {
  return useLiveQuery({
    queryKey: claimKeys.detail(useUserId(), claimId),
    subscribe: (firebase, observer) => subscribeToClaim(firebase, claimId, observer),
  });
}

/** Returns the member's pending and recently rejected claims, and none until they have loaded. */
export function useOpenClaims() {
  const userId = useUserId();
  const { data = [] } = useLiveQuery({
    queryKey: claimKeys.own(userId),
    subscribe: (firebase, observer) => subscribeToOwnClaims(firebase, userId, observer),
    isEnabled: userId !== null,
  });
  return selectOpenClaims(data, useNowMs());
}

/** `data` is the proof's JPEG as base64. */
export function useProof(proofUrl) {
  return useFetchQuery({
    queryKey: claimKeys.proof(useUserId(), proofUrl),
    fetchData: (firebase) => fetchProof(firebase, proofUrl),
    staleTime: Infinity,
  });
}

/** A query whose `listings` are those near `position`, which may be null, that resemble `name`. */
export function useSimilarListings({ cityId, name, position }) {
  const area = position && { cityId, lat: position.lat, lng: position.lng };
  const { data, ...query } = useFetchQuery({
    queryKey: claimKeys.neighbors(area),
    fetchData: (firebase) => fetchNeighboringBusinesses(firebase, area),
    isEnabled: area !== null,
    retry: 1,
  });
  return { ...query, listings: data ? findSimilarListings(data, { name, position }) : [] };
}

/** The mutation of a claim form. It guards the form's text, and replaces the form with the status once sent. */
export function useSubmitClaim({ isDirty }) {
  const navigation = useNavigation();
  const claimId = useStableId();
  const mutation = useWrite((firebase, claim) => submitClaim(firebase, { ...claim, claimId }), {
    onSuccess: playSuccessHaptic,
  });
  const { isSuccess } = mutation;

  useEditorExit({ isDirty: isDirty && !isSuccess, isSaved: false, isUnconfirmed: mutation.isUnconfirmed });
  useEffect(() => {
    if (isSuccess) navigation.replace('ClaimStatus', { claimId });
  }, [isSuccess, navigation, claimId]);

  return mutation;
}
