import { isBusinessLive } from '../../functions/shared/businesses';
import { getServiceDate } from '../../functions/shared/cityTime';
import { HOUR_MS, MINUTE_MS } from '../../functions/shared/durations';
import { setUpLiveServer } from '../support/liveServer';
import { getTimeAhead } from '../support/time';

const { fixture, seed, dependencies, readDocument, goLive, endLive } = setUpLiveServer();

const readBusiness = () => readDocument(`businesses/${fixture.business.id}`);
const readStats = () => readDocument(`businessStats/${fixture.business.id}`);

async function readRemainingMinutes() {
  return Math.round(((await readBusiness()).liveUntilMs - dependencies.clock.getNowMs()) / MINUTE_MS);
}

async function exhaustDailyLimit() {
  for (let useCount = 0; useCount < 3; useCount += 1) await goLive();
}

test('sets liveUntil from the duration', async () => {
  await goLive({ durationMinutes: 90 });
  expect(await readRemainingMinutes()).toBe(90);
});

test('stores the trimmed message', async () => {
  await goLive({ message: '  Band starts in 10 ' });
  expect((await readBusiness()).liveMessage).toBe('Band starts in 10');
});

test('an extension adds its duration to liveUntil', async () => {
  const { liveUntilMs } = await goLive();
  expect(await goLive({ durationMinutes: 30 })).toEqual({ liveUntilMs: liveUntilMs + 30 * MINUTE_MS });
});

test('an extension without a message keeps the current one', async () => {
  await goLive({ message: 'Half-price wings' });
  await goLive({ message: '' });
  expect((await readBusiness()).liveMessage).toBe('Half-price wings');
});

test('a repeated request ID counts once', async () => {
  await goLive({ requestId: 'same' });
  await goLive({ requestId: 'same' });
  expect([await readRemainingMinutes(), (await readStats()).goLiveCount]).toEqual([60, 1]);
});

test('recent messages are distinct and newest first', async () => {
  for (const message of ['Wings', 'Band', 'Wings']) await goLive({ message });
  expect((await readStats()).recentMessages).toEqual(['Wings', 'Band']);
});

test('the fourth use of a service day is refused, even after midnight', async () => {
  await exhaustDailyLimit();
  dependencies.clock.setNowMs(getTimeAhead(2, '03:55'));
  await expect(goLive()).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('the uses reset at 04:00', async () => {
  await exhaustDailyLimit();
  dependencies.clock.setNowMs(getTimeAhead(2, '04:00'));
  await goLive();
  expect((await readStats()).goLiveCount).toBe(1);
});

test('ending early refunds nothing', async () => {
  await exhaustDailyLimit();
  await endLive();
  await expect(goLive()).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test.each([
  ['a short duration', { durationMinutes: 29 }],
  ['a long duration', { durationMinutes: 241 }],
  ['a long message', { message: '🔥'.repeat(141) }],
])('refuses %s', (subject, input) => expect(goLive(input)).rejects.toMatchObject({ code: 'invalid-argument' }));

test('refuses a member who is not an owner', async () => {
  await expect(goLive({ user: await seed.addUser(fixture.city) })).rejects.toMatchObject({ code: 'permission-denied' });
});

test('refuses a hidden business', async () => {
  const business = await seed.addBusiness(fixture.city, { owner: fixture.owner, hidden: true });
  await expect(goLive({ business })).rejects.toMatchObject({ code: 'failed-precondition' });
});

test('refuses a truck whose popup has not started', async () => {
  const business = await seed.addBusiness(fixture.city, { owner: fixture.owner, category: 'food_truck' });
  await seed.addPopup(business, { startMs: fixture.startMs + HOUR_MS });
  await expect(goLive({ business })).rejects.toMatchObject({ code: 'failed-precondition' });
});

test('refuses a truck whose popup is on a closed date', async () => {
  const closedDates = [getServiceDate(fixture.startMs, fixture.city.timezone)];
  const business = await seed.addBusiness(fixture.city, { owner: fixture.owner, category: 'food_truck', closedDates });
  await seed.addPopup(business, { startMs: fixture.startMs - HOUR_MS, endMs: fixture.startMs + HOUR_MS });
  await expect(goLive({ business })).rejects.toThrow('marked as closed');
});

test('an ended broadcast is over on a phone whose clock is behind', async () => {
  await goLive();
  await endLive();
  expect(isBusinessLive(await readBusiness(), fixture.startMs - MINUTE_MS)).toBe(false);
});

test('a broadcast that follows an ended one is live', async () => {
  await goLive();
  await endLive();
  await goLive();
  expect(isBusinessLive(await readBusiness(), dependencies.clock.getNowMs())).toBe(true);
});

test('endLive sets liveUntil to now', async () => {
  await goLive();
  await endLive();
  expect(Math.abs(await readRemainingMinutes())).toBe(0);
});

test('endLive refuses a member who is not an owner', async () => {
  await expect(endLive(await seed.addUser(fixture.city))).rejects.toMatchObject({ code: 'permission-denied' });
});
