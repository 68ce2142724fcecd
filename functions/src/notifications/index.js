import { z } from 'zod';
import { createCallable } from '../core/callable.js';
import { registerPushToken, unregisterPushToken } from './pushTokens.js';

const MAX_TOKEN_LENGTH = 1000;

const registerSchema = z.strictObject({ token: z.string().min(1).max(MAX_TOKEN_LENGTH) });

export function createNotificationFunctions(dependencies) {
  return {
    registerPushToken: createCallable(dependencies, { schema: registerSchema }, registerPushToken),
    unregisterPushToken: createCallable(dependencies, { schema: z.strictObject({}) }, unregisterPushToken),
  };
}
