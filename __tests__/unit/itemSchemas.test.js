import { createEventSchema, createPopupSchema, createSpecialSchema } from '../../functions/shared/schemas/items';
import { getEventFormValues } from '../../utils/eventForm';
import { getPopupFormValues } from '../../utils/popupForm';
import { getSpecialFormValues } from '../../utils/specialForm';
import { TIMEZONE, parseCityTime } from '../support/time';

const NOW_MS = parseCityTime('2027-01-15 18:00');
const CONTEXT = { nowMs: NOW_MS, timezone: TIMEZONE, maxWeekCount: 26 };
const LOCATION = { lat: 29.9574, lng: -90.063, label: 'Jackson Square' };

function getErrors({ error }) {
  return Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message]));
}

describe('a special', () => {
  const parseSpecial = (changes) =>
    createSpecialSchema(CONTEXT).safeParse({
      ...getSpecialFormValues(null, NOW_MS, TIMEZONE),
      deal: '$1 oysters',
      ...changes,
    });

  test.each([
    ['a 60-emoji title', { title: '🦪'.repeat(60) }],
    ['an end after midnight', { start: '22:00', end: '02:00' }],
    ['one date and no weekdays', { kind: 'one_time', days: [] }],
  ])('accepts %s', (description, changes) => {
    expect(getErrors(parseSpecial(changes))).toEqual({});
  });

  test.each([
    ['a blank deal', { deal: ' \n' }, { deal: 'Say what the deal is' }],
    ['a 201-character deal', { deal: 'x'.repeat(201) }, { deal: 'Keep it to 200 characters or fewer' }],
    ['a 61-emoji title', { title: '🦪'.repeat(61) }, { title: 'Keep it to 60 characters or fewer' }],
    ['no weekdays', { days: [] }, { days: 'Pick at least one day' }],
    ['one date that is over', { kind: 'one_time', end: '18:00' }, { end: 'That time has already passed' }],
  ])('rejects %s', (description, changes, expectedErrors) => {
    expect(getErrors(parseSpecial(changes))).toEqual(expectedErrors);
  });
});

describe('an event', () => {
  const parseEvent = (changes, context) =>
    createEventSchema({ ...CONTEXT, ...context }).safeParse({
      ...getEventFormValues(null, NOW_MS, TIMEZONE),
      title: 'Brass band',
      type: 'live_music',
      ...changes,
    });

  test('accepts exactly 24 hours', () => {
    expect(getErrors(parseEvent({ endDate: '2027-01-16', endTime: '19:00' }))).toEqual({});
  });

  test.each([
    ['an end before the start', { endTime: '18:30' }, { endTime: 'The end must be after the start' }],
    ['an end equal to the start', { endTime: '19:00' }, { endTime: 'The end must be after the start' }],
    [
      '24 hours and a minute',
      { endDate: '2027-01-16', endTime: '19:01' },
      { endTime: 'An event can last up to 24 hours' },
    ],
    ['an end in the past', { startTime: '15:00', endTime: '17:00' }, { endTime: 'That time has already passed' }],
    ['a negative cover', { cover: '-5' }, { cover: 'Enter a price, like 10 or 7.50' }],
    ['a cover with a thousands separator', { cover: '1,000' }, { cover: 'Enter a price, like 10 or 7.50' }],
    ['a cover above the limit', { cover: '1000.01' }, { cover: 'Enter $1000 or less' }],
    ['off-site without a location', { isOffsite: true }, { location: 'Choose where it happens' }],
  ])('rejects %s', (description, changes, expectedErrors) => {
    expect(getErrors(parseEvent(changes))).toEqual(expectedErrors);
  });

  test('reports an end before the start along with missing fields', () => {
    expect(Object.keys(getErrors(parseEvent({ title: '', type: null, endTime: '18:30' })))).toEqual([
      'title',
      'type',
      'endTime',
    ]);
  });

  test('rejects more weeks than the quota has room for', () => {
    expect(getErrors(parseEvent({ weekCount: 4 }, { maxWeekCount: 3 }))).toEqual({
      weekCount: 'You have room for only 3 weeks',
    });
  });

  test.each([
    ['', null],
    ['0', 0],
    [' $10 ', 10],
    ['7.50', 7.5],
    ['7,5', 7.5],
  ])('reads the cover "%s" as %s', (cover, expectedCover) => {
    expect(parseEvent({ cover }).data.cover).toBe(expectedCover);
  });
});

describe('a popup', () => {
  const DATE_ERROR = { date: 'Pick a date from today to 30 days ahead' };
  const SERIES_MESSAGE = 'The last stop would be more than 30 days away';
  const parsePopup = (changes, context) =>
    createPopupSchema({ ...CONTEXT, deviceLocation: null, ...context }).safeParse({
      ...getPopupFormValues(null, NOW_MS, TIMEZONE),
      location: LOCATION,
      ...changes,
    });

  test.each([
    ['today', {}],
    ['the 30th day', { date: '2027-02-14' }],
    ['a series that ends on the 30th day', { date: '2027-01-17', weekCount: 5 }],
  ])('accepts %s', (description, changes) => {
    expect(getErrors(parsePopup(changes))).toEqual({});
  });

  test.each([
    ['yesterday', { date: '2027-01-14' }, DATE_ERROR],
    ['the 31st day', { date: '2027-02-15' }, DATE_ERROR],
    ['no location', { location: null }, { location: 'Choose where you’ll be' }],
    ['equal times', { end: '18:00' }, { end: 'The end must be after the start' }],
    ['a series that ends on the 31st day', { date: '2027-01-18', weekCount: 5 }, { weekCount: SERIES_MESSAGE }],
  ])('rejects %s', (description, changes, expectedErrors) => {
    expect(getErrors(parsePopup(changes))).toEqual(expectedErrors);
  });

  test('takes the device’s location when none was chosen', () => {
    expect(parsePopup({ location: null }, { deviceLocation: LOCATION }).data.location).toEqual(LOCATION);
  });

  test('stays editable after midnight while it is in progress', () => {
    const context = { nowMs: parseCityTime('2027-01-16 01:00'), savedDate: '2027-01-15' };

    expect(getErrors(parsePopup({ start: '22:00', end: '03:00' }, context))).toEqual({});
  });

  test('cannot move the following weeks past the 30th day', () => {
    const changes = { date: '2027-01-18', shouldUpdateFollowing: true };

    expect(getErrors(parsePopup(changes, { followingDayCount: 28 }))).toEqual({ date: SERIES_MESSAGE });
  });
});
