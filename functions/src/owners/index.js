import { MINUTE_MS } from '../../shared/durations.js';
import { acceptInvitationRequestSchema, manageOwnersRequestSchema } from '../../shared/schemas/owners.js';
import { createCallable } from '../core/callable.js';
import { acceptInvitation } from './invitations.js';
import { manageOwners } from './manageOwners.js';

// A code has 40 bits, which is enough only while guesses are limited.
const ACCEPT_RATE_LIMIT = { name: 'acceptInvitation', maxCount: 10, windowMs: 15 * MINUTE_MS };

export function createOwnerFunctions(dependencies) {
  return {
    manageOwners: createCallable(dependencies, { schema: manageOwnersRequestSchema }, manageOwners),
    acceptInvitation: createCallable(
      dependencies,
      { schema: acceptInvitationRequestSchema, rateLimit: ACCEPT_RATE_LIMIT },
      acceptInvitation,
    ),
  };
}
