import { convertOsmHours } from '../../scripts/cityImport/osmHours';

function formatHours(hours) {
  return hours.map(({ day, open, close }) => `${day} ${open}-${close}`);
}

test.each([
  ['a day range', 'Mo-We 09:00-17:00', ['1 09:00-17:00', '2 09:00-17:00', '3 09:00-17:00']],
  ['two periods in a day', 'Tu 11:00-14:00,17:00-22:00', ['2 11:00-14:00', '2 17:00-22:00']],
  ['a night that crosses into the next week', 'Sa 22:00-02:00', ['6 22:00-02:00']],
  ['hours past 24', 'Fr 18:00-26:00', ['5 18:00-02:00']],
  ['a close at 24:00', 'Fr 18:00-24:00', ['5 18:00-00:00']],
  ['consecutive whole days', 'Sa-Su 00:00-24:00', ['0 00:00-00:00', '6 00:00-00:00']],
  ['a later rule that replaces a day', 'Mo-Tu 09:00-17:00; Tu 12:00-13:00', ['1 09:00-17:00', '2 12:00-13:00']],
  ['a day off', 'Mo-Tu 09:00-17:00; Tu off', ['1 09:00-17:00']],
  ['a night before a day off', 'Sa 18:00-02:00; Su off', ['6 18:00-02:00']],
  ['a night before a day with its own rule', 'Sa 18:00-04:00; Su 10:00-14:00', ['0 10:00-14:00', '6 18:00-04:00']],
])('converts %s', (_, value, expected) => {
  expect(formatHours(convertOsmHours(value))).toEqual(expected);
});

test('converts 24/7 to seven whole days', () => {
  expect(convertOsmHours('24/7')).toEqual([0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '00:00', close: '00:00' })));
});

test.each([
  ['an open end', 'Mo-Su 17:00+'],
  ['a holiday exception', 'Mo-Su 09:00-17:00; Dec 25 off'],
  ['a public holiday rule', 'Mo-Fr 09:00-17:00; PH off'],
  ['a season', 'Jun-Aug 09:00-17:00'],
  ['one weekday a month', 'Sa[1] 09:00-13:00'],
  ['solar times', 'sunrise-sunset'],
  ['an hour that could be AM or PM', 'Mo-Fr 11:00-9:00'],
  ['a condition', 'We-Sa "by reservation"'],
  ['free text', 'whenever we feel like it'],
  ['a venue that is never open', 'off'],
])('does not guess hours for %s', (_, value) => {
  expect(convertOsmHours(value)).toBeNull();
});
