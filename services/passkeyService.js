import { callFunction } from './requests';
import { signInThroughFunction } from './sessionService';

/** Resolves to the session, or to null if the user cancels or the device has no passkey for the app. */
export async function signInWithPasskey(firebase, { passkeys, homeCity }) {
  const { challengeId, options } = await callFunction(firebase, 'startPasskeySignIn');
  const credential = await passkeys.get(options);
  return credential && signInThroughFunction(firebase, 'finishPasskeySignIn', { challengeId, credential, homeCity });
}

/** Resolves to true once the passkey is registered, or to false if the user cancels. */
export async function addPasskey(firebase, { passkeys, platform }) {
  const { challengeId, options } = await callFunction(firebase, 'startPasskeyRegistration');
  const credential = await passkeys.create(options);
  if (!credential) return false;
  await callFunction(firebase, 'finishPasskeyRegistration', { challengeId, credential, platform });
  return true;
}

export function listPasskeys(firebase) {
  return callFunction(firebase, 'listPasskeys');
}

export function removePasskey(firebase, passkeyId) {
  return callFunction(firebase, 'removePasskey', { passkeyId });
}
