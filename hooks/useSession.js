import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { subscribeToUserId } from '../services/sessionService';
import { setPendingAction, setUserId, useSessionStore } from '../stores/sessionStore';

/** Returns the signed-in user's ID, or null for a guest. */
export function useUserId() {
  return useSessionStore((state) => state.userId);
}

export function useSessionUpdates() {
  const { firebase } = useDependencies();
  useEffect(() => subscribeToUserId(firebase, setUserId), [firebase]);
}

/**
 * Returns `requireSignIn(intent, action)`, which calls `action(userId)` now, or after a guest has
 * signed in. `intent` selects the sheet's heading: 'follow', 'save', 'claim', 'report', 'block' or 'join'.
 */
export function useRequireSignIn() {
  const navigation = useNavigation();
  const userId = useUserId();
  return (intent, action) => {
    if (userId) {
      action(userId);
    } else {
      setPendingAction(action);
      navigation.navigate('SignIn', { intent });
    }
  };
}
