import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { MINUTE_MS } from '../functions/shared/durations';
import { applyTimeout, callFunction } from './requests';

// A sole owner's deletion removes up to thousands of items and photos.
const DELETION_TIMEOUT_MS = MINUTE_MS;

export function subscribeToUserId(firebase, onUserId) {
  return onAuthStateChanged(firebase.auth, (user) => onUserId(user?.uid ?? null));
}

export function subscribeToEmail(firebase, onEmail) {
  return onAuthStateChanged(firebase.auth, (user) => onEmail(user?.email ?? null));
}

/** Calls a function that returns a custom token, signs in with it, and resolves to `{ userId, isNewUser }`. */
export async function signInThroughFunction(firebase, functionName, input) {
  const { token, isNewUser } = await callFunction(firebase, functionName, input);
  const { user } = await applyTimeout(signInWithCustomToken(firebase.auth, token));
  return { userId: user.uid, isNewUser };
}

export function requestSignInCode(firebase, email) {
  return callFunction(firebase, 'requestSignInCode', { email });
}

export function signInWithCode(firebase, verification) {
  return signInThroughFunction(firebase, 'verifySignInCode', verification);
}

export function unregisterPushToken(firebase) {
  return callFunction(firebase, 'unregisterPushToken');
}

/** Needs no connection. */
export function endSession(firebase) {
  return signOut(firebase.auth);
}

export async function deleteAccount(firebase) {
  await callFunction(firebase, 'deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
  await endSession(firebase);
}
