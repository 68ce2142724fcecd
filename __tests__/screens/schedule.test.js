import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { waitForPendingWrites } from 'firebase/firestore';
import { Share } from 'react-native';
import { formatDayTitle } from '../../utils/savedEventDays';
import { press, waitForRemoval } from '../support/interactions';
import { SCHEDULE_ROUTE, seedMember } from '../support/member';
import { firestore } from '../support/renderApp';
import { getDateAhead, getTimeAhead } from '../support/time';

let member;

beforeEach(async () => {
  member = await seedMember();
});

async function removeWithScreenReader(name) {
  fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
}

function moveEvent(event, time) {
  return firestore.doc(`events/${event.id}`).update({ start: new Date(getTimeAhead(1, time)) });
}

describe('Schedule', () => {
  test('shows the new time after an owner’s edit', async () => {
    const event = await member.addSavedEvent();
    await member.renderAsMember(SCHEDULE_ROUTE);
    await screen.findByRole('button', { name: /9 PM to 11 PM/ });

    await moveEvent(event, '22:00');

    expect(await screen.findByRole('button', { name: /10 PM to 11 PM/ })).toBeOnTheScreen();
  });

  test('shares the day picked in the strip', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await member.addSavedEvent();
    await member.addSavedEvent({ title: 'Crawfish boil', startMs: getTimeAhead(2, '13:00') });
    await member.renderAsMember(SCHEDULE_ROUTE);
    const dayTitle = formatDayTitle(getDateAhead(2));

    await press(`${dayTitle}, 1 event`);
    await press(`Share ${dayTitle}`);

    const [{ message }] = share.mock.lastCall;
    expect(message).toContain('Crawfish boil at The Copper Pelican');
    expect(message).not.toContain('Gulf Coast trivia');
  });

  test('removes a swiped event', async () => {
    await member.addSavedEvent();
    await member.renderAsMember(SCHEDULE_ROUTE);

    fireEvent(await screen.findByText('Gulf Coast trivia'), 'swipeableOpen');

    await waitForRemoval('Gulf Coast trivia');
    await member.waitForDocuments('savedEvents', []);
  });

  test('restores an event on Undo after the screen reader’s remove action', async () => {
    const event = await member.addSavedEvent();
    await member.renderAsMember(SCHEDULE_ROUTE);
    await removeWithScreenReader(/^Gulf Coast trivia/);
    await member.waitForDocuments('savedEvents', []);

    await press('Undo');

    expect(await screen.findByText('Gulf Coast trivia')).toBeOnTheScreen();
    await member.waitForDocuments('savedEvents', [{ eventId: event.id, startMs: event.startMs }]);
  });
});

describe('Save', () => {
  test('keeps the last of several quick taps', async () => {
    const event = await member.addEvent();
    const app = await member.renderAsMember(['Event', { eventId: event.id }]);
    await screen.findByRole('button', { name: 'Save' });
    await app.setConnected(false);

    await press('Save');
    await press('Saved');
    await press('Save');
    await screen.findByRole('button', { name: 'Saved' });
    await app.setConnected(true);

    await waitForPendingWrites(app.dependencies.firebase.firestore);
    await member.waitForDocuments('savedEvents', [{ eventId: event.id }]);
  });
});

describe('a reminder', () => {
  async function turnOnReminder(options) {
    const event = await member.addEvent();
    const app = await member.renderAsMember(['Event', { eventId: event.id }], options);
    await press('Remind me', 'switch');
    return { app, event };
  }

  function waitForReminderTimes(app, expectedTimes) {
    return waitFor(() =>
      expect([...app.dependencies.notifications.scheduled.values()].map(({ atMs }) => atMs)).toEqual(
        expectedTimes.map((time) => getTimeAhead(1, time)),
      ),
    );
  }

  test('saves the event, and shows in Schedule at the chosen lead time', async () => {
    const { app } = await turnOnReminder();

    await press('1 hr', 'radio');
    await press('Back');
    await press('Schedule', 'tab');

    expect(await screen.findByText('Reminder at 8 PM')).toBeOnTheScreen();
    await waitForReminderTimes(app, ['20:00']);
  });

  test('follows an owner’s edit', async () => {
    const { app, event } = await turnOnReminder();
    await waitForReminderTimes(app, ['20:30']);

    await moveEvent(event, '22:00');

    await waitForReminderTimes(app, ['21:30']);
  });

  test('is cancelled when the event is no longer saved', async () => {
    const { app } = await turnOnReminder();
    await waitForReminderTimes(app, ['20:30']);

    await press('Saved');

    await waitForReminderTimes(app, []);
  });

  test('is cancelled on sign-out', async () => {
    const { app } = await turnOnReminder();
    await waitForReminderTimes(app, ['20:30']);

    await signOut(app.dependencies.firebase.auth);

    await waitForReminderTimes(app, []);
  });

  test('says that notifications are off when permission is denied', async () => {
    await turnOnReminder({ notifications: { promptAnswer: 'denied' } });

    expect(await screen.findByText('Turn on notifications to get this reminder')).toBeOnTheScreen();
  });
});

test('Add to calendar passes the event’s times and address', async () => {
  const event = await member.addEvent();
  const app = await member.renderAsMember(['Event', { eventId: event.id }]);

  await press('Add to calendar');

  await screen.findByText('Added to your calendar');
  expect(app.dependencies.calendar.addedEvents).toMatchObject([
    { title: event.title, startMs: event.startMs, endMs: event.endMs, location: 'The Copper Pelican, 600 Royal St' },
  ]);
});
