import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getCalendarDate,
  getServiceDate,
  getWallClockTime,
  resolvePeriod,
  toInstantMs,
} from '../../functions/shared/cityTime';
import { HOUR_MS } from '../../functions/shared/durations';
import { PROPERTY_OPTIONS, momentArbitrary, timeArbitrary } from '../support/minuteReference';
import { TIMEZONE, parseCityTime } from '../support/time';

test('the calendar date and wall-clock time match the reference', () => {
  fc.assert(
    fc.property(momentArbitrary, ({ calendar, nowMs }) => {
      const [{ date, time }] = calendar.listMinutesFrom(nowMs);
      expect([getCalendarDate(nowMs, calendar.timezone), getWallClockTime(nowMs, calendar.timezone)]).toEqual([
        date,
        time,
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('toInstantMs matches the reference', () => {
  fc.assert(
    fc.property(momentArbitrary, timeArbitrary, ({ calendar, nowMs }, time) => {
      const [{ date }] = calendar.listMinutesFrom(nowMs);
      expect(toInstantMs(date, time, calendar.timezone)).toBe(calendar.findInstantMs(date, time));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['a skipped time moves forward', '2027-03-14', '02:30', '2027-03-14T08:30Z'],
  ['a repeated time is its first instant', '2027-11-07', '01:30', '2027-11-07T06:30Z'],
])('%s', (_title, date, time, expected) => {
  expect(toInstantMs(date, time, TIMEZONE)).toBe(Date.parse(expected));
});

test.each([
  ['2027-01-16 03:59', '2027-01-15'],
  ['2027-01-16 04:00', '2027-01-16'],
  ['2027-01-01 00:30', '2026-12-31'],
])('%s is in the service day of %s', (text, expected) => {
  expect(getServiceDate(parseCityTime(text), TIMEZONE)).toBe(expected);
});

test.each([
  ['2027-01-15', 24],
  ['2027-03-13', 23],
  ['2027-11-06', 25],
])('equal start and end times on %s last %i hours', (date, expectedHours) => {
  const { startMs, endMs } = resolvePeriod(date, '12:00', '12:00', TIMEZONE);
  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween counts whole days across a DST change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});
