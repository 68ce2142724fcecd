import { waitFor } from '@testing-library/react-native';
import { findDocuments, renderApp, seed } from './renderApp';
import { getTimeAhead } from './time';

export const SCHEDULE_ROUTE = ['Tabs', { screen: 'Schedule' }];
export const FOLLOWING_ROUTE = ['Tabs', { screen: 'Following' }];

/** Seeds a city, a business and a member. `renderAsMember` starts the app at 6:35 PM tomorrow. */
export async function seedMember() {
  const city = await seed.addCity();
  const [user, business] = await Promise.all([seed.addUser(city), seed.addBusiness(city)]);
  const addEvent = (fields) => seed.addEvent(business, { startMs: getTimeAhead(1, '21:00'), ...fields });

  return {
    city,
    user,
    business,
    addEvent,
    async addSavedEvent(fields) {
      const event = await addEvent(fields);
      await seed.addSavedEvent(user, event, business);
      return event;
    },
    renderAsMember: (route, options) => renderApp({ city, user, route, nowMs: getTimeAhead(1, '18:35'), ...options }),
    /** Waits until the member's documents in `collectionName` match `expectedDocuments` on the server. */
    waitForDocuments: (collectionName, expectedDocuments) =>
      waitFor(async () =>
        expect(await findDocuments(collectionName, { userId: user.id })).toMatchObject(expectedDocuments),
      ),
  };
}
