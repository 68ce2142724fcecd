import { callFunction } from './requests';

/** `request` is `{ cityId, query }` or `{ cityId, position }`. Resolves to `[{ kind, label, lat, lng }]`. */
export async function geocode(firebase, request) {
  return (await callFunction(firebase, 'geocode', request)).results;
}
