import { z } from 'zod';
import { idSchema } from './fields.js';

export const MAX_PASSKEY_COUNT = 10;

function createBase64UrlSchema(maxLength) {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .regex(/^[\w-]+=*$/, 'That passkey isn’t valid');
}

// WebAuthn allows a credential ID of 1,023 bytes.
const credentialIdSchema = createBase64UrlSchema(1364);
const payloadSchema = createBase64UrlSchema(8192);

/** Platforms add fields of their own to a credential, so unknown ones are dropped instead of refused. */
function createCredentialSchema(responseShape) {
  return z.object({
    id: credentialIdSchema,
    rawId: credentialIdSchema,
    type: z.literal('public-key'),
    response: z.object({ clientDataJSON: payloadSchema, ...responseShape }),
  });
}

export const passkeyRegistrationSchema = z.strictObject({
  challengeId: idSchema,
  credential: createCredentialSchema({ attestationObject: payloadSchema }),
  platform: z.enum(['ios', 'android']),
});

export const passkeySignInSchema = z.strictObject({
  challengeId: idSchema,
  credential: createCredentialSchema({ authenticatorData: payloadSchema, signature: payloadSchema }),
  homeCity: idSchema,
});

export const passkeyRemovalSchema = z.strictObject({ passkeyId: idSchema });
