import { MINUTE_MS } from '../../shared/durations.js';
import { findNeighborhood } from '../../shared/geo.js';
import { geocodeSchema } from '../../shared/schemas/geocoding.js';
import { readModel } from '../core/access.js';
import { createCallable } from '../core/callable.js';
import { createRefusal } from '../core/refusal.js';
import { createAddressIndex, findNearestAddress, searchAddresses } from './addressIndex.js';
import { locateNeighborhoods } from './neighborhoodSearch.js';

const RATE_LIMIT = { name: 'geocode', maxCount: 120, windowMs: MINUTE_MS };

export function createGeocodingFunctions(dependencies) {
  // Address files change only with a deployment, so each index lasts as long as the instance.
  const addressIndexes = new Map();

  async function loadAddressIndex(city) {
    if (!addressIndexes.has(city.id)) {
      const addresses = await dependencies.loadAddresses(city.id);
      addressIndexes.set(city.id, createAddressIndex(addresses, { cityName: city.name }));
    }
    return addressIndexes.get(city.id);
  }

  /** Resolves to `{ results: [{ kind, label, lat, lng }] }`: matches of `query`, or the address nearest `position`. */
  async function geocode({ firestore }, { input: { cityId, query, position } }) {
    const city = await readModel(firestore.doc(`cities/${cityId}`));
    if (!city) throw createRefusal('not-found', 'Flambeau doesn’t cover that city.');

    const addressIndex = await loadAddressIndex(city);
    const addresses = position
      ? [findNearestAddress(addressIndex, position)].filter(Boolean)
      : searchAddresses(addressIndex, query);
    const neighborhoods = position ? [] : locateNeighborhoods(city, query);
    return {
      results: [
        ...neighborhoods.map((result) => ({ kind: 'neighborhood', ...result })),
        ...addresses.map((result) => ({
          kind: 'address',
          ...result,
          neighborhood: findNeighborhood(city, result)?.name ?? null,
        })),
      ],
    };
  }

  return { geocode: createCallable(dependencies, { schema: geocodeSchema, rateLimit: RATE_LIMIT }, geocode) };
}
