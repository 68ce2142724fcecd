import { z } from 'zod';
import { MAX_TEXT_LENGTH, MIN_SEARCH_QUERY_LENGTH } from '../limits.js';
import { createOptionalTextSchema, idSchema } from './fields.js';

export const searchQuerySchema = createOptionalTextSchema(MAX_TEXT_LENGTH.searchQuery).min(
  MIN_SEARCH_QUERY_LENGTH,
  `Type at least ${MIN_SEARCH_QUERY_LENGTH} characters`,
);

export const searchCitySchema = z.strictObject({ cityId: idSchema, query: searchQuerySchema });
