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

// firestore.rules validates the tags as the lines of one string.
const tagSchema = z
  .string()
  .trim()
  .regex(/^.+$/, 'Enter each tag on one line')
  .max(MAX_TEXT_LENGTH.tag, `Keep each tag to ${MAX_TEXT_LENGTH.tag} characters or fewer`);

const tagsSchema = z.array(tagSchema).max(MAX_TAG_COUNT, `Keep it to ${MAX_TAG_COUNT} tags`);

/** Returns `tags` followed by the comma-separated tags of `text`, without repeats in any letter case. */
export function mergeTags(tags, text) {
  const allTags = [...tags, ...text.split(/[,\n]/).map((tag) => tag.trim())].filter(Boolean);
  const keys = allTags.map((tag) => tag.toLowerCase());
  return allTags.filter((tag, index) => keys.indexOf(keys[index]) === index);
}

const profileSchema = z
  .strictObject({
    name: businessNameSchema,
    category: categorySchema,
    tags: tagsSchema,
    phone: allowBlank(phoneSchema),
    website: allowBlank(httpsUrlSchema),
    location: businessLocationSchema.nullable(),
  })
  .refine((profile) => profile.location !== null || isMobileBusiness(profile), {
    path: ['location'],
    error: 'Choose your address',
  });

/** The form also has `newTags`, the text in its tag field, which the output merges into `tags`. */
export const profileFormSchema = profileSchema
  .safeExtend({ newTags: z.string() })
  .superRefine(({ tags, newTags }, context) => {
    const { error } = tagsSchema.safeParse(mergeTags(tags, newTags));
    if (error) context.addIssue({ code: 'custom', path: ['newTags'], message: error.issues[0].message });
  })
  .transform(({ newTags, ...profile }) => ({ ...profile, tags: mergeTags(profile.tags, newTags) }));

export const updateProfileRequestSchema = z.strictObject({ businessId: idSchema, profile: profileSchema });

export const MAX_DAILY_PERIOD_COUNT = MAX_HOURS_PERIOD_COUNT / 7;

function sortPeriods(periods) {
  return [...periods].sort((first, second) => first.open.localeCompare(second.open));
}

// A period that closes at or before its opening time runs past midnight, so it must be the day's last.
function hasNoOverlap(sortedPeriods) {
  return sortedPeriods
    .slice(0, -1)
    .every(({ open, close }, index) => open < close && close <= sortedPeriods[index + 1].open);
}

const dayPeriodsSchema = z
  .array(z.strictObject({ open: timeSchema, close: timeSchema }))
  .max(MAX_DAILY_PERIOD_COUNT, `Keep it to ${MAX_DAILY_PERIOD_COUNT} sets of hours a day`)
  .overwrite(sortPeriods)
  .refine(hasNoOverlap, 'These hours overlap');

/** `days` has one entry per weekday, from Sunday. */
export const hoursFormSchema = z.strictObject({
  days: z.array(z.strictObject({ periods: dayPeriodsSchema })).length(7),
});

export const menuLinkSchema = z.strictObject({ url: allowBlank(httpsUrlSchema) });
