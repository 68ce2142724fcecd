import { callFunction } from './requests';

/** Resolves to `{ results, isTruncated }`. */
export function searchCity(firebase, { cityId, query }) {
  return callFunction(firebase, 'searchCity', { cityId, query });
}
