import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits.js';
import { createRequiredTextSchema, idSchema, positionSchema } from './fields.js';

export const geocodeSchema = z.union(
  [
    z.strictObject({ cityId: idSchema, query: createRequiredTextSchema(MAX_TEXT_LENGTH.address, 'Enter an address') }),
    z.strictObject({ cityId: idSchema, position: positionSchema }),
  ],
  'Enter an address or choose a spot on the map',
);
