import { screen, waitFor } from '@testing-library/react-native';
import { getServiceDate } from '../../functions/shared/cityTime';
import { HOUR_MS } from '../../functions/shared/durations';
import { fillField, pickDateTime, press } from '../support/interactions';
import { callAsUser } from '../support/otherClient';
import { findDocuments, readDocument, renderApp, seed } from '../support/renderApp';
import { TIMEZONE } from '../support/time';

async function seedFollowedBar() {
  const city = await seed.addCity();
  const [owner, member] = await Promise.all([seed.addUser(city), seed.addUser(city)]);
  const business = await seed.addBusiness(city, { owner });
  await seed.addFollow(member, business);
  return { city, owner, member, business };
}

/** Starts the member's app with notifications permitted, and resolves once its token is registered. */
async function startMemberApp({ city, member }, options) {
  const app = await renderApp({ city, user: member, notifications: { permission: 'granted' }, ...options });
  await waitFor(async () => expect((await readDocument(`users/${member.id}`)).pushToken).toBe(app.pushToken));
  return app;
}

async function goLiveThroughSheet(tabLabel, submitLabel) {
  await press(tabLabel);
  await fillField(/message/i, 'Patio is open');
  await press('1 hr', 'radio');
  await press(submitLabel);
  await waitFor(() => expect(screen.queryByRole('radio', { name: '1 hr' })).not.toBeOnTheScreen());
}

function waitForNotifications(token, expectedCount) {
  return waitFor(async () => expect(await findDocuments('devOutbox', { token })).toHaveLength(expectedCount));
}

function waitForDelivery(business, broadcastCount) {
  return waitFor(async () =>
    expect(await findDocuments('broadcasts', { businessId: business.id, isAlertPending: false })).toHaveLength(
      broadcastCount,
    ),
  );
}

/** Resolves when the owner is live for an hour and the follower's one notification is in the outbox. */
async function startFirstBroadcast() {
  const world = await seedFollowedBar();
  const { pushToken } = await startMemberApp(world);
  await renderApp({ city: world.city, user: world.owner });
  await goLiveThroughSheet('Go Live', 'Go');
  await waitForNotifications(pushToken, 1);
  return { ...world, pushToken };
}

test('acceptance 2: the owner posts a special and goes live, and the follower gets one notification and a live pin', async () => {
  const world = await seedFollowedBar();
  const { city, owner, member, business } = world;
  const { pushToken } = await startMemberApp(world);
  await renderApp({ city, user: owner, route: ['SpecialEditor', { businessId: business.id }] });
  await fillField('Deal', '$1 oysters');
  await press('One time', 'radio');
  await pickDateTime('Start time', '17:00');
  await pickDateTime('End time', '19:00');
  await press('Post special');
  await screen.findByText('Special posted');

  await goLiveThroughSheet('Go Live', 'Go');

  await waitForDelivery(business, 1);
  await waitForNotifications(pushToken, 1);
  await renderApp({ city, user: member });
  expect(await screen.findByRole('button', { name: 'The Copper Pelican, live' })).toBeOnTheScreen();
});

test('acceptance 2: outside the special’s hours, the pin lights up on the follower’s open map', async () => {
  const world = await seedFollowedBar();
  const { owner, business } = world;
  const laterDate = getServiceDate(Date.now() + 48 * HOUR_MS, TIMEZONE);
  await seed.addSpecial(business, { kind: 'one_time', days: [], date: laterDate, start: '17:00', end: '19:00' });
  const { pushToken } = await startMemberApp(world);
  await screen.findByText('Nothing on here yet — try another time or filter');

  await callAsUser(owner, 'goLive', { businessId: business.id, requestId: 'first', message: '', durationMinutes: 60 });

  expect(await screen.findByRole('button', { name: 'The Copper Pelican, live' }, { timeout: 10000 })).toBeOnTheScreen();
  await waitForNotifications(pushToken, 1);
});

test('acceptance 3: going live again while live extends liveUntil and sends no second notification', async () => {
  const { business, pushToken } = await startFirstBroadcast();
  const { liveUntilMs } = await readDocument(`businesses/${business.id}`);

  await goLiveThroughSheet('Manage your broadcast', 'Extend');

  await waitForDelivery(business, 2);
  expect((await readDocument(`businesses/${business.id}`)).liveUntilMs).toBe(liveUntilMs + HOUR_MS);
  expect(await findDocuments('devOutbox', { token: pushToken })).toHaveLength(1);
});

test('acceptance 3: going live again after ending sends no second notification', async () => {
  const { business, pushToken } = await startFirstBroadcast();
  await press('Manage your broadcast');
  await press('End');

  await goLiveThroughSheet('Go Live', 'Go');

  await waitForDelivery(business, 2);
  expect((await readDocument(`businesses/${business.id}`)).liveUntilMs).toBeGreaterThan(Date.now());
  expect(await findDocuments('alertPages', { businessId: business.id })).toHaveLength(1);
  expect(await findDocuments('devOutbox', { token: pushToken })).toHaveLength(1);
});
