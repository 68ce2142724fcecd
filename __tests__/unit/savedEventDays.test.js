import { HOUR_MS } from '../../functions/shared/durations';
import {
  buildScheduleRows,
  findShareableDay,
  groupSavedEvents,
  listStripDays,
  summarizeSchedule,
} from '../../utils/savedEventDays';
import { getSavedEventStatus } from '../../utils/savedEventStatus';
import { buildSavedEvent } from '../support/savedEvents';
import { TIMEZONE, parseCityTime } from '../support/time';

const FRIDAY = '2027-01-15';
const NOW_MS = parseCityTime(`${FRIDAY} 18:35`);

function groupEvents(savedEvents, nowMs = NOW_MS) {
  return groupSavedEvents(savedEvents, nowMs, TIMEZONE);
}

function listRowNames(savedEvents, { selectedDate = FRIDAY, nowMs = NOW_MS } = {}) {
  const rows = buildScheduleRows(groupEvents(savedEvents, nowMs), selectedDate, nowMs, TIMEZONE);
  return rows.map((row) => row.title ?? row.savedEvent?.title ?? row.type);
}

describe('the rows', () => {
  test('are grouped by day, in start order', () => {
    const savedEvents = [
      buildSavedEvent('Boil', '2027-01-16 13:00'),
      buildSavedEvent('Trivia', '2027-01-15 21:00'),
      buildSavedEvent('Market', '2027-01-15 15:00'),
    ];

    expect(listRowNames(savedEvents)).toEqual(['Tonight', 'Market', 'Trivia', 'Saturday, Jan 16', 'Boil']);
  });

  test('start a new day at 04:00', () => {
    const savedEvents = [
      buildSavedEvent('Late set', '2027-01-16 03:59'),
      buildSavedEvent('Coffee', '2027-01-16 04:00'),
    ];

    expect(listRowNames(savedEvents)).toEqual(['Tonight', 'Late set', 'Saturday, Jan 16', 'Coffee']);
  });

  test('use the service day of the event’s own timezone', () => {
    const savedEvent = buildSavedEvent('West coast set', '2027-01-16 05:00', { timezone: 'America/Los_Angeles' });

    expect(listRowNames([savedEvent])).toEqual(['Tonight', 'West coast set']);
  });

  test('are headed "Today" until the evening', () => {
    const savedEvent = buildSavedEvent('Brunch', '2027-01-15 11:00');

    expect(listRowNames([savedEvent], { nowMs: parseCityTime(`${FRIDAY} 09:00`) })).toEqual(['Today', 'Brunch']);
  });

  test('list past days last, the most recent first', () => {
    const savedEvents = [buildSavedEvent('Older', '2027-01-10 20:00'), buildSavedEvent('Newer', '2027-01-14 20:00')];

    expect(listRowNames(savedEvents).slice(2)).toEqual([
      'pastDivider',
      'Thursday, Jan 14',
      'Newer',
      'Sunday, Jan 10',
      'Older',
    ]);
  });

  test('list an event that is still running from yesterday under today', () => {
    const savedEvent = buildSavedEvent('Marathon', '2027-01-14 22:00', { endMs: NOW_MS + HOUR_MS });

    expect(listRowNames([savedEvent])).toEqual(['Tonight', 'Marathon']);
  });

  test('start at the selected day, even when it has no event', () => {
    const savedEvents = [buildSavedEvent('Trivia', '2027-01-15 21:00'), buildSavedEvent('Game', '2027-01-17 12:00')];

    expect(listRowNames(savedEvents, { selectedDate: '2027-01-16' })).toEqual([
      'Saturday, Jan 16',
      'emptyDay',
      'Sunday, Jan 17',
      'Game',
    ]);
  });

  test('omit a removed event', () => {
    const savedEvent = buildSavedEvent('Trivia', '2027-01-15 21:00', { status: 'removed' });

    expect(listRowNames([savedEvent])).toEqual(['Tonight', 'emptyDay']);
  });
});

test('the strip has the next 7 days, and each later day with an event', () => {
  const days = listStripDays(groupEvents([buildSavedEvent('Parade', '2027-02-09 10:00')]));

  expect(days.map(({ date, eventCount }) => `${date.slice(5)}: ${eventCount}`)).toEqual([
    '01-15: 0',
    '01-16: 0',
    '01-17: 0',
    '01-18: 0',
    '01-19: 0',
    '01-20: 0',
    '01-21: 0',
    '02-09: 1',
  ]);
});

test('the shared day is the first with an event still to attend', () => {
  const boil = buildSavedEvent('Boil', '2027-01-16 13:00');
  const schedule = groupEvents([
    buildSavedEvent('Ended', '2027-01-15 12:00'),
    buildSavedEvent('Cancelled', '2027-01-15 21:00', { status: 'cancelled' }),
    buildSavedEvent('Hidden', '2027-01-16 12:00', { status: 'unavailable' }),
    boil,
  ]);

  expect(findShareableDay(schedule, FRIDAY, NOW_MS)).toEqual({ date: '2027-01-16', savedEvents: [boil] });
});

test.each([
  [['2027-01-15 21:00', '2027-01-17 12:00'], '2 saved this weekend'],
  [['2027-01-15 21:00', '2027-01-18 12:00'], '2 saved events'],
  [['2027-01-14 21:00'], 'Nothing coming up'],
])('the summary of events at %j is "%s"', (startTimes, expectedSummary) => {
  const savedEvents = startTimes.map((startTime) => buildSavedEvent(startTime, startTime));

  expect(summarizeSchedule(groupEvents(savedEvents))).toBe(expectedSummary);
});

test.each([
  ['15:00', 'scheduled', { label: 'Ended', isInactive: true }],
  ['18:00', 'scheduled', { label: 'On now' }],
  ['21:00', 'scheduled', { label: 'Reminder at 8:30 PM' }],
  ['21:00', 'cancelled', { label: 'Cancelled', isInactive: true }],
  ['21:00', 'closed', { label: 'Closed that day', isInactive: true }],
  ['21:00', 'unavailable', { label: 'No longer available', isInactive: true }],
])('at 18:35, the status of an event at %s that is %s is %j', (time, status, expectedStatus) => {
  const savedEvent = buildSavedEvent('Trivia', `${FRIDAY} ${time}`, { status });

  expect(getSavedEventStatus(savedEvent, 30, NOW_MS)).toMatchObject(expectedStatus);
});
