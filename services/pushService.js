import { callFunction } from './requests';

/** Resolves to the token that the server now holds, or null if the device has none. */
export async function registerPushToken(firebase, pushGateway) {
  const token = await pushGateway.register();
  if (token) await callFunction(firebase, 'registerPushToken', { token });
  return token;
}
