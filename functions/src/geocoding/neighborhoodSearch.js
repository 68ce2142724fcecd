import { getCenter } from '../../shared/geo.js';
import { isTypoOf, splitWords } from './streetNames.js';

const MAX_RESULT_COUNT = 3;

/** Returns `[{ label, lat, lng }]` for the neighborhoods of `city` whose name has every word of `query`. */
export function searchNeighborhoods(city, query) {
  const queryWords = splitWords(query.split(',')[0]);
  if (queryWords.length === 0) return [];

  function matchesQuery({ name }) {
    const nameWords = splitWords(name);
    return queryWords.every((typed) => nameWords.some((word) => word.startsWith(typed) || isTypoOf(typed, word)));
  }

  // A neighborhood in several parts is listed largest part first.
  const isFirstPart = ({ name }, index, parts) => parts.findIndex((part) => part.name === name) === index;
  return city.neighborhoods
    .filter(matchesQuery)
    .filter(isFirstPart)
    .slice(0, MAX_RESULT_COUNT)
    .map((neighborhood) => ({ label: neighborhood.name, ...getCenter(neighborhood) }));
}
