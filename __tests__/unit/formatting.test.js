import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/shared/durations';
import {
  formatAge,
  formatClockRange,
  formatClockTime,
  formatCount,
  formatCover,
  formatDistance,
  formatDuration,
  formatRelativeDay,
  formatSpecialSchedule,
  formatTime,
  formatWeekdays,
  joinDetails,
} from '../../functions/shared/formatting';
import { TIMEZONE, parseCityTime } from '../support/time';

test.each([
  ['00:00', '12 AM'],
  ['12:00', '12 PM'],
  ['00:05', '12:05 AM'],
  ['18:30', '6:30 PM'],
])('formatClockTime(%s) is %s', (time, expected) => {
  expect(formatClockTime(time)).toBe(expected);
});

test.each([
  ['16:00', '19:00', '4 – 7 PM'],
  ['11:00', '14:00', '11 AM – 2 PM'],
  ['22:00', '02:00', '10 PM – 2 AM'],
  ['10:00', '02:00', '10 AM – 2 AM'],
])('formatClockRange(%s, %s) is %s', (start, end, expected) => {
  expect(formatClockRange(start, end)).toBe(expected);
});

test('formatTime uses the given timezone', () => {
  expect(formatTime(parseCityTime('2027-01-15 18:30'), 'America/Los_Angeles')).toBe('4:30 PM');
});

test.each([
  ['2027-01-15 10:00', '2027-01-15 16:59', 'Today'],
  ['2027-01-15 10:00', '2027-01-15 17:00', 'Tonight'],
  ['2027-01-15 10:00', '2027-01-16 01:00', 'Tonight'],
  ['2027-01-15 10:00', '2027-01-16 04:00', 'Tomorrow'],
  ['2027-01-15 10:00', '2027-01-17 01:00', 'Sun'],
  ['2027-01-15 10:00', '2027-01-21 20:00', 'Thu'],
  ['2027-01-15 10:00', '2027-01-22 20:00', 'Fri, Jan 22'],
  ['2027-01-15 10:00', '2027-01-14 20:00', 'Thu, Jan 14'],
  ['2027-01-16 01:00', '2027-01-16 02:00', 'Tonight'],
])('at %s, %s is %s', (now, instant, expected) => {
  expect(formatRelativeDay(parseCityTime(instant), parseCityTime(now), TIMEZONE)).toBe(expected);
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[6, 5], 'Fri, Sat'],
  [[0, 5, 6], 'Fri–Sun'],
  [[1, 3, 4, 5], 'Mon, Wed–Fri'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('formatWeekdays(%j) is %s', (days, expected) => {
  expect(formatWeekdays(days)).toBe(expected);
});

test.each([
  [{ kind: 'daily', days: [2], start: '16:00', end: '19:00' }, 'Tue · 4 – 7 PM'],
  [{ kind: 'one_time', date: '2027-01-15', start: '04:00', end: '04:00' }, 'Fri, Jan 15 · All day'],
])('formatSpecialSchedule(%j) is %s', (special, expected) => {
  expect(formatSpecialSchedule(special)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [60, '1 hr'],
  [90, '1 hr 30 min'],
])('formatDuration(%i) is %s', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [12 * MINUTE_MS, '12 min ago'],
  [DAY_MS - HOUR_MS, '23 hr ago'],
  [DAY_MS, '1 day ago'],
])('an age of %i ms is %s', (ageMs, expected) => {
  expect(formatAge(0, ageMs)).toBe(expected);
});

test.each([
  [0, '0.1 mi'],
  [800, '0.5 mi'],
  [16050, '10 mi'],
  [3100000, '1,926 mi'],
])('formatDistance(%i) is %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});

test.each([
  [null, null],
  [0, 'Free'],
  [10, '$10'],
  [7.5, '$7.50'],
])('formatCover(%s) is %s', (cover, expected) => {
  expect(formatCover(cover)).toBe(expected);
});

test('formatCount uses the singular only for one', () => {
  expect([0, 1, 1200].map((count) => formatCount(count, 'place'))).toEqual(['0 places', '1 place', '1,200 places']);
});

test('joinDetails skips absent parts', () => {
  expect(joinDetails('Bar', null, false, '0.2 mi')).toBe('Bar · 0.2 mi');
});
