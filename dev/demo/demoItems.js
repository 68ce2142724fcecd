import { addDays, getCalendarDate, getServiceDate } from '../../functions/shared/cityTime.js';
import { DAY_MS } from '../../functions/shared/durations.js';
import { getPhotoPath } from '../../functions/shared/photoUrls.js';
import { getServiceDay } from '../../functions/shared/timeWindows.js';
import { buildEventDocument, buildPopupDocument, buildSpecialDocument } from '../fixtures/itemDocuments.js';
import { createSlug } from './businesses/index.js';
import { locateAddress } from './geography/streetGrid.js';
import { listOccurrences, parseSchedule } from './schedules.js';

const DEFAULT_WEEK_COUNT = 3;
const POPUP_WEEK_COUNT = 2;
const DEFAULT_CONFIRMATION_AGE_DAYS = 2;

const DEFAULT_DESCRIPTIONS = {
  live_music: 'Local players, two sets and a short break. Come early for a seat, and tip the band.',
  trivia: 'Teams of up to six, phones away. The top three teams win bar tabs.',
  karaoke: 'Thousands of songs and a very forgiving crowd. Sign up at the bar.',
  comedy: 'A fast lineup of local comics and one touring guest. Doors open 30 minutes before.',
  dj: 'Resident DJs all night. 21 and over with ID.',
  market: 'Local vendors, rain or shine. Most stalls take cards.',
  watch_party: 'Every screen on the game with the sound up, and drink deals on each touchdown.',
};

export function getEventPhotoId(businessId, title) {
  return `${businessId}-${createSlug(title)}`;
}

function buildSpecialTiming({ title, when, time, dayOffset, kind }, serviceDate) {
  if (when) return { kind: kind ?? (title === 'Happy hour' ? 'happy_hour' : 'daily'), ...parseSchedule(when) };
  const [start, end] = time.split('-');
  return { kind: 'one_time', days: [], date: addDays(serviceDate, dayOffset), start, end };
}

function buildSpecial(business, definition, nowMs) {
  const { title, deal, ageDays = DEFAULT_CONFIRMATION_AGE_DAYS } = definition;
  const confirmedAt = new Date(nowMs - ageDays * DAY_MS);
  return buildSpecialDocument(business, {
    id: `${business.id}-${createSlug(title)}`,
    title,
    deal,
    ...buildSpecialTiming(definition, getServiceDate(nowMs, business.timezone)),
    confirmedAt,
    createdAt: confirmedAt,
  });
}

/** Lists `{ id, seriesId, startMs, endMs, createdAt }` from the current service day on, with one series per weekday. */
function listWeeklyOccurrences(business, { name, when, weekCount }, nowMs) {
  const { days, start, end } = parseSchedule(when);
  const { startMs } = getServiceDay(getServiceDate(nowMs, business.timezone), business.timezone);
  const timeWindow = { startMs, endMs: startMs + (weekCount + 1) * 7 * DAY_MS };
  const idPrefix = `${business.id}-${createSlug(name)}`;
  return days.flatMap((day) =>
    listOccurrences({ days: [day], start, end }, timeWindow)
      .slice(0, weekCount)
      .map((occurrence) => ({
        ...occurrence,
        id: `${idPrefix}-${getCalendarDate(occurrence.startMs, business.timezone)}`,
        seriesId: weekCount > 1 ? `${idPrefix}-${day}` : null,
        createdAt: new Date(nowMs - 7 * DAY_MS),
      })),
  );
}

function buildEvents(business, definition, nowMs) {
  const { title, type, when, cover = 0, weekCount = DEFAULT_WEEK_COUNT, location, photo } = definition;
  return listWeeklyOccurrences(business, { name: title, when, weekCount }, nowMs).map((occurrence) =>
    buildEventDocument(business, {
      ...occurrence,
      title,
      type,
      cover,
      description: definition.description ?? DEFAULT_DESCRIPTIONS[type],
      ...(photo && { photoUrl: getPhotoPath(getEventPhotoId(business.id, title)) }),
      ...(location && { ...locateAddress(location.address), locationLabel: location.label }),
    }),
  );
}

function buildPopups(business, { label, address, when }, nowMs) {
  return listWeeklyOccurrences(business, { name: label, when, weekCount: POPUP_WEEK_COUNT }, nowMs).map((occurrence) =>
    buildPopupDocument(business, { ...occurrence, label, ...locateAddress(address) }),
  );
}

/** Returns the `{ specials, events, popups }` documents of a business definition, each with its `id`. */
export function buildDemoItems(definition, timezone, nowMs) {
  const business = { id: definition.id, timezone };
  return {
    // In ID order, as the server's query returns them.
    specials: definition.specials
      .map((special) => buildSpecial(business, special, nowMs))
      .sort((first, second) => first.id.localeCompare(second.id)),
    events: definition.events.flatMap((event) => buildEvents(business, event, nowMs)),
    popups: definition.popups.flatMap((popup) => buildPopups(business, popup, nowMs)),
  };
}
