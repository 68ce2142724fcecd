import { act, screen, waitFor, within } from '@testing-library/react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { addOwnedBusiness } from '../../dev/fixtures/ownedBusiness';
import { HOUR_MS } from '../../functions/shared/durations';
import { buildLiveNotification } from '../../functions/shared/liveNotification';
import { navigationRef } from '../../navigation/navigationRef';
import { fillField, press } from '../support/interactions';
import { firestore, readDocument, renderApp, seed } from '../support/renderApp';
import { getDateAhead, getTimeAhead } from '../support/time';

async function openSheet({ businessFields, stats, nowMs } = {}) {
  const { city, owner, business } = await addOwnedBusiness(seed, businessFields);
  if (stats) await seed.addDocument('businessStats', { id: business.id, ...stats });
  const app = await renderApp({ city, user: owner, nowMs });
  await press('Go Live');
  return { app, business };
}

async function startMemberApp({ userFields, ...options } = {}) {
  const city = await seed.addCity();
  const member = await seed.addUser(city, userFields);
  const business = await seed.addBusiness(city);
  await seed.addFollow(member, business);
  return { member, business, app: await renderApp({ city, user: member, ...options }) };
}

/** Presses Go with `message` after the connection is lost, and waits for the error. */
async function sendWithoutConnection(message) {
  const { app } = await openSheet();
  await fillField('Message', message);
  await app.setConnected(false);
  await press('Go');
  await screen.findByText(/Check your connection/);
}

describe('the Go Live sheet', () => {
  test('goes live with a recent message in three taps from the map', async () => {
    const { business } = await openSheet({ stats: { recentMessages: ['Band starts in 10'] } });

    await press('Band starts in 10');
    await press('Go');

    await screen.findByText(/^You’re live until/);
    expect((await readDocument(`businesses/${business.id}`)).liveMessage).toBe('Band starts in 10');
  });

  test('shows an inline error for a message over 140 characters', async () => {
    await openSheet();

    await fillField('Message', 'a'.repeat(141));
    await press('Go');

    expect(await screen.findByText('Keep it to 140 characters or fewer')).toBeOnTheScreen();
  });

  test('keeps the message when the connection is lost', async () => {
    await sendWithoutConnection('Patio is open');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Patio is open');
  });

  test('warns on closing that a request without an answer may still go through', async () => {
    await sendWithoutConnection('Patio is open');

    await press('Close');

    expect(await screen.findByText(/may still go through/)).toBeOnTheScreen();
  });

  test('says when alerts can next go out', async () => {
    await openSheet({ stats: { lastAlertAt: new Date(getTimeAhead(1, '12:00')) }, nowMs: getTimeAhead(1, '13:00') });

    expect(await screen.findByText(/^Alerts can go out again at 6 PM/)).toBeOnTheScreen();
  });

  test('explains the daily limit once it is reached', async () => {
    await openSheet({ stats: { goLiveDate: getDateAhead(1), goLiveCount: 3 }, nowMs: getTimeAhead(1, '18:00') });

    expect(await screen.findByText('That’s all for today')).toBeOnTheScreen();
  });

  test('offers a truck without an active popup to create one', async () => {
    await openSheet({ businessFields: { category: 'food_truck' } });

    await press('I’m here');

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('ImHere'));
  });

  test('tells a truck that is closed today to reopen, and offers no stop', async () => {
    const businessFields = { category: 'food_truck', closedDates: [getDateAhead(1)] };

    await openSheet({ businessFields, nowMs: getTimeAhead(1, '18:00') });

    expect(await screen.findByText('You’re closed today')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'I’m here' })).not.toBeOnTheScreen();
  });

  test('leads a truck that is closed today to the switch that reopens it', async () => {
    const businessFields = { category: 'food_truck', closedDates: [getDateAhead(1)] };
    await openSheet({ businessFields, nowMs: getTimeAhead(1, '18:00') });

    await press('Open your dashboard');

    expect(await screen.findByRole('switch', { name: 'Closed today' })).toBeChecked();
  });
});

describe('with the app open', () => {
  test('a followed business going live shows one banner, although its push arrives too', async () => {
    const { app, business } = await startMemberApp();
    await screen.findByText('Nothing on here yet — try another time or filter');

    await firestore.doc(`businesses/${business.id}`).update({ liveUntil: new Date(Date.now() + HOUR_MS) });
    await screen.findByText('The Copper Pelican is live');
    await press('Dismiss');
    act(() => app.dependencies.pushGateway.deliver(buildLiveNotification(business)));

    expect(screen.queryByText('The Copper Pelican is live')).not.toBeOnTheScreen();
  });

  test('the banner is in the window overlay, above any sheet', async () => {
    const { app, business } = await startMemberApp();

    act(() => app.dependencies.pushGateway.deliver(buildLiveNotification(business)));

    await screen.findByText('The Copper Pelican is live');
    const overlays = screen.UNSAFE_getAllByType(FullWindowOverlay);
    expect(overlays.flatMap((overlay) => within(overlay).queryAllByText('The Copper Pelican is live'))).toHaveLength(1);
  });

  test('pressing the banner opens the business', async () => {
    const { app, business } = await startMemberApp();
    act(() => app.dependencies.pushGateway.deliver(buildLiveNotification(business)));

    await press(/The Copper Pelican is live/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Business', params: { businessId: business.id } });
  });

  test('a notification tap that is delivered twice navigates once', async () => {
    const { app, business } = await startMemberApp();
    const tapNotification = () =>
      act(() => app.dependencies.pushGateway.open({ id: 'tap', ...buildLiveNotification(business) }));
    tapNotification();
    await press('Back');

    tapNotification();

    expect(navigationRef.getCurrentRoute().name).toBe('Map');
  });
});

describe('nearby alerts', () => {
  const readLocation = async (member) => (await readDocument(`users/${member.id}`)).lastLocation;

  test('opting in stores the position rounded to about 100 m', async () => {
    const { member } = await startMemberApp({ location: { position: { lat: 29.95771, lng: -90.06482 } } });
    await press('Profile', 'tab');

    await press('Nearby alerts', 'switch');

    await waitFor(async () => expect(await readLocation(member)).toMatchObject({ lat: 29.958, lng: -90.065 }));
  });

  test('opting out deletes the position', async () => {
    const { member } = await startMemberApp({ userFields: { notifyNearby: true } });
    await waitFor(async () => expect(await readLocation(member)).not.toBeNull());
    await press('Profile', 'tab');

    await press('Nearby alerts', 'switch');

    await waitFor(async () => expect(await readLocation(member)).toBeNull());
  });
});
