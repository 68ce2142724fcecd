import { useEffect } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { signInWithPasskey } from '../services/passkeyService';
import { requestSignInCode, signInWithCode } from '../services/sessionService';
import { setHasPasskey } from '../stores/passkeyStore';
import { takePendingAction, useSessionStore } from '../stores/sessionStore';
import { useHomeCityId } from './useCities';
import useStableId from './useStableId';
import useWrite from './useWrite';

export function useRequestSignInCode() {
  return useWrite(requestSignInCode);
}

export function useCodeSignIn(email) {
  const homeCity = useHomeCityId();
  const requestId = useStableId();
  return useWrite((firebase, code) => signInWithCode(firebase, { email, code, requestId, homeCity }));
}

/** The mutation's data is null when the user cancels. */
export function usePasskeySignIn() {
  const { passkeys } = useDependencies();
  const homeCity = useHomeCityId();
  return useWrite((firebase) => signInWithPasskey(firebase, { passkeys, homeCity }), {
    onSuccess(session) {
      if (session) setHasPasskey(true);
    },
  });
}

/**
 * Runs the action that prompted sign-in when the caller unmounts, or discards it if nobody signed
 * in. It waits for the unmount because the action can navigate or show a system prompt.
 */
export function usePendingActionOnUnmount() {
  useEffect(
    () => () => {
      const pendingAction = takePendingAction();
      const { userId } = useSessionStore.getState();
      if (userId) pendingAction?.(userId);
    },
    [],
  );
}
