import fc from 'fast-check';
import { isOnClosedDate, isSoldOut, listSpecialOccurrences } from '../../functions/shared/occurrences';
import { getTimeWindow } from '../../functions/shared/timeWindows';
import { PROPERTY_OPTIONS, coversMinute, momentArbitrary, timeArbitrary } from '../support/minuteReference';
import { TIMEZONE, parseCityTime } from '../support/time';

const FRIDAY_NIGHT_SPECIAL = { kind: 'daily', days: [5], date: null, start: '22:00', end: '02:00' };

function listActiveOccurrences(special, now) {
  return listSpecialOccurrences(special, getTimeWindow('now', parseCityTime(now), TIMEZONE), TIMEZONE);
}

test('occurrences are the periods that cover a minute of the window in the reference', () => {
  const specialArbitrary = fc.record({
    kind: fc.constant('daily'),
    days: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
    start: timeArbitrary,
    end: timeArbitrary,
  });
  const windowKeyArbitrary = fc.constantFrom('now', 'later_tonight', 'this_weekend');
  fc.assert(
    fc.property(momentArbitrary, specialArbitrary, windowKeyArbitrary, ({ calendar, nowMs }, special, windowKey) => {
      const timeWindow = getTimeWindow(windowKey, nowMs, calendar.timezone);
      const windowMinutes = calendar.listMinutesFrom(nowMs).filter((minute) => coversMinute(timeWindow, minute));
      const expected = calendar
        .listPeriods(special.start, special.end)
        .filter((period) => special.days.includes(period.weekday))
        .filter((period) => windowMinutes.some((minute) => coversMinute(period, minute)))
        .map(({ startMs, endMs }) => ({ startMs, endMs }));
      expect(listSpecialOccurrences(special, timeWindow, calendar.timezone)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['Friday 01:00', '2027-01-15 01:00', 0],
  ['Friday 22:00', '2027-01-15 22:00', 1],
  ['Saturday 01:00', '2027-01-16 01:00', 1],
  ['Saturday 02:00', '2027-01-16 02:00', 0],
])('a Friday-only 22:00 to 02:00 special, at %s', (_title, now, expectedCount) => {
  expect(listActiveOccurrences(FRIDAY_NIGHT_SPECIAL, now)).toHaveLength(expectedCount);
});

test('a one-time special occurs on its date and not a week later', () => {
  const special = { ...FRIDAY_NIGHT_SPECIAL, kind: 'one_time', days: [], date: '2027-01-15' };
  const counts = ['2027-01-16 01:00', '2027-01-23 01:00'].map((now) => listActiveOccurrences(special, now).length);
  expect(counts).toEqual([1, 0]);
});

test('one window object gives each timezone its own occurrences', () => {
  const timeWindow = getTimeWindow('now', parseCityTime('2027-01-15 23:00'), TIMEZONE);
  const counts = [TIMEZONE, 'America/Los_Angeles'].map(
    (timezone) => listSpecialOccurrences(FRIDAY_NIGHT_SPECIAL, timeWindow, timezone).length,
  );
  expect(counts).toEqual([1, 0]);
});

describe('an occurrence that starts after midnight', () => {
  const occurrence = { startMs: parseCityTime('2027-01-16 01:00') };

  test('is sold out by the previous service date', () => {
    expect(isSoldOut({ soldOutDate: '2027-01-15' }, occurrence, TIMEZONE)).toBe(true);
  });

  test('is not closed by its calendar date', () => {
    expect(isOnClosedDate({ closedDates: ['2027-01-16'] }, occurrence, TIMEZONE)).toBe(false);
  });
});
