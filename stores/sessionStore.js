import { createPersistedStore } from './createPersistedStore';

// Firebase Auth waits for the network before it reports a restored user. Persisting `userId` lets
// a cold start show that account's cache at once.
export const useSessionStore = createPersistedStore('session', () => ({ userId: null, pendingAction: null }), {
  partialize: ({ userId }) => ({ userId }),
});

export function setUserId(userId) {
  useSessionStore.setState({ userId });
}

/** Stores the `(userId) => void` action that prompted sign-in. */
export function setPendingAction(pendingAction) {
  useSessionStore.setState({ pendingAction });
}

/** Returns the pending action, or null, and clears it so that it cannot run twice. */
export function takePendingAction() {
  const { pendingAction } = useSessionStore.getState();
  setPendingAction(null);
  return pendingAction;
}

export function subscribeToSignOut(onSignOut) {
  return useSessionStore.subscribe(({ userId }, { userId: previousUserId }) => {
    if (previousUserId !== null && userId !== previousUserId) onSignOut();
  });
}
