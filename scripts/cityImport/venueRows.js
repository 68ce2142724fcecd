import { z } from 'zod';
import { BUSINESS_CATEGORIES } from '../../functions/shared/enums.js';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits.js';
import { normalizeText } from '../../functions/shared/text.js';
import { POSITION_COLUMNS, requiredCellSchema } from './csvTable.js';

const optionalCellSchema = z.string().optional();

function createTextCellSchema(maxLength) {
  return requiredCellSchema.max(maxLength, `is longer than ${maxLength} characters`);
}

/** Accepts 'Food truck' and 'pop-up' too. */
function findCategory(text) {
  const removeSeparators = (name) => normalizeText(name).replaceAll(' ', '');
  return BUSINESS_CATEGORIES.find((category) => removeSeparators(category) === removeSeparators(text));
}

/** The columns of a `*venues.csv`. `city_venue_id` is the `id` of the same venue in another file. */
export const venueRowSchema = z.object({
  name: createTextCellSchema(MAX_TEXT_LENGTH.businessName),
  category: requiredCellSchema
    .refine(findCategory, {
      error: ({ input }) => `must be one of ${BUSINESS_CATEGORIES.join(', ')}; received "${input}"`,
    })
    .transform(findCategory),
  ...POSITION_COLUMNS,
  id: optionalCellSchema,
  osm_id: optionalCellSchema,
  city_venue_id: optionalCellSchema,
  address: createTextCellSchema(MAX_TEXT_LENGTH.address).optional(),
  opening_hours: optionalCellSchema,
  cuisine: optionalCellSchema,
  website: optionalCellSchema,
  phone: optionalCellSchema,
});
