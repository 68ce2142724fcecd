import { renderApp, seed } from './renderApp';
import { getTimeAhead } from './time';

/**
 * Seeds a city, an owner and their business. `openRoute(name, params, options)` then starts the app as
 * that owner, tomorrow at 6 PM unless `options` (those of `renderApp`) say otherwise.
 */
export async function seedOwnedBusiness(businessFields) {
  const city = await seed.addCity();
  const owner = await seed.addUser(city);
  const business = await seed.addBusiness(city, { owner, ...businessFields });
  const openRoute = (name, params, options) =>
    renderApp({
      city,
      user: owner,
      route: [name, { businessId: business.id, ...params }],
      nowMs: getTimeAhead(1, '18:00'),
      ...options,
    });
  return { business, openRoute };
}
