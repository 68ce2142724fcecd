import { z } from 'zod';
import { MINUTE_MS } from '../../shared/durations.js';
import { passkeyRegistrationSchema, passkeyRemovalSchema, passkeySignInSchema } from '../../shared/schemas/passkeys.js';
import { codeRequestSchema, codeVerificationSchema } from '../../shared/schemas/signIn.js';
import { createCallable } from '../core/callable.js';
import { requestSignInCode, verifySignInCode } from './emailSignIn.js';
import {
  finishPasskeyRegistration,
  listPasskeys,
  removePasskey,
  startPasskeyRegistration,
} from './passkeyManagement.js';
import { finishPasskeySignIn, startPasskeySignIn } from './passkeySignIn.js';

// A full bar shares one IP address on its Wi-Fi, and a host can ask the whole room to sign in at once.
export const IP_RATE_LIMIT = { maxCount: 200, windowMs: 15 * MINUTE_MS };

const REGISTRATION_RATE_LIMIT = { name: 'passkeyRegistration', maxCount: 20, windowMs: 15 * MINUTE_MS };

const noInputSchema = z.strictObject({});

export function createSignInFunctions(dependencies) {
  const secrets = dependencies.secrets.signIn;

  function createGuestCallable(options, handler) {
    const rateLimit = { name: handler.name, ...IP_RATE_LIMIT };
    return createCallable(dependencies, { allowsGuests: true, rateLimit, ...options }, handler);
  }

  return {
    requestSignInCode: createGuestCallable({ schema: codeRequestSchema, secrets }, requestSignInCode),
    verifySignInCode: createGuestCallable({ schema: codeVerificationSchema, secrets }, verifySignInCode),
    startPasskeySignIn: createGuestCallable({ schema: noInputSchema }, startPasskeySignIn),
    finishPasskeySignIn: createGuestCallable({ schema: passkeySignInSchema }, finishPasskeySignIn),
    startPasskeyRegistration: createCallable(
      dependencies,
      { schema: noInputSchema, rateLimit: REGISTRATION_RATE_LIMIT },
      startPasskeyRegistration,
    ),
    finishPasskeyRegistration: createCallable(
      dependencies,
      { schema: passkeyRegistrationSchema },
      finishPasskeyRegistration,
    ),
    listPasskeys: createCallable(dependencies, { schema: noInputSchema }, listPasskeys),
    removePasskey: createCallable(dependencies, { schema: passkeyRemovalSchema }, removePasskey),
  };
}
