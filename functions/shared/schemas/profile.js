import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits.js';
import { createOptionalTextSchema } from './fields.js';

export const displayNameSchema = z.object({
  displayName: createOptionalTextSchema(MAX_TEXT_LENGTH.displayName).transform((name) => name || null),
});
