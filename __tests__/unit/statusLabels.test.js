import { getBusinessStatus, getOccurrenceStatus } from '../../utils/statusLabels';
import { buildBusiness, buildEvent, buildPopup, parseFridayTime } from '../support/mapModels';
import { TIMEZONE } from '../support/time';

function buildDailyHours(open, close) {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
}

test.each([
  ['15:00', 'Tonight at 5 PM', 'link'],
  ['17:00', 'Until 7 PM', 'success'],
  ['18:00', 'Until 7 PM', 'success'],
  ['18:35', 'Ends in 25 min', 'warning'],
  ['19:00', 'Ended', 'textMuted'],
])('a 17:00 to 19:00 occurrence at %s is "%s"', (now, label, color) => {
  expect(getOccurrenceStatus(buildEvent('17:00', '19:00'), parseFridayTime(now), TIMEZONE)).toEqual({ label, color });
});

test('the last seconds of an occurrence are "Ends in 1 min"', () => {
  const event = buildEvent('17:00', '19:00');
  expect(getOccurrenceStatus(event, event.endMs - 1000, TIMEZONE).label).toBe('Ends in 1 min');
});

test.each([
  ['Hours not listed', {}],
  ['Open 24 hours', { hours: buildDailyHours('00:00', '00:00') }],
  ['Open until 2 AM', { hours: buildDailyHours('16:00', '02:00') }],
  ['Closed · Opens 7 AM', { hours: buildDailyHours('07:00', '15:00') }],
  ['Closed · Opens Tue 7 AM', { hours: [{ day: 2, open: '07:00', close: '15:00' }] }],
  ['Closed · Opens tomorrow 5 PM', { hours: [{ day: 6, open: '17:00', close: '23:00' }] }],
  ['Closed today', { hours: buildDailyHours('16:00', '02:00'), closedDates: ['2027-01-15'] }],
  ['No stops planned', { category: 'food_truck' }],
  ['Here until 9 PM', { category: 'food_truck', popups: [buildPopup('17:00', '21:00')] }],
  ['Next stop: Tonight at 10 PM', { category: 'food_truck', popups: [buildPopup('22:00', '23:30')] }],
  [
    'Next stop: Sun at 11 AM',
    {
      category: 'food_truck',
      closedDates: ['2027-01-16'],
      popups: [buildPopup('2027-01-16 11:00', '2027-01-16 14:00'), buildPopup('2027-01-17 11:00', '2027-01-17 14:00')],
    },
  ],
])('a business on Friday at 18:35 is "%s"', (expected, fields) => {
  expect(getBusinessStatus(buildBusiness(fields), parseFridayTime('18:35')).label).toBe(expected);
});
