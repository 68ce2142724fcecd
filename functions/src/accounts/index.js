import { z } from 'zod';
import { createCallable } from '../core/callable.js';
import { deleteAccount } from './deleteAccount.js';

export function createAccountFunctions(dependencies) {
  return {
    deleteAccount: createCallable(dependencies, { schema: z.strictObject({}), timeoutSeconds: 300 }, deleteAccount),
  };
}
