import { randomUUID } from 'node:crypto';
import { setUpServer } from './server';
import { getTimeAhead } from './time';

/** `setUpServer` with a claimed bar in `fixture` and the clock at 6 PM tomorrow, before each test. */
export function setUpLiveServer() {
  const server = setUpServer();
  const { seed, firestore, functions, dependencies, callFunction } = server;
  const fixture = {};

  beforeEach(async () => {
    fixture.startMs = getTimeAhead(1, '18:00');
    dependencies.clock.setNowMs(fixture.startMs);
    fixture.city = await seed.addCity();
    fixture.owner = await seed.addUser(fixture.city, { pushToken: randomUUID() });
    fixture.business = await seed.addBusiness(fixture.city, { owner: fixture.owner, lat: 29.96, lng: -90.001 });
  });

  function goLive({ business = fixture.business, user = fixture.owner, ...input } = {}) {
    return callFunction(
      'goLive',
      { businessId: business.id, requestId: randomUUID(), message: 'Patio is open', durationMinutes: 60, ...input },
      { user },
    );
  }

  function endLive(user = fixture.owner) {
    return callFunction('endLive', { businessId: fixture.business.id }, { user });
  }

  /** Delivers the trigger of every broadcast of `business`, `deliveryCount` times at once. */
  async function deliverTriggers({ business = fixture.business, deliveryCount = 1 } = {}) {
    const broadcasts = await firestore.collection('broadcasts').where('businessId', '==', business.id).get();
    await Promise.all(
      Array(deliveryCount)
        .fill(broadcasts.docs)
        .flat()
        .map((data) => functions.onBroadcastCreated.run({ data })),
    );
  }

  return { ...server, fixture, goLive, endLive, deliverTriggers };
}
