import { addOwnedBusiness } from '../../dev/fixtures/ownedBusiness';
import { renderApp, seed, waitForDocument } from './renderApp';
import { getTimeAhead } from './time';

/**
 * Seeds a city, an owner and their business. `openRoute(name, params, options)` then starts the app as
 * that owner, tomorrow at 6 PM unless `options` (those of `renderApp`) say otherwise.
 */
export async function seedOwner(businessFields) {
  const { city, owner, business } = await addOwnedBusiness(seed, businessFields);
  const openRoute = (name, params, options) =>
    renderApp({
      city,
      user: owner,
      route: [name, { businessId: business.id, ...params }],
      nowMs: getTimeAhead(1, '18:00'),
      ...options,
    });
  return { city, owner, business, openRoute };
}

/** `seedOwner(fields)` followed by `openRoute`, for a test that seeds nothing between them. */
export async function renderAsOwner(routeName, { fields, ...options } = {}) {
  const { openRoute, ...models } = await seedOwner(fields);
  return { ...models, app: await openRoute(routeName, {}, options) };
}

export function waitForBusiness(business, expectedFields) {
  return waitForDocument(`businesses/${business.id}`, expectedFields);
}
