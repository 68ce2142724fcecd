import { AppState } from 'react-native';

export function isInForeground() {
  return AppState.currentState !== 'background';
}

/** Calls `onChange` when the app enters or leaves the foreground. Returns an unsubscribe function. */
export function subscribeToForeground(onChange) {
  const subscription = AppState.addEventListener('change', () => onChange());
  return () => subscription.remove();
}
