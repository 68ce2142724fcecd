import fc from 'fast-check';
import { getOpenStatus, isClosedThroughout } from '../../functions/shared/openingHours';
import { getTimeWindow } from '../../functions/shared/timeWindows';
import { PROPERTY_OPTIONS, coversMinute, momentArbitrary, timeArbitrary } from '../support/minuteReference';
import { TIMEZONE, parseCityTime } from '../support/time';

const WEEK_MINUTE_COUNT = 7 * 24 * 60;

const hoursArbitrary = fc.array(fc.record({ day: fc.nat(6), open: timeArbitrary, close: timeArbitrary }), {
  minLength: 1,
  maxLength: 8,
});

/** `{ calendar, nowMs, business, isOpen }`, where `isOpen(minute)` is the reference. */
const caseArbitrary = fc
  .tuple(momentArbitrary, hoursArbitrary, fc.uniqueArray(fc.nat(3), { maxLength: 2 }))
  .map(([{ calendar, nowMs }, hours, closedDayOffsets]) => {
    const closedDays = calendar
      .listPeriods('04:00', '04:00')
      .filter(({ endMs }) => endMs > nowMs)
      .filter((_day, index) => closedDayOffsets.includes(index));
    const periods = hours.flatMap(({ day, open, close }) =>
      calendar.listPeriods(open, close).filter(({ weekday }) => weekday === day),
    );
    const isOpen = (minute) =>
      periods.some((period) => coversMinute(period, minute)) && !closedDays.some((day) => coversMinute(day, minute));
    return { calendar, nowMs, business: { hours, closedDates: closedDays.map(({ date }) => date) }, isOpen };
  });

function getStatusAt(business, now) {
  return getOpenStatus(business, parseCityTime(now), TIMEZONE);
}

test('the state and its next change within a week match the reference', () => {
  fc.assert(
    fc.property(caseArbitrary, ({ calendar, nowMs, business, isOpen }) => {
      const minutes = calendar.listMinutesFrom(nowMs).slice(0, WEEK_MINUTE_COUNT);
      const isOpenNow = isOpen(minutes[0]);
      const change = minutes.find((minute) => isOpen(minute) !== isOpenNow);
      const { state, changesAtMs } = getOpenStatus(business, nowMs, calendar.timezone);
      const isChangeInWeek = changesAtMs !== null && changesAtMs <= minutes.at(-1).instantMs;
      expect([state, isChangeInWeek ? changesAtMs : undefined]).toEqual([
        isOpenNow ? 'open' : 'closed',
        change?.instantMs,
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('isClosedThroughout holds when no minute of the window is open in the reference', () => {
  fc.assert(
    fc.property(caseArbitrary, fc.constantFrom('now', 'later_tonight', 'this_weekend'), (testCase, windowKey) => {
      const { calendar, nowMs, business, isOpen } = testCase;
      const timeWindow = getTimeWindow(windowKey, nowMs, calendar.timezone);
      const hasOpenMinute = calendar
        .listMinutesFrom(nowMs)
        .some((minute) => coversMinute(timeWindow, minute) && isOpen(minute));
      expect(isClosedThroughout(business, timeWindow, calendar.timezone)).toBe(!hasOpenMinute);
    }),
    PROPERTY_OPTIONS,
  );
});

test('00:00 to 00:00 every day never changes state', () => {
  const hours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '00:00', close: '00:00' }));
  expect(getStatusAt({ hours }, '2027-03-13 12:00')).toEqual({ state: 'open', changesAtMs: null });
});

test('adjacent periods merge', () => {
  const hours = [
    { day: 5, open: '17:00', close: '00:00' },
    { day: 6, open: '00:00', close: '03:00' },
  ];
  expect(getStatusAt({ hours }, '2027-01-15 18:00').changesAtMs).toBe(parseCityTime('2027-01-16 03:00'));
});

describe('without hours', () => {
  test('the state is unknown', () => {
    expect(getStatusAt({ hours: [] }, '2027-01-15 18:00')).toEqual({ state: 'unknown', changesAtMs: null });
  });

  test('a closed date is closed until 04:00', () => {
    expect(getStatusAt({ hours: [], closedDates: ['2027-01-15'] }, '2027-01-15 18:00')).toEqual({
      state: 'closed',
      changesAtMs: parseCityTime('2027-01-16 04:00'),
    });
  });

  test.each([
    [[], 'later_tonight', false],
    [['2027-01-15'], 'later_tonight', true],
    [['2027-01-15'], 'this_weekend', false],
  ])('closed dates %j rule out %s: %s', (closedDates, windowKey, expected) => {
    const timeWindow = getTimeWindow(windowKey, parseCityTime('2027-01-15 18:00'), TIMEZONE);
    expect(isClosedThroughout({ hours: [], closedDates }, timeWindow, TIMEZONE)).toBe(expected);
  });
});
