import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits.js';

// Messages in schemas appear beside form fields, so they are written for users.

export function countCharacters(text) {
  return [...text].length;
}

/** Trimmed text of at most `maxLength` code points, which may be empty. */
export function createOptionalTextSchema(maxLength) {
  return z.string().trim().max(maxLength, `Keep it to ${maxLength} characters or fewer`);
}

export function createRequiredTextSchema(maxLength, requiredMessage) {
  return createOptionalTextSchema(maxLength).min(1, requiredMessage);
}

// Excludes "/" and Firestore's reserved "__name__" form, so that an ID cannot address another path.
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'That link or ID isn’t valid');

export const dateSchema = z.iso.date('Pick a date');

export const timeSchema = z.string('Pick a time').regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Pick a time');

export const positionSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

export const httpsUrlSchema = createOptionalTextSchema(MAX_TEXT_LENGTH.url)
  .regex(/^https:\/\/\S+$/, 'Enter a link that starts with https://')
  .pipe(z.url({ hostname: z.regexes.domain, error: 'Enter a full link, like https://example.com' }));

export const phoneSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.phone, 'Enter a phone number').regex(
  /^\+?[ ().-]*(\d[ ().-]*){10,15}$/,
  'Enter a phone number with its area code',
);
