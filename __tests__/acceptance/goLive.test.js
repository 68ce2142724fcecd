import { screen, waitFor } from '@testing-library/react-native';
import { addOwnedBusiness } from '../../dev/fixtures/ownedBusiness';
import { HOUR_MS } from '../../functions/shared/durations';
import { fillField, pickDateTime, press } from '../support/interactions';
import { callAsUser } from '../support/otherClient';
import { findDocuments, readDocument, renderApp, seed, waitForDocument } from '../support/renderApp';
import { getDateAhead, getTimeAhead } from '../support/time';

async function seedFollowedBar() {
  const { city, owner, business } = await addOwnedBusiness(seed);
  const member = await seed.addUser(city);
  await seed.addFollow(member, business);
  return { city, owner, member, business };
}

/** Starts the member's app with notifications permitted, and resolves once its token is registered. */
async function startMemberApp({ city, member }, options) {
  const app = await renderApp({ city, user: member, notifications: { permission: 'granted' }, ...options });
  await waitForDocument(`users/${member.id}`, { pushToken: app.pushToken });
  return app;
}

/** The app's clock is at 4 PM, because the editor refuses a special that has ended. */
async function postSpecialForToday({ city, owner, business }) {
  const route = ['SpecialEditor', { businessId: business.id }];
  await renderApp({ city, user: owner, route, nowMs: getTimeAhead(0, '16:00') });
  await fillField('Deal', '$1 oysters');
  await press('One time', 'radio');
  await pickDateTime('Start time', '17:00');
  await pickDateTime('End time', '19:00');
  await press('Post special');
  await screen.findByText('Special posted');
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

/** Counts only `member`, since a nearby member from a concurrent test can be alerted too. */
async function countAlertRecords(business, member) {
  const pages = await findDocuments('alertPages', { businessId: business.id });
  return pages.filter(({ userIds }) => userIds.includes(member.id)).length;
}

/** Resolves when the owner is live for an hour and the follower's one notification is in the outbox. */
async function startFirstBroadcast() {
  const fixture = await seedFollowedBar();
  const { pushToken } = await startMemberApp(fixture);
  await renderApp({ city: fixture.city, user: fixture.owner });
  await goLiveThroughSheet('Go Live', 'Go');
  await waitForNotifications(pushToken, 1);
  return { ...fixture, pushToken };
}

test('acceptance 2: the owner posts a special and goes live, and the follower gets one notification and a live pin', async () => {
  const fixture = await seedFollowedBar();
  const { city, owner, member, business } = fixture;
  const { pushToken } = await startMemberApp(fixture);
  await postSpecialForToday(fixture);
  await renderApp({ city, user: owner });

  await goLiveThroughSheet('Go Live', 'Go');

  await waitForDelivery(business, 1);
  await waitForNotifications(pushToken, 1);
  await renderApp({ city, user: member });
  expect(await screen.findByRole('button', { name: 'The Copper Pelican, live' })).toBeOnTheScreen();
});

test('acceptance 2: outside the special’s hours, the pin lights up on the follower’s open map', async () => {
  const fixture = await seedFollowedBar();
  const { owner, business } = fixture;
  await seed.addSpecial(business, { kind: 'one_time', days: [], date: getDateAhead(2), start: '17:00', end: '19:00' });
  const { pushToken } = await startMemberApp(fixture);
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
  const { member, business, pushToken } = await startFirstBroadcast();
  await press('Manage your broadcast');
  await press('End');

  await goLiveThroughSheet('Go Live', 'Go');

  await waitForDelivery(business, 2);
  expect((await readDocument(`businesses/${business.id}`)).liveUntilMs).toBeGreaterThan(Date.now());
  expect(await countAlertRecords(business, member)).toBe(1);
  expect(await findDocuments('devOutbox', { token: pushToken })).toHaveLength(1);
});
