import { MINUTE_MS } from '../../shared/durations.js';
import { searchCitySchema } from '../../shared/schemas/search.js';
import { createCallable } from '../core/callable.js';
import { createCityIndexCache } from './cityIndexCache.js';
import { searchCity } from './searchCity.js';

// Guests on one carrier or one venue's Wi-Fi share an IP address.
export const SEARCH_RATE_LIMIT = { name: 'searchCity', maxCount: 300, windowMs: MINUTE_MS };

export function createSearchFunctions(dependencies) {
  const getCityIndex = createCityIndexCache(dependencies);
  return {
    searchCity: createCallable(
      dependencies,
      { schema: searchCitySchema, allowsGuests: true, rateLimit: SEARCH_RATE_LIMIT, memory: '1GiB' },
      async ({ clock }, { input }) => searchCity(await getCityIndex(input.cityId), input.query, clock.getNowMs()),
    ),
  };
}
