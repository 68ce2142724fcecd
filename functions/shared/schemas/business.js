import { z } from 'zod';
import { isMobileBusiness } from '../businesses.js';
import { BUSINESS_CATEGORIES } from '../enums.js';
import { MAX_HOURS_PERIOD_COUNT, MAX_TAG_COUNT, MAX_TEXT_LENGTH } from '../limits.js';
import {
  createRequiredTextSchema,
  httpsUrlSchema,
  idSchema,
  phoneSchema,
  positionSchema,
  timeSchema,
} from './fields.js';

/** Maps a blank form field to null, and validates anything else with `schema`. */
function allowBlank(schema) {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() === '' ? null : value), schema.nullable());
}

export const businessNameSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.businessName, 'Enter your business’s name');

export const categorySchema = z.enum(BUSINESS_CATEGORIES, 'Choose a category');

/** The value of a LocationField. */
export const businessLocationSchema = z.object(
  { ...positionSchema.shape, label: createRequiredTextSchema(MAX_TEXT_LENGTH.address, 'Choose your address') },
  'Choose your address',
);

// firestore.rules validates the tags as lines of one string.
export const tagSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.tag, 'Enter a tag').regex(
  /^.*$/,
  'Add one tag at a time',
);

export const businessProfileSchema = z.strictObject({
  name: businessNameSchema,
  category: categorySchema,
  tags: z.array(tagSchema).max(MAX_TAG_COUNT, `Choose up to ${MAX_TAG_COUNT} tags`),
  phone: allowBlank(phoneSchema),
  website: allowBlank(httpsUrlSchema),
});

export const profileFormSchema = businessProfileSchema
  .extend({ location: businessLocationSchema.nullable() })
  .refine((profile) => profile.location !== null || isMobileBusiness(profile), {
    path: ['location'],
    error: 'Choose your address',
  });

export const updateProfileRequestSchema = z.strictObject({ businessId: idSchema, profile: profileFormSchema });

export const hoursSchema = z
  .array(z.strictObject({ day: z.int().min(0).max(6), open: timeSchema, close: timeSchema }))
  .max(MAX_HOURS_PERIOD_COUNT, `Keep it to ${MAX_HOURS_PERIOD_COUNT} periods a week`);

export const menuLinkSchema = z.strictObject({ url: allowBlank(httpsUrlSchema) });
