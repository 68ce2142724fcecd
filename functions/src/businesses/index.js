import { updateProfileRequestSchema } from '../../shared/schemas/business.js';
import { createCallable } from '../core/callable.js';
import { updateBusinessProfile } from './updateBusinessProfile.js';

export function createBusinessFunctions(dependencies) {
  return {
    updateBusinessProfile: createCallable(dependencies, { schema: updateProfileRequestSchema }, updateBusinessProfile),
  };
}
