import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import {
  acceptInvitation,
  cancelInvitation,
  createInvitation,
  fetchOwners,
  removeOwner,
} from '../services/ownerService';
import { playSuccessHaptic } from '../utils/haptics';
import useFetchQuery from './useFetchQuery';
import { useUserId } from './useSession';
import useWrite from './useWrite';

const ownerKeys = {
  all: (userId) => ['owners', userId],
  list: (userId, { id, ownerIds }) => ['owners', userId, id, ownerIds],
};

/** Loads the owners and invitations, again whenever `business.ownerIds` changes. The result fits QueryView. */
export function useOwners(business) {
  return useFetchQuery({
    queryKey: ownerKeys.list(useUserId(), business),
    fetchData: (firebase) => fetchOwners(firebase, business.id),
    placeholderData: (previousData) => previousData,
  });
}

function useOwnersRefresh() {
  const queryClient = useQueryClient();
  const userId = useUserId();
  return async () => {
    const filters = { queryKey: ownerKeys.all(userId) };
    // Invalidation alone reuses a first load that is still in flight, and its answer predates the write.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  };
}

export function useCreateInvitation(businessId) {
  const { createId } = useDependencies();
  const refreshOwners = useOwnersRefresh();
  // Stays the same until a request succeeds, so that a retry creates no second invitation.
  const [requestId, setRequestId] = useState(() => createId());
  return useWrite((firebase) => createInvitation(firebase, { businessId, requestId }), {
    async onSuccess() {
      await refreshOwners();
      setRequestId(createId());
    },
  });
}

export function useCancelInvitation(businessId) {
  return useWrite((firebase, code) => cancelInvitation(firebase, { businessId, code }), {
    onSuccess: useOwnersRefresh(),
  });
}

export function useRemoveOwner(businessId, options) {
  return useWrite((firebase, ownerId) => removeOwner(firebase, { businessId, ownerId }), options);
}

export function useAcceptInvitation() {
  return useWrite(acceptInvitation, { onSuccess: playSuccessHaptic });
}
