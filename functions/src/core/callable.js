import { HttpsError, onCall } from 'firebase-functions/https';
import { enforceRateLimit } from './rateLimit.js';
import { createRefusal } from './refusal.js';

export const MAX_INSTANCES = 10;

function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new HttpsError('invalid-argument', `${['data', ...path].join('.')}: ${message}`, { userMessage: message });
}

// Google's front end appends the connecting address. Earlier entries are supplied by the client.
function getClientAddress(rawRequest) {
  return rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? rawRequest.ip;
}

/**
 * Defines a callable that requires sign-in, validates its input with the zod `schema`, and calls
 * `handler(dependencies, { input, userId, clientAddress })`.
 *
 * `rateLimit` is `{ name, maxCount, windowMs }`, counted per user, or per IP address for a guest.
 * `allowsGuests` requires it. Remaining options go to `onCall`.
 */
export function createCallable(dependencies, { schema, allowsGuests = false, rateLimit, ...options }, handler) {
  if (allowsGuests && !rateLimit) throw new TypeError('rateLimit is required when allowsGuests is true');

  return onCall({ maxInstances: MAX_INSTANCES, ...options }, async ({ auth, data, rawRequest }) => {
    const userId = auth?.uid ?? null;
    if (!userId && !allowsGuests) throw createRefusal('unauthenticated', 'Sign in to continue.');
    const input = parseInput(schema, data);
    const clientAddress = getClientAddress(rawRequest);
    if (rateLimit) await enforceRateLimit(dependencies, rateLimit, userId ?? clientAddress);
    return handler(dependencies, { input, userId, clientAddress });
  });
}
