import { hoursFormSchema, profileFormSchema } from '../../functions/shared/schemas/business';
import { canAddFutureClosedDate, listUpcomingClosedDates } from '../../utils/closedDates';
import { appendPeriod, getDayMode, setDayPeriods, toFormDays, toHours } from '../../utils/hoursForm';
import { hasLocationChange, toProfileForm } from '../../utils/profileForm';
import { TIMEZONE, parseCityTime } from '../support/time';

const BAR = {
  name: 'The Copper Pelican',
  category: 'bar',
  tags: ['patio'],
  phone: null,
  website: null,
  address: '600 Royal St',
  neighborhood: 'French Quarter',
  lat: 29.9574,
  lng: -90.0665,
};
const TRUCK = { ...BAR, category: 'food_truck', address: null };

describe('profile form', () => {
  const parseProfile = (changes, business = BAR) =>
    profileFormSchema.safeParse({ ...toProfileForm(business), ...changes });

  test('stores a blank phone and website as null', () => {
    expect(parseProfile({ phone: '  ' }).data).toMatchObject({ phone: null, website: null });
  });

  test('adds typed tags without repeats', () => {
    expect(parseProfile({ newTags: ' crawfish,, Patio ,live jazz' }).data.tags).toEqual([
      'patio',
      'crawfish',
      'live jazz',
    ]);
  });

  test('counts an emoji as one character', () => {
    expect(parseProfile({ name: '🦞'.repeat(60) }).success).toBe(true);
  });

  test.each([
    ['name', { name: ' ' }, 'Enter your business’s name'],
    ['name', { name: 'a'.repeat(61) }, 'Keep it to 60 characters or fewer'],
    ['phone', { phone: '555-0142' }, 'Enter a phone number with its area code'],
    ['website', { website: 'http://example.com' }, 'Enter a link that starts with https://'],
    ['newTags', { newTags: 'a'.repeat(25) }, 'Keep each tag to 24 characters or fewer'],
    ['newTags', { newTags: 'a,b,c,d,e,f,g,h,i,j' }, 'Keep it to 10 tags'],
    ['location', { location: null }, 'Choose your address'],
  ])('reports an error on %s for %j', (field, changes, message) => {
    expect(parseProfile(changes).error.issues).toMatchObject([{ path: [field], message }]);
  });

  test.each([
    ['another fixed category', BAR, { category: 'venue' }, false],
    ['another mobile category', TRUCK, { category: 'popup' }, false],
    ['a new name on a listing without an address', { ...BAR, address: null }, { name: 'Blue Heron' }, false],
    ['a mobile category for a bar', BAR, { category: 'popup' }, true],
    ['a moved pin', BAR, { location: { lat: 29.96, lng: BAR.lng, label: BAR.address } }, true],
    ['a truck’s home base', TRUCK, { location: { lat: 29.96, lng: -90.05, label: '1 Port St' } }, true],
  ])('classifies %s for the choice between a direct write and the callable', (_, business, changes, expected) => {
    expect(hasLocationChange(business, parseProfile(changes, business).data)).toBe(expected);
  });
});

describe('hours form', () => {
  const toPeriods = (text) => text.split(' ').map((range) => ({ open: range.slice(0, 5), close: range.slice(6) }));
  const parseFriday = (text) =>
    hoursFormSchema.safeParse({ days: setDayPeriods(toFormDays([]), [5], toPeriods(text)) });

  test.each(['16:00-02:00', '00:00-00:00', '11:00-14:00 14:00-22:00', '07:00-10:00 11:00-14:00 17:00-01:00'])(
    'accepts %s',
    (text) => {
      expect(toHours(parseFriday(text).data.days)).toEqual(toPeriods(text).map((period) => ({ day: 5, ...period })));
    },
  );

  test.each(['11:00-15:00 14:00-22:00', '20:00-02:00 22:00-23:00', '00:00-00:00 11:00-14:00'])(
    'reports the overlap in %s on its day',
    (text) => {
      expect(parseFriday(text).error.issues).toMatchObject([
        { path: ['days', 5, 'periods'], message: 'These hours overlap' },
      ]);
    },
  );

  test('sorts a day’s periods', () => {
    expect(parseFriday('17:00-22:00 11:00-14:00').data.days[5].periods).toEqual(toPeriods('11:00-14:00 17:00-22:00'));
  });

  test('wraps a suggested period past midnight', () => {
    expect(appendPeriod(toPeriods('11:00-21:30'))).toEqual(toPeriods('11:00-21:30 22:30-01:30'));
  });

  test('keeps equal times other than midnight editable', () => {
    expect(getDayMode(toPeriods('09:00-09:00'))).toBe('custom');
  });
});

describe('closed dates', () => {
  test('a closure is still upcoming at 1 AM after its date', () => {
    const business = { timezone: TIMEZONE, closedDates: ['2027-02-09', '2027-01-14', '2027-01-15'] };

    expect(listUpcomingClosedDates(business, parseCityTime('2027-01-16 01:00'))).toEqual(['2027-01-15', '2027-02-09']);
  });

  test.each([
    [28, true],
    [29, false],
  ])('with %i future dates, another can be added: %s', (count, expected) => {
    const closedDates = Array.from({ length: count }, (_, index) => `2027-03-${String(index + 1).padStart(2, '0')}`);

    expect(canAddFutureClosedDate({ timezone: TIMEZONE, closedDates }, parseCityTime('2027-01-15 12:00'))).toBe(
      expected,
    );
  });
});
