import { randomUUID } from 'node:crypto';
import { logger } from 'firebase-functions';
import { geohashForLocation } from 'geofire-common';
import { HOUR_MS } from '../../functions/shared/durations';
import { setUpLiveServer } from '../support/liveServer';

const { fixture, seed, firestore, dependencies, callFunction, readDocument, goLive, endLive, deliverTriggers } =
  setUpLiveServer();

afterEach(() => jest.restoreAllMocks());

function listAlerts(user) {
  return dependencies.pushGateway.sentMessages.filter(({ token }) => token === user.pushToken);
}

async function addFollower(userFields, followFields) {
  const user = await seed.addUser(fixture.city, { pushToken: randomUUID(), ...userFields });
  await seed.addFollow(user, fixture.business, followFields);
  return user;
}

function buildNearbyFields({ lat = 29.961, lng = -90.001, ageMs = 0 } = {}) {
  return {
    notifyNearby: true,
    lastLocation: { lat, lng, geohash: geohashForLocation([lat, lng]), updatedAt: new Date(fixture.startMs - ageMs) },
  };
}

function addNearbyMember(location) {
  return seed.addUser(fixture.city, { pushToken: randomUUID(), ...buildNearbyFields(location) });
}

async function broadcast(business = fixture.business) {
  await goLive({ business });
  await deliverTriggers({ business });
}

describe('followers', () => {
  test('get the message and the business to open', async () => {
    const follower = await addFollower();
    await broadcast();
    expect(listAlerts(follower)).toMatchObject([
      { title: 'The Copper Pelican is live', body: 'Patio is open', data: { businessId: fixture.business.id } },
    ]);
  });

  test.each([
    ['notifyLive is off', () => addFollower({ notifyLive: false })],
    ['they muted the business, even nearby', () => addFollower(buildNearbyFields(), { isMuted: true })],
    ['they own the business', () => seed.addFollow(fixture.owner, fixture.business).then(() => fixture.owner)],
  ])('get nothing when %s', async (subject, addUser) => {
    const user = await addUser();
    await broadcast();
    expect(listAlerts(user)).toEqual([]);
  });

  test('get nothing for an extension', async () => {
    await broadcast();
    const newFollower = await addFollower();
    await broadcast();
    expect(listAlerts(newFollower)).toEqual([]);
  });

  test.each([
    [5.9, 1],
    [6.1, 2],
  ])('after a second broadcast %d hours later have %d alerts', async (hours, expectedCount) => {
    const follower = await addFollower();
    await broadcast();
    dependencies.clock.setNowMs(fixture.startMs + hours * HOUR_MS);
    await broadcast();
    expect(listAlerts(follower)).toHaveLength(expectedCount);
  });

  test('who joined after the last alert get the next one', async () => {
    await addFollower();
    await broadcast();
    await endLive();
    const newFollower = await addFollower();
    await broadcast();
    expect(listAlerts(newFollower)).toHaveLength(1);
  });

  test('who are also nearby get one alert', async () => {
    const follower = await addFollower(buildNearbyFields());
    await broadcast();
    expect(listAlerts(follower)).toHaveLength(1);
  });

  test('get nothing if the broadcast ended before the trigger ran', async () => {
    const follower = await addFollower();
    await goLive();
    await endLive();
    await deliverTriggers();
    expect(listAlerts(follower)).toEqual([]);
  });

  test('get one alert when two broadcasts’ triggers run at once', async () => {
    const follower = await addFollower();
    await goLive();
    await endLive();
    await goLive();
    await deliverTriggers();
    expect(listAlerts(follower)).toHaveLength(1);
  });

  test('get one alert from ten concurrent calls and triggers delivered twice, within the daily limit', async () => {
    const follower = await addFollower();
    const results = await Promise.allSettled(Array.from({ length: 10 }, () => goLive()));
    await deliverTriggers({ deliveryCount: 2 });

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
    expect(listAlerts(follower)).toHaveLength(1);
  });

  test('are still alerted after the gateway refuses another', async () => {
    const followers = [await addFollower(), await addFollower()];
    jest.spyOn(logger, 'warn').mockImplementation(() => {});
    jest.spyOn(dependencies.pushGateway, 'send').mockRejectedValueOnce(new Error('Refused'));
    await broadcast();
    expect(followers.flatMap(listAlerts)).toHaveLength(1);
  });
});

describe('nearby members', () => {
  test.each([
    ['1,990 m away', { lat: 29.9779 }, 1],
    ['2,013 m away', { lat: 29.9781 }, 0],
    ['across a geohash boundary', { lat: 29.96, lng: -89.999 }, 1],
    ['with a location older than 24 hours', { ageMs: 24 * HOUR_MS }, 0],
  ])('%s', async (subject, location, expectedCount) => {
    const member = await addNearbyMember(location);
    await broadcast();
    expect(listAlerts(member)).toHaveLength(expectedCount);
  });

  test('get nothing from a business that they blocked', async () => {
    const member = await addNearbyMember();
    await seed.addDocument('blocks', { userId: member.id, businessId: fixture.business.id });
    await broadcast();
    expect(listAlerts(member)).toEqual([]);
  });

  test('get at most 3 alerts in a service day', async () => {
    const member = await addNearbyMember({ lat: 29.9 });
    for (let index = 0; index < 4; index += 1)
      await broadcast(await seed.addBusiness(fixture.city, { owner: fixture.owner, lat: 29.9, lng: -90.001 }));
    expect(listAlerts(member)).toHaveLength(3);
  });

  test('are measured from a truck’s active popup', async () => {
    const member = await addNearbyMember({ lat: 30.02 });
    const truck = await seed.addBusiness(fixture.city, { owner: fixture.owner, category: 'food_truck' });
    await seed.addPopup(truck, { startMs: fixture.startMs, lat: 30.021, lng: -90.001 });
    await broadcast(truck);
    expect(listAlerts(member)).toMatchObject([{ title: 'The Copper Pelican is live near you' }]);
  });
});

describe('push tokens', () => {
  test('a phone that two followers signed in on gets one alert', async () => {
    const first = await addFollower();
    const second = await addFollower({ pushToken: null });
    await callFunction('registerPushToken', { token: first.pushToken }, { user: second });
    await broadcast();
    expect(listAlerts(first)).toHaveLength(1);
  });

  test('a deleted account cannot register one', async () => {
    await firestore.doc(`users/${fixture.owner.id}`).delete();
    await expect(callFunction('registerPushToken', { token: 'token' }, { user: fixture.owner })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('unregistering removes the token', async () => {
    await callFunction('unregisterPushToken', {}, { user: fixture.owner });
    expect((await readDocument(`users/${fixture.owner.id}`)).pushToken).toBeNull();
  });
});

test('the fake gateway records each send in devOutbox', async () => {
  const follower = await addFollower();
  await broadcast();
  expect((await firestore.collection('devOutbox').where('token', '==', follower.pushToken).get()).size).toBe(1);
});
