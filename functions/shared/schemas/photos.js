import { z } from 'zod';
import { MAX_PHOTO_BYTES, MAX_PHOTO_COUNT } from '../limits.js';
import { menuLinkSchema } from './business.js';
import { idSchema } from './fields.js';

export const PHOTO_TOO_LARGE_MESSAGE = `Choose a photo under ${MAX_PHOTO_BYTES / 1024 ** 2} MB.`;

const MAX_BASE64_LENGTH = Math.ceil(MAX_PHOTO_BYTES / 3) * 4;

/** Bounds the length only. Decoding the image validates the content. */
export const photoBase64Schema = z
  .string('Choose a photo.')
  .min(1, 'Choose a photo.')
  .max(MAX_BASE64_LENGTH, PHOTO_TOO_LARGE_MESSAGE);

export const uploadPhotoRequestSchema = z.strictObject({
  businessId: idSchema,
  photoId: idSchema,
  purpose: z.enum(['gallery', 'menu', 'event']),
  base64: photoBase64Schema,
});

export const editMediaRequestSchema = z.discriminatedUnion('action', [
  z.strictObject({
    action: z.literal('move_photo'),
    businessId: idSchema,
    photoId: idSchema,
    toIndex: z.int().min(0).lt(MAX_PHOTO_COUNT),
  }),
  z.strictObject({ action: z.literal('delete_photo'), businessId: idSchema, photoId: idSchema }),
  menuLinkSchema.extend({ action: z.literal('set_menu_link'), businessId: idSchema }),
]);
