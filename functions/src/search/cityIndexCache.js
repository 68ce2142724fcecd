import { readModel } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';
import { loadCityIndex } from './cityIndex.js';

// Bounds the memory of one instance.
const MAX_CACHED_CITY_COUNT = 10;

/** Returns `getCityIndex(cityId)`, which resolves to a search index that is current as of the call. */
export function createCityIndexCache(dependencies) {
  // In order of last use. Concurrent first calls share one promise.
  const loadPromisesByCityId = new Map();

  async function loadCoveredCity(cityId) {
    const city = await readModel(dependencies.firestore.doc(`cities/${cityId}`));
    if (!city) throw createRefusal('not-found', 'Flambeau doesn’t cover that city yet.');
    return loadCityIndex(dependencies, cityId);
  }

  function evictLeastRecentlyUsed() {
    for (const cityId of [...loadPromisesByCityId.keys()].slice(0, -MAX_CACHED_CITY_COUNT)) {
      loadPromisesByCityId.delete(cityId);
    }
  }

  return async function getCityIndex(cityId) {
    const loadPromise = loadPromisesByCityId.get(cityId) ?? loadCoveredCity(cityId);
    loadPromisesByCityId.delete(cityId);
    loadPromisesByCityId.set(cityId, loadPromise);
    const refreshIndex = await loadPromise.catch((error) => {
      loadPromisesByCityId.delete(cityId);
      throw error;
    });
    evictLeastRecentlyUsed();
    return refreshIndex();
  };
}
