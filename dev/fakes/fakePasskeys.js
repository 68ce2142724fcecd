import { PASSKEY_RP_ID } from '../settings.js';

/**
 * Passkeys from a software `authenticator` with `createJSON(origin, options)` and
 * `getJSON(origin, options)`. Without one, this is a phone that does not support passkeys.
 */
export function createFakePasskeys({ authenticator, origin = `https://${PASSKEY_RP_ID}` } = {}) {
  return {
    isSupported: () => authenticator !== undefined,
    create: async (options) => authenticator.createJSON(origin, options),
    get: async (options) => authenticator.getJSON(origin, options),
  };
}
