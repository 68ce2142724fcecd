import { getCenter } from '../../shared/geo.js';
import { createNeighborhoodIndex, searchNeighborhoods } from '../../shared/search.js';

const MAX_RESULT_COUNT = 3;

/** Returns `[{ label, lat, lng }]` for the neighborhoods of `city` that match `query` up to its first comma. */
export function locateNeighborhoods(city, query) {
  return searchNeighborhoods(createNeighborhoodIndex(city.neighborhoods), query.split(',')[0])
    .slice(0, MAX_RESULT_COUNT)
    .map(({ neighborhood }) => ({ label: neighborhood.name, ...getCenter(neighborhood) }));
}
