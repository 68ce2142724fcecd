import fc from 'fast-check';

// A slow, simple model of wall-clock time that uses Intl instead of moment-timezone.

export const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const CALENDAR_DAY_COUNT = 24;

export const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 150 };

function buildCalendar(timezone, middleDate) {
  // The Swedish locale formats as 'YYYY-MM-DD HH:mm'.
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone: timezone, dateStyle: 'short', timeStyle: 'short' });
  const middleMs = Date.parse(middleDate);
  const firstMs = middleMs - (CALENDAR_DAY_COUNT / 2) * DAY_MS;
  const minutes = [];
  const firstInstants = new Map();
  for (let hourMs = firstMs; hourMs < firstMs + CALENDAR_DAY_COUNT * DAY_MS; hourMs += HOUR_MS) {
    const [date, hour] = format.format(hourMs).split(/[ :]/);
    const weekday = new Date(date).getUTCDay();
    for (let minute = 0; minute < 60; minute += 1) {
      const entry = { instantMs: hourMs + minute * MINUTE_MS, date, weekday, time: formatTime(hour, minute) };
      minutes.push(entry);
      if (!firstInstants.has(`${date} ${entry.time}`)) firstInstants.set(`${date} ${entry.time}`, entry.instantMs);
    }
  }
  const dates = [...new Set(minutes.map(({ date }) => date))].slice(1, -1);

  /** A repeated time is its first instant, and a skipped time is the same minute of the next hour. */
  function findInstantMs(date, time) {
    const [hour, minute] = time.split(':').map(Number);
    return firstInstants.get(`${date} ${time}`) ?? firstInstants.get(`${date} ${formatTime(hour + 1, minute)}`);
  }

  return {
    timezone,
    middleMs,
    findInstantMs,
    /** Lists `{ instantMs, date, weekday, time }` for each minute from `startMs` on. */
    listMinutesFrom: (startMs) => minutes.slice((startMs - firstMs) / MINUTE_MS),
    /** Lists `{ date, weekday, startMs, endMs }` for the `start` to `end` period of every day. */
    listPeriods: (start, end) =>
      dates.slice(0, -1).map((date, index) => ({
        date,
        weekday: new Date(date).getUTCDay(),
        startMs: findInstantMs(date, start),
        endMs: findInstantMs(end <= start ? dates[index + 1] : date, end),
      })),
    [fc.toStringMethod]: () => `${timezone} around ${middleDate}`,
  };
}

function formatTime(hour, minute) {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

// An ordinary week, and both DST changes in two timezones.
const CALENDARS = [
  buildCalendar('America/Chicago', '2027-01-17'),
  buildCalendar('America/Chicago', '2027-03-14'),
  buildCalendar('America/Chicago', '2027-11-07'),
  buildCalendar('Europe/Berlin', '2027-03-28'),
  buildCalendar('Europe/Berlin', '2027-10-31'),
];

/** `{ calendar, nowMs }`, within the week before a calendar's middle Sunday, and often on that night. */
export const momentArbitrary = fc
  .tuple(
    fc.constantFrom(...CALENDARS),
    fc.oneof(fc.integer({ min: -7 * 1440, max: 1440 }), fc.integer({ min: -180, max: 720 })),
  )
  .map(([calendar, offsetMinutes]) => ({ calendar, nowMs: calendar.middleMs + offsetMinutes * MINUTE_MS }));

/** 'HH:mm', often in the hours that a DST change skips or repeats. */
export const timeArbitrary = fc
  .tuple(fc.oneof(fc.nat(23), fc.nat(4)), fc.constantFrom(0, 0, 15, 30, 59))
  .map(([hour, minute]) => formatTime(hour, minute));

export function coversMinute({ startMs, endMs }, { instantMs }) {
  return startMs <= instantMs && instantMs < endMs;
}
