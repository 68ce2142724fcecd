import { z } from 'zod';
import { idSchema } from './fields.js';

// Omits 0, O, 1 and I, which are confused when a code is read aloud or typed.
export const INVITATION_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITATION_CODE_LENGTH = 8;
export const INVITATION_LIFETIME_HOURS = 48;

const INVALID_CODE_MESSAGE = `Enter the ${INVITATION_CODE_LENGTH} letters and numbers from your invitation`;

/** Accepts any case, spaces and dashes: ' k7qm-2xhd' → 'K7QM2XHD'. */
const invitationCodeSchema = z
  .string()
  .max(100, INVALID_CODE_MESSAGE)
  .overwrite((code) => code.toUpperCase().replace(/[\s–—-]/g, ''))
  .regex(new RegExp(`^[A-Z\\d]{${INVITATION_CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

export const acceptInvitationRequestSchema = z.strictObject({ code: invitationCodeSchema });

export const manageOwnersRequestSchema = z.discriminatedUnion('action', [
  z.strictObject({ action: z.literal('list'), businessId: idSchema }),
  z.strictObject({ action: z.literal('invite'), businessId: idSchema, requestId: idSchema }),
  z.strictObject({ action: z.literal('cancel_invitation'), businessId: idSchema, code: invitationCodeSchema }),
  z.strictObject({ action: z.literal('remove'), businessId: idSchema, ownerId: idSchema }),
]);
