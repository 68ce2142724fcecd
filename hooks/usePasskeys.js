import { useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useDependencies } from '../contexts/DependenciesContext';
import { addPasskey, listPasskeys, removePasskey } from '../services/passkeyService';
import { setHasPasskey } from '../stores/passkeyStore';
import useFetchQuery from './useFetchQuery';
import { useUserId } from './useSession';
import useWrite from './useWrite';

const passkeyKeys = { list: (userId) => ['passkeys', userId] };

export function useIsPasskeySupported() {
  return useDependencies().passkeys.isSupported();
}

export function usePasskeys() {
  const userId = useUserId();
  return useFetchQuery({ queryKey: passkeyKeys.list(userId), fetchData: listPasskeys, isEnabled: userId !== null });
}

/** The mutation's data is false when the user cancels. */
export function useAddPasskey() {
  const { passkeys } = useDependencies();
  const queryClient = useQueryClient();
  const queryKey = passkeyKeys.list(useUserId());
  return useWrite((firebase) => addPasskey(firebase, { passkeys, platform: Platform.OS }), {
    onSuccess(isAdded) {
      if (isAdded) setHasPasskey(true);
    },
    // A request that timed out may still have registered the passkey.
    onSettled() {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useRemovePasskey() {
  const queryClient = useQueryClient();
  const queryKey = passkeyKeys.list(useUserId());
  return useWrite(removePasskey, {
    onSuccess(result, passkeyId) {
      const remainingPasskeys = queryClient.setQueryData(queryKey, (list) =>
        list?.filter(({ id }) => id !== passkeyId),
      );
      if (remainingPasskeys?.length === 0) setHasPasskey(false);
    },
  });
}
