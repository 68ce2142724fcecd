import fc from 'fast-check';
import { getTimeWindow, isActive, isOverlapping } from '../../functions/shared/timeWindows';
import { PROPERTY_OPTIONS, momentArbitrary } from '../support/minuteReference';
import { TIMEZONE, parseCityTime } from '../support/time';

function isWeekendMinute({ weekday, time }) {
  return weekday === 6 || weekday === 0 || (weekday === 5 && time >= '17:00');
}

test('later_tonight ends at the first 04:00 after now in the reference', () => {
  fc.assert(
    fc.property(momentArbitrary, ({ calendar, nowMs }) => {
      const end = calendar.listMinutesFrom(nowMs).find(({ instantMs, time }) => instantMs > nowMs && time === '04:00');
      expect(getTimeWindow('later_tonight', nowMs, calendar.timezone)).toEqual({
        startMs: nowMs,
        endMs: end.instantMs,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('this_weekend is the next run of weekend minutes in the reference', () => {
  fc.assert(
    fc.property(momentArbitrary, ({ calendar, nowMs }) => {
      const startMs = calendar.listMinutesFrom(nowMs).find(isWeekendMinute).instantMs;
      const endMs = calendar.listMinutesFrom(startMs).find((minute) => !isWeekendMinute(minute)).instantMs;
      expect(getTimeWindow('this_weekend', nowMs, calendar.timezone)).toEqual({ startMs, endMs });
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['later_tonight', '2027-01-16 01:00', '2027-01-16 01:00', '2027-01-16 04:00'],
  ['later_tonight', '2027-01-16 04:00', '2027-01-16 04:00', '2027-01-17 04:00'],
  ['this_weekend', '2027-01-15 16:59', '2027-01-15 17:00', '2027-01-18 00:00'],
  ['this_weekend', '2027-01-17 23:59', '2027-01-17 23:59', '2027-01-18 00:00'],
  ['this_weekend', '2027-01-18 00:00', '2027-01-22 17:00', '2027-01-25 00:00'],
  ['2027-01-19', '2027-01-15 18:00', '2027-01-19 04:00', '2027-01-20 04:00'],
  ['2027-01-15', '2027-01-15 18:00', '2027-01-15 18:00', '2027-01-16 04:00'],
])('%s at %s runs from %s to %s', (windowKey, now, start, end) => {
  expect(getTimeWindow(windowKey, parseCityTime(now), TIMEZONE)).toEqual({
    startMs: parseCityTime(start),
    endMs: parseCityTime(end),
  });
});

test('now covers one millisecond', () => {
  expect(getTimeWindow('now', 1000, TIMEZONE)).toEqual({ startMs: 1000, endMs: 1001 });
});

test('an unknown windowKey throws an error that names it', () => {
  expect(() => getTimeWindow('tomorrow', 0, TIMEZONE)).toThrow('"tomorrow"');
});

test('adjacent intervals do not overlap', () => {
  expect(isOverlapping({ startMs: 0, endMs: 10 }, { startMs: 10, endMs: 20 })).toBe(false);
});

test('an empty interval overlaps nothing', () => {
  expect(isOverlapping({ startMs: 5, endMs: 5 }, { startMs: 0, endMs: 20 })).toBe(false);
});

test('an interval is active at its start and not at its end', () => {
  expect([0, 10].map((nowMs) => isActive({ startMs: 0, endMs: 10 }, nowMs))).toEqual([true, false]);
});
