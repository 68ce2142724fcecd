import { z } from 'zod';
import { MINUTE_MS } from '../../functions/shared/durations.js';
import { createCallable } from '../../functions/src/core/callable.js';
import { createSession } from '../../functions/src/signIn/sessions.js';
import { DEMO_ACCOUNTS } from '../demo/demoAccounts.js';
import { DEMO_CITY_ID } from '../settings.js';

const OPTIONS = {
  schema: z.strictObject({ accountId: z.enum(DEMO_ACCOUNTS.map(({ id }) => id)) }),
  allowsGuests: true,
  rateLimit: { name: 'devLogin', maxCount: 60, windowMs: MINUTE_MS },
};

function signInAsDemoAccount(dependencies, { input }) {
  return createSession(dependencies, { userId: input.accountId, homeCity: DEMO_CITY_ID });
}

export function createDevLoginFunctions(dependencies) {
  return { signInAsDemoAccount: createCallable(dependencies, OPTIONS, signInAsDemoAccount) };
}
