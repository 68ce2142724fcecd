import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { useConfirmation } from '../contexts/DialogContext';
import { deleteAccount, endSession, subscribeToEmail, unregisterPushToken } from '../services/sessionService';
import { setHasPasskey } from '../stores/passkeyStore';
import useWrite from './useWrite';

const UNREGISTER_FAILURE_DIALOG = {
  title: 'Sign out without a connection?',
  message: 'We can’t switch off your alerts right now, so this phone may keep getting them until the next sign-in.',
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
  isDestructive: true,
};

/** Returns the signed-in user's address, which only Firebase Auth stores, or null. */
export function useEmail() {
  const { firebase } = useDependencies();
  const [email, setEmail] = useState(null);
  useEffect(() => subscribeToEmail(firebase, setEmail), [firebase]);
  return email;
}

/**
 * Unregisters the push token, then signs out, upon which QueryProvider clears the account's cache.
 * If the server is unreachable, the user can still sign out, since the phone may be changing hands.
 */
export function useSignOut() {
  const { firebase } = useDependencies();
  const requestConfirmation = useConfirmation();
  const unregisterToken = useWrite(unregisterPushToken);

  return useMutation({
    async mutationFn() {
      const shouldSignOut = await unregisterToken.mutateAsync().then(
        () => true,
        () => requestConfirmation(UNREGISTER_FAILURE_DIALOG),
      );
      if (shouldSignOut) await endSession(firebase);
    },
  });
}

export function useDeleteAccount() {
  return useWrite(deleteAccount, { onSuccess: () => setHasPasskey(false) });
}
