import { act, fireEvent, screen } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { waitForPendingWrites } from 'firebase/firestore';
import { DAY_MS } from '../../functions/shared/durations';
import { press, waitForPersistedText } from '../support/interactions';
import { SCHEDULE_ROUTE, seedMember } from '../support/member';
import { auth, firestore, seed } from '../support/renderApp';
import { getTimeAhead } from '../support/time';

const OFFLINE_START = { isOnline: false, route: SCHEDULE_ROUTE };

let member;

beforeEach(async () => {
  member = await seedMember();
});

describe('with 2 saved events persisted', () => {
  let app;

  beforeEach(async () => {
    await member.addSavedEvent({ title: 'Brass band', startMs: getTimeAhead(5, '18:30') });
    await member.addSavedEvent({ title: 'Karaoke', startMs: getTimeAhead(5, '21:00') });
    app = await member.renderAsMember();
    await waitForPersistedText('Karaoke', member.user);
  });

  async function expectBothEvents() {
    expect(await screen.findByRole('button', { name: /^Brass band.*6:30 PM to 8:30 PM/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Karaoke.*9 PM to 11 PM/ })).toBeOnTheScreen();
  }

  test('a cold start offline is still signed in, and shows both at their start times', async () => {
    await app.restart(OFFLINE_START);

    await expectBothEvents();
    expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
  });

  test('a restart offline after a launch that could not refetch shows both', async () => {
    const unreachableApp = await app.restart(OFFLINE_START);
    act(() => unreachableApp.dependencies.network.setOnline(true));
    await expectBothEvents();

    await unreachableApp.restart(OFFLINE_START);

    await expectBothEvents();
  });

  test('a restart offline after 3 days shows both', async () => {
    await app.restart({ ...OFFLINE_START, nowMs: app.dependencies.clock.getNowMs() + 3 * DAY_MS });

    await expectBothEvents();
    expect(screen.getByText('Updated 3 days ago')).toBeOnTheScreen();
  });

  test('a swipe offline removes neither, and says why', async () => {
    await app.setOnline(false);
    await press('Schedule', 'tab');

    fireEvent(await screen.findByText('Karaoke'), 'swipeableOpen');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    await expectBothEvents();
  });

  test('another account on the device sees neither', async () => {
    const otherUser = await seed.addUser(member.city);

    await signInWithCustomToken(app.dependencies.firebase.auth, await auth.createCustomToken(otherUser.id));
    await press('Schedule', 'tab');

    expect(await screen.findByText('Save events to build your night.')).toBeOnTheScreen();
  });
});

test('a Save just before the signal drops leaves one row after reconnecting', async () => {
  const event = await member.addEvent();
  const app = await member.renderAsMember(['Event', { eventId: event.id }]);
  await screen.findByRole('button', { name: 'Save' });
  await app.setConnected(false);
  await press('Save');
  await screen.findByRole('button', { name: 'Saved', busy: false });

  await app.setConnected(true);
  await waitForPendingWrites(app.dependencies.firebase.firestore);
  await press('Back');
  await press('Schedule', 'tab');

  expect(await screen.findAllByText('Gulf Coast trivia')).toHaveLength(1);
  await member.waitForDocuments('savedEvents', [{ eventId: event.id }]);
});

test('"Event removed" seen offline is not shown again after a restart', async () => {
  const event = await member.addSavedEvent();
  await firestore.doc(`events/${event.id}`).delete();
  const app = await member.renderAsMember();
  await waitForPersistedText('"status":"removed"', member.user);
  const offlineApp = await app.restart(OFFLINE_START);
  await screen.findByText('Event removed');

  await offlineApp.restart({ isOnline: true, route: SCHEDULE_ROUTE });

  await member.waitForDocuments('savedEvents', []);
  expect(screen.queryByText('Event removed')).not.toBeOnTheScreen();
});
