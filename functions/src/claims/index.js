import { HOUR_MS } from '../../shared/durations.js';
import { submitClaimSchema } from '../../shared/schemas/claims.js';
import { decideClaimSchema } from '../../shared/schemas/moderation.js';
import { createCallable } from '../core/callable.js';
import { IMAGE_FUNCTION_OPTIONS } from '../photos/imageEncoding.js';
import { decideClaim } from './decideClaim.js';
import { submitClaim } from './submitClaim.js';

const CLAIM_RATE_LIMIT = { name: 'submitClaim', maxCount: 10, windowMs: HOUR_MS };

export function createClaimFunctions(dependencies) {
  return {
    submitClaim: createCallable(
      dependencies,
      { schema: submitClaimSchema, rateLimit: CLAIM_RATE_LIMIT, ...IMAGE_FUNCTION_OPTIONS },
      submitClaim,
    ),
    decideClaim: createCallable(dependencies, { schema: decideClaimSchema }, decideClaim),
  };
}
