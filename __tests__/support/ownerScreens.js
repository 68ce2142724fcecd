import { waitFor } from '@testing-library/react-native';
import { readDocument, renderApp, seed } from './renderApp';

/** Seeds a business with `fields`, and opens `routeName` for it as its owner. Other options go to `renderApp`. */
export async function renderAsOwner(routeName, { fields, ...options } = {}) {
  const city = await seed.addCity();
  const owner = await seed.addUser(city);
  const business = await seed.addBusiness(city, { owner, ...fields });
  const app = await renderApp({ city, user: owner, route: [routeName, { businessId: business.id }], ...options });
  return { app, city, owner, business };
}

/** Waits until the stored `business` matches `expectedFields`. */
export function waitForBusiness(business, expectedFields) {
  return waitFor(async () => expect(await readDocument(`businesses/${business.id}`)).toMatchObject(expectedFields));
}
