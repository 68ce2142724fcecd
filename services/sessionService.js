import { onAuthStateChanged } from 'firebase/auth';

export function subscribeToUserId(firebase, onUserId) {
  return onAuthStateChanged(firebase.auth, (user) => onUserId(user?.uid ?? null));
}
