import { toInstantMs } from '../../functions/shared/cityTime';

test('the timezone data has daylight saving time two years ahead, or else moment-timezone needs an update', () => {
  const year = new Date().getUTCFullYear() + 2;
  const getUtcHourAtNoon = (date) => new Date(toInstantMs(date, '12:00', 'America/Chicago')).getUTCHours();

  expect([getUtcHourAtNoon(`${year}-07-15`), getUtcHourAtNoon(`${year}-12-15`)]).toEqual([17, 18]);
});
