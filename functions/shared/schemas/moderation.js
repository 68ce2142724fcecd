import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits.js';
import { HIDEABLE_TYPES, REPORTABLE_TYPES, REPORT_REASONS } from '../moderation.js';
import { createOptionalTextSchema, createRequiredTextSchema, idSchema } from './fields.js';

const reasonSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.reason, 'Give a reason');

export const reasonFormSchema = z.object({ reason: reasonSchema });

export const reportFormSchema = z
  .strictObject({
    reason: z.enum(REPORT_REASONS, 'Choose what’s wrong'),
    details: createOptionalTextSchema(MAX_TEXT_LENGTH.reason),
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== '', {
    path: ['details'],
    error: 'Tell us what’s wrong',
  });

/** The `targetId` of a business or a live message is the business's ID. */
export const submitReportSchema = reportFormSchema.safeExtend({
  reportId: idSchema,
  businessId: idSchema,
  targetType: z.enum(REPORTABLE_TYPES),
  targetId: idSchema,
});

export const decideClaimSchema = z.discriminatedUnion('status', [
  z.strictObject({ status: z.literal('approved'), claimId: idSchema }),
  z.strictObject({ status: z.literal('rejected'), claimId: idSchema, reason: reasonSchema }),
]);

function createActionSchema(action, targetTypes, shape) {
  return z.strictObject({
    action: z.literal(action),
    requestId: idSchema,
    businessId: idSchema,
    targetType: z.enum(targetTypes),
    targetId: idSchema,
    ...shape,
  });
}

export const moderateSchema = z.discriminatedUnion('action', [
  createActionSchema('hide', HIDEABLE_TYPES, { reason: reasonSchema }),
  createActionSchema('unhide', HIDEABLE_TYPES),
  createActionSchema('end_broadcast', ['live_message'], { reason: reasonSchema }),
  createActionSchema('revoke_owner', ['owner'], { reason: reasonSchema }),
  createActionSchema('close_report', ['report']),
]);

export const readModerationDataSchema = z.discriminatedUnion('resource', [
  z.strictObject({ resource: z.literal('hiddenContent') }),
  z.strictObject({ resource: z.literal('business'), id: idSchema }),
  z.strictObject({ resource: z.literal('photo'), id: idSchema }),
]);
