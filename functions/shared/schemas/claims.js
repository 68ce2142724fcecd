import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits.js';
import { businessLocationSchema, businessNameSchema, categorySchema } from './business.js';
import { createRequiredTextSchema, idSchema, phoneSchema } from './fields.js';
import { photoBase64Schema } from './photos.js';

const claimantShape = {
  role: createRequiredTextSchema(MAX_TEXT_LENGTH.claimRole, 'Enter your role'),
  phone: phoneSchema,
  proof: z.object({ base64: photoBase64Schema }, 'Add a photo of a license, permit or bill'),
};

const listingSchema = z.strictObject({
  name: businessNameSchema,
  category: categorySchema,
  location: businessLocationSchema,
});

export const claimFormSchema = z.object(claimantShape);

export const newListingFormSchema = claimFormSchema.extend({ listing: listingSchema });

/** `businessId` alone claims a listing, `listing` alone creates one, and both correct a rejected new listing. */
export const submitClaimSchema = z
  .strictObject({
    ...claimantShape,
    claimId: idSchema.max(100, 'That link or ID isn’t valid'),
    businessId: idSchema.optional(),
    listing: listingSchema.extend({ cityId: idSchema }).optional(),
  })
  .refine(({ businessId, listing }) => Boolean(businessId ?? listing), 'Choose a business to claim');
