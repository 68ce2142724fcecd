import { addDays, getCalendarDate, getWeekday, toInstantMs } from '../../functions/shared/cityTime.js';

const TIMEZONE = 'America/Chicago';
const FRIDAY = 5;

/** Screenshots show the demo city next Friday at 6:35 PM, whenever they are taken. */
export function getScreenshotTimeMs() {
  const today = getCalendarDate(Date.now(), TIMEZONE);
  return toInstantMs(addDays(today, (FRIDAY - getWeekday(today) + 7) % 7 || 7), '18:35', TIMEZONE);
}
