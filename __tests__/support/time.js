import { addDays, getCalendarDate, toInstantMs } from '../../functions/shared/cityTime';

export const TIMEZONE = 'America/Chicago';

/** '2027-01-15 18:30' on the city's wall clock → epoch milliseconds */
export function parseCityTime(text) {
  return toInstantMs(...text.split(' '), TIMEZONE);
}

// Read once, so that a test file that runs past midnight keeps its dates.
const TODAY = getCalendarDate(Date.now(), TIMEZONE);

export function getDateAhead(dayCount) {
  return addDays(TODAY, dayCount);
}

/** The emulators run on the real clock, so a test that fixes the time of day uses a day in the near future. */
export function getTimeAhead(dayCount, time) {
  return toInstantMs(getDateAhead(dayCount), time, TIMEZONE);
}
