import fc from 'fast-check';
import { addDays, getWallClockTime } from '../../functions/shared/cityTime';
import { DAY_MS, HOUR_MS } from '../../functions/shared/durations';
import { inferEndDate, moveScheduleStart, toSchedule } from '../../utils/schedules';
import {
  getMaxWeekCount,
  listEndingSeries,
  listFollowingItems,
  listSeriesRows,
  planSeriesExtension,
  planSeriesSave,
} from '../../utils/weeklySeries';
import { TIMEZONE, parseCityTime } from '../support/time';

const NOW_MS = parseCityTime('2027-03-01 12:00');

function buildSchedule(startText, endText) {
  const [startDate, startTime] = startText.split(' ');
  const [endDate, endTime] = endText.split(' ');
  return { startDate, startTime, endDate, endTime };
}

function buildItem(startText, fields) {
  const startMs = parseCityTime(startText);
  const date = startText.split(' ')[0];
  return { id: startText, seriesId: 'series', hidden: false, date, startMs, endMs: startMs + 2 * HOUR_MS, ...fields };
}

function planSave(draft, context) {
  return planSeriesSave(
    { details: { title: 'Trivia' }, weekCount: 1, shouldUpdateFollowing: false, ...draft },
    { item: null, followingItems: [], currentItems: [], draftId: 'draft', timezone: TIMEZONE, ...context },
  );
}

describe('a new series', () => {
  const schedule = buildSchedule('2027-03-09 19:00', '2027-03-09 21:00');

  test('Tuesday 19:00 is 01:00 UTC for 2027-03-09 and 00:00 UTC for 2027-03-16', () => {
    const { creates } = planSave({ schedule, weekCount: 2 });

    expect(creates.map(({ startMs }) => new Date(startMs).toISOString())).toEqual([
      '2027-03-10T01:00:00.000Z',
      '2027-03-17T00:00:00.000Z',
    ]);
  });

  test('a single event has no seriesId', () => {
    expect(planSave({ schedule }).creates).toMatchObject([{ id: 'draft', seriesId: null }]);
  });

  test('a retry with fewer weeks deletes the extra ones and no other item', () => {
    const currentItems = [...planSave({ schedule, weekCount: 3 }).creates, buildItem('2027-03-10 19:00')];

    expect(planSave({ schedule, weekCount: 2 }, { currentItems }).deleteIds).toEqual(['draft-2']);
  });

  test('a week whose hour is skipped by DST keeps its duration', () => {
    const [, event] = planSave({
      schedule: buildSchedule('2027-03-07 02:00', '2027-03-07 03:00'),
      weekCount: 2,
    }).creates;

    expect(event.endMs - event.startMs).toBe(HOUR_MS);
  });

  test('every week keeps its wall-clock start and a duration that the rules accept', () => {
    const dayOffset = fc.integer({ min: 0, max: 364 });
    const quarterHour = fc.integer({ min: 0, max: 95 });
    const property = fc.property(dayOffset, quarterHour, quarterHour, (dayCount, startIndex, durationIndex) => {
      const startMs = Date.parse(addDays('2027-01-01', dayCount)) + (startIndex * HOUR_MS) / 4;
      const weekly = toSchedule({ startMs, endMs: startMs + ((durationIndex + 1) * HOUR_MS) / 4 }, 'UTC');

      for (const event of planSave({ schedule: weekly, weekCount: 26 }).creates) {
        expect(event.endMs - event.startMs).toBeGreaterThan(0);
        expect(event.endMs - event.startMs).toBeLessThanOrEqual(DAY_MS);
        // 02:00 to 02:59 does not exist on the day that DST starts.
        if (!weekly.startTime.startsWith('02'))
          expect(getWallClockTime(event.startMs, TIMEZONE)).toBe(weekly.startTime);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('editing a series', () => {
  const items = ['2027-03-02 19:00', '2027-03-09 19:00', '2027-03-16 20:00'].map((startText) => buildItem(startText));
  const context = { item: items[1], followingItems: [items[2]] };
  const movedSchedule = buildSchedule('2027-03-10 18:00', '2027-03-10 21:00');

  test('the following items are the later ones of the same series', () => {
    const otherItem = buildItem('2027-03-20 19:00', { seriesId: 'other' });

    expect(listFollowingItems([...items, otherItem], items[1])).toEqual([items[2]]);
  });

  test('an item outside a series has no following items', () => {
    const singleItems = items.map((item) => ({ ...item, seriesId: null }));

    expect(listFollowingItems(singleItems, singleItems[0])).toEqual([]);
  });

  test('editing one week updates only that one', () => {
    expect(planSave({ schedule: movedSchedule }, context).updates).toMatchObject([{ id: items[1].id }]);
  });

  test('following weeks move to the new weekday and time across DST', () => {
    const { updates } = planSave({ schedule: movedSchedule, shouldUpdateFollowing: true }, context);

    expect(updates[1]).toMatchObject({
      startMs: parseCityTime('2027-03-17 18:00'),
      endMs: parseCityTime('2027-03-17 21:00'),
    });
  });

  test('following weeks keep their own times when only details change', () => {
    const { updates } = planSave({ schedule: toSchedule(items[1], TIMEZONE), shouldUpdateFollowing: true }, context);

    expect(updates[1]).toEqual({ id: items[2].id, title: 'Trivia' });
  });

  test('the quota limits the number of weeks', () => {
    expect(getMaxWeekCount('events', Array(997), null)).toBe(3);
  });
});

describe('extending a series', () => {
  const findEnding = (collectionName, items) => listEndingSeries(collectionName, items, NOW_MS, TIMEZONE);

  test('is offered when the last event is within 14 days', () => {
    const items = [buildItem('2027-03-02 19:00'), buildItem('2027-03-09 19:00')];

    expect(findEnding('events', items)).toEqual([{ lastItem: items[1], repeatCount: 12 }]);
  });

  test.each([
    ['a series with weeks to go', [buildItem('2027-03-09 19:00'), buildItem('2027-03-16 19:00')]],
    ['a single event', [buildItem('2027-03-02 19:00', { seriesId: null })]],
    ['a hidden event', [buildItem('2027-03-02 19:00', { hidden: true })]],
  ])('is not offered for %s', (description, items) => {
    expect(findEnding('events', items)).toEqual([]);
  });

  test('keeps popups within 30 days', () => {
    expect(findEnding('popups', [buildItem('2027-03-05 11:00')])).toMatchObject([{ repeatCount: 3 }]);
  });

  test('copies the last event at its wall-clock time, without its cancellation', () => {
    const lastItem = buildItem('2027-03-09 19:00', { title: 'Trivia', status: 'cancelled' });

    const { creates } = planSeriesExtension('events', { lastItem, repeatCount: 1 }, TIMEZONE);

    expect(creates).toEqual([
      {
        id: expect.any(String),
        title: 'Trivia',
        seriesId: 'series',
        startMs: parseCityTime('2027-03-16 19:00'),
        endMs: parseCityTime('2027-03-16 21:00'),
      },
    ]);
  });

  function listExtensionIds(createdAtMs) {
    const lastItem = buildItem('2027-03-09 19:00', { createdAtMs });
    return planSeriesExtension('events', { lastItem, repeatCount: 2 }, TIMEZONE).creates.map(({ id }) => id);
  }

  test('gives two co-owners the same IDs', () => {
    expect(listExtensionIds(NOW_MS)).toEqual(listExtensionIds(NOW_MS));
  });

  test('does not overwrite an earlier extension that moved back to the same last date', () => {
    expect(new Set([...listExtensionIds(NOW_MS), ...listExtensionIds(NOW_MS + HOUR_MS)]).size).toBe(4);
  });
});

describe('an owner’s list', () => {
  const items = [buildItem('2027-03-02 19:00'), buildItem('2027-03-09 19:00')];
  const listRowTypes = (expandedSeriesIds) => listSeriesRows(items, expandedSeriesIds).map(({ type }) => type);

  test('shows a series once', () => {
    expect(listRowTypes([])).toEqual(['item', 'toggle']);
  });

  test('shows a week that a moderator hid without expanding', () => {
    const hiddenItem = buildItem('2027-03-16 19:00', { hidden: true, hiddenBy: 'moderator' });

    expect(listSeriesRows([...items, hiddenItem], []).at(-1).item).toBe(hiddenItem);
  });

  test('shows every week of an expanded series', () => {
    expect(listRowTypes(['series'])).toEqual(['item', 'toggle', 'item']);
  });
});

describe('entering times', () => {
  test.each([
    ['21:00', '01:00', '2027-03-03'],
    ['21:00', '23:00', '2027-03-02'],
    ['21:00', '20:00', '2027-03-02'],
    ['01:00', '03:00', '2027-03-02'],
  ])('%s to %s on March 2 ends on %s', (startTime, endTime, expectedDate) => {
    expect(inferEndDate({ startDate: '2027-03-02', startTime, endTime })).toBe(expectedDate);
  });

  test('a new start moves the end by as much', () => {
    const schedule = buildSchedule('2027-03-02 19:00', '2027-03-02 21:00');

    expect(moveScheduleStart(schedule, { startTime: '23:00' })).toEqual(
      buildSchedule('2027-03-02 23:00', '2027-03-03 01:00'),
    );
  });

  test('a new start leaves an invalid end as it is', () => {
    const schedule = buildSchedule('2027-03-02 21:00', '2027-03-02 20:00');

    expect(moveScheduleStart(schedule, { startTime: '18:00' })).toEqual({ startTime: '18:00' });
  });
});
