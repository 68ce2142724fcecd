import { z } from 'zod';
import { GO_LIVE, MAX_TEXT_LENGTH } from '../limits.js';
import { createOptionalTextSchema, idSchema } from './fields.js';

const DURATION_MESSAGE = `Go live for ${GO_LIVE.minDurationMinutes} minutes to ${GO_LIVE.maxDurationMinutes / 60} hours`;

export const broadcastFormSchema = z.strictObject({
  message: createOptionalTextSchema(MAX_TEXT_LENGTH.liveMessage),
  durationMinutes: z
    .int(DURATION_MESSAGE)
    .min(GO_LIVE.minDurationMinutes, DURATION_MESSAGE)
    .max(GO_LIVE.maxDurationMinutes, DURATION_MESSAGE),
});

export const goLiveSchema = broadcastFormSchema.extend({ businessId: idSchema, requestId: idSchema });

export const endLiveSchema = z.strictObject({ businessId: idSchema });
