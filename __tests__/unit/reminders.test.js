import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { addDays } from '../../functions/shared/cityTime';
import { applyReminderPlan } from '../../services/reminderService';
import { MAX_SCHEDULED_REMINDER_COUNT, listLeadMinuteOptions, planReminders } from '../../utils/reminders';
import { buildSavedEvent } from '../support/savedEvents';
import { parseCityTime } from '../support/time';

const NOW_MS = parseCityTime('2027-01-15 18:35');
const trivia = buildSavedEvent('Trivia', '2027-01-15 21:00');

let notifications;

beforeEach(() => {
  notifications = createFakeNotifications();
});

/** Gives each of `savedEvents` a 30-minute reminder, and resolves to what the system then holds. */
async function syncReminders(savedEvents, nowMs = NOW_MS) {
  const leadMinutesById = Object.fromEntries(savedEvents.map(({ id }) => [id, 30]));
  await applyReminderPlan(notifications, planReminders(savedEvents, leadMinutesById, nowMs));
  return [...notifications.scheduled.values()];
}

test('a reminder names the event and opens it', async () => {
  expect(await syncReminders([trivia])).toMatchObject([
    {
      title: 'Reminder: Trivia',
      body: 'The Copper Pelican · Planned for 9 – 11 PM · Tap for the latest',
      data: { eventId: trivia.eventId },
      atMs: parseCityTime('2027-01-15 20:30'),
    },
  ]);
});

test('a saved event has no reminder until one is set', () => {
  expect(planReminders([trivia], {}, NOW_MS).pending).toEqual([]);
});

test('a new title replaces the reminder', async () => {
  await syncReminders([trivia]);

  expect(await syncReminders([{ ...trivia, title: 'Quiz' }])).toMatchObject([{ title: 'Reminder: Quiz' }]);
});

test.each(['cancelled', 'closed', 'unavailable', 'removed'])(
  'the reminder of a %s event is cancelled',
  async (status) => {
    await syncReminders([trivia]);

    expect(await syncReminders([{ ...trivia, status }])).toEqual([]);
  },
);

test('a move to a start too near for the reminder cancels it', async () => {
  await syncReminders([trivia]);

  expect(await syncReminders([buildSavedEvent('Trivia', '2027-01-15 18:45')])).toEqual([]);
});

test('a reminder that the system is late to deliver is kept', async () => {
  await syncReminders([trivia]);

  expect(await syncReminders([trivia], parseCityTime('2027-01-15 20:31'))).toHaveLength(1);
});

describe('with more reminders than iOS keeps', () => {
  const dailyEvents = Array.from({ length: 70 }, (_, index) =>
    buildSavedEvent(`Day ${index}`, `${addDays('2027-01-15', index)} 21:00`),
  );

  test('the soonest are scheduled', async () => {
    const reminders = await syncReminders(dailyEvents.toReversed());

    expect(reminders.map(({ data }) => data.eventId)).toEqual(
      dailyEvents.slice(0, MAX_SCHEDULED_REMINDER_COUNT).map(({ eventId }) => eventId),
    );
  });

  test('a later one is scheduled once an earlier one has passed', async () => {
    await syncReminders(dailyEvents);

    const reminders = await syncReminders(dailyEvents, parseCityTime('2027-01-16 12:00'));

    expect(reminders.at(-1).data.eventId).toBe(`Day ${MAX_SCHEDULED_REMINDER_COUNT}`);
  });
});

test('only lead times that are still ahead are offered', () => {
  expect(listLeadMinuteOptions(trivia, parseCityTime('2027-01-15 20:00'))).toEqual([15, 30]);
});
