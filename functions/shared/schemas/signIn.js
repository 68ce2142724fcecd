import { z } from 'zod';
import { idSchema } from './fields.js';

export const SIGN_IN_CODE = { digitCount: 6, lifetimeMinutes: 10, maxFailureCount: 5, lockMinutes: 15 };

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail address')
  .max(MAX_EMAIL_LENGTH, 'That address is too long')
  .pipe(z.email('Enter an address like you@example.com'));

export const codeRequestSchema = z.strictObject({ email: emailSchema });

export const codeVerificationSchema = z.strictObject({
  email: emailSchema,
  code: z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE.digitCount}}$`), 'Enter the 6-digit code'),
  requestId: z.uuid(),
  homeCity: idSchema,
});
