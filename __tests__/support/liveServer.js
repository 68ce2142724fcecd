import { randomUUID } from 'node:crypto';
import { setUpServer } from './server';
import { getTimeAhead } from './time';

/** `setUpServer` with a claimed bar in `world` and the clock at 6 PM tomorrow, before each test. */
export function setUpLiveServer() {
  const server = setUpServer();
  const { seed, firestore, functions, dependencies, callFunction } = server;
  const world = {};

  beforeEach(async () => {
    world.startMs = getTimeAhead(1, '18:00');
    dependencies.clock.setNowMs(world.startMs);
    world.city = await seed.addCity();
    world.owner = await seed.addUser(world.city, { pushToken: randomUUID() });
    world.business = await seed.addBusiness(world.city, { owner: world.owner, lat: 29.96, lng: -90.001 });
  });

  function goLive({ business = world.business, user = world.owner, ...input } = {}) {
    return callFunction(
      'goLive',
      { businessId: business.id, requestId: randomUUID(), message: 'Patio is open', durationMinutes: 60, ...input },
      { user },
    );
  }

  function endLive(user = world.owner) {
    return callFunction('endLive', { businessId: world.business.id }, { user });
  }

  /** Delivers the trigger of every broadcast of `business`, `deliveryCount` times at once. */
  async function deliverTriggers({ business = world.business, deliveryCount = 1 } = {}) {
    const broadcasts = await firestore.collection('broadcasts').where('businessId', '==', business.id).get();
    await Promise.all(
      Array(deliveryCount)
        .fill(broadcasts.docs)
        .flat()
        .map((data) => functions.onBroadcastCreated.run({ data })),
    );
  }

  return { ...server, world, goLive, endLive, deliverTriggers };
}
