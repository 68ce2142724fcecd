import { z } from 'zod';
import { addDays, getCalendarDate, resolvePeriod, toInstantMs } from '../cityTime.js';
import { HOUR_MS } from '../durations.js';
import { EVENT_TYPES, SPECIAL_KINDS } from '../enums.js';
import { formatCount } from '../formatting.js';
import {
  MAX_COVER_DOLLARS,
  MAX_EVENT_DURATION_HOURS,
  MAX_POPUP_DAYS_AHEAD,
  MAX_SERIES_WEEKS,
  MAX_TEXT_LENGTH,
} from '../limits.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  positionSchema,
  timeSchema,
} from './fields.js';

// Owners write items directly, so firestore.rules repeats the limits that it can express.
// Dates and times are on the wall clock of `timezone`.

const PAST_END_MESSAGE = 'That time has already passed';

export const coverSchema = z
  .string()
  .trim()
  .regex(/^(\$?\d+([.,]\d{0,2})?)?$/, 'Enter a price, like 10 or 7.50')
  // Some regions' decimal keypads have a comma instead of a point.
  .transform((text) => (text === '' ? null : Number(text.replace('$', '').replace(',', '.'))))
  .pipe(z.number().max(MAX_COVER_DOLLARS, `Enter $${MAX_COVER_DOLLARS} or less`).nullable());

const locationSchema = z.object(
  { ...positionSchema.shape, label: z.string(), isDevicePosition: z.boolean().optional() },
  'Choose where you’ll be',
);

// Replaces the label of the location unless it is empty.
const customLabelSchema = createOptionalTextSchema(MAX_TEXT_LENGTH.locationLabel);

const seriesShape = {
  // Counts the edited item itself, so 1 means that it does not repeat.
  weekCount: z.int().min(1).max(MAX_SERIES_WEEKS),
  shouldUpdateFollowing: z.boolean(),
};

/** `deviceLocation`, which may be null, applies until the owner chooses a location. */
function createPopupLocationShape(deviceLocation) {
  return {
    location: z.preprocess((location) => location ?? deviceLocation, locationSchema),
    customLabel: customLabelSchema,
  };
}

/**
 * Adds checks that span fields. `findErrors(values)` returns `{ [field]: message or false }`, and runs
 * once `fields` are valid, so that an error in an unrelated field does not hide its result.
 */
function addChecks(schema, fields, findErrors) {
  return schema.superRefine(
    (values, context) => {
      for (const [field, message] of Object.entries(findErrors(values))) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
    },
    { when: ({ issues }) => !issues.some(({ path = [] }) => path.length === 0 || fields.includes(path[0])) },
  );
}

function findQuotaError(weekCount, maxWeekCount) {
  return weekCount > maxWeekCount && `You have room for only ${formatCount(maxWeekCount, 'week')}`;
}

function findEventEndError({ startDate, startTime, endDate, endTime }, nowMs, timezone) {
  const startMs = toInstantMs(startDate, startTime, timezone);
  const endMs = toInstantMs(endDate, endTime, timezone);
  if (endMs <= startMs) return 'The end must be after the start';
  if (endMs - startMs > MAX_EVENT_DURATION_HOURS * HOUR_MS) {
    return `An event can last up to ${MAX_EVENT_DURATION_HOURS} hours`;
  }
  return endMs <= nowMs && PAST_END_MESSAGE;
}

export function getLastPopupDate(nowMs, timezone) {
  return addDays(getCalendarDate(nowMs, timezone), MAX_POPUP_DAYS_AHEAD);
}

export function createSpecialSchema({ nowMs, timezone }) {
  const schema = z.object({
    title: createRequiredTextSchema(MAX_TEXT_LENGTH.specialTitle, 'Give it a title'),
    deal: createRequiredTextSchema(MAX_TEXT_LENGTH.deal, 'Say what the deal is'),
    kind: z.enum(SPECIAL_KINDS),
    days: z.array(z.int().min(0).max(6)).max(7),
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
  });
  return addChecks(schema, ['kind', 'days', 'date', 'start', 'end'], ({ kind, days, date, start, end }) => ({
    days: kind !== 'one_time' && days.length === 0 && 'Pick at least one day',
    end: kind === 'one_time' && resolvePeriod(date, start, end, timezone).endMs <= nowMs && PAST_END_MESSAGE,
  }));
}

/** `maxWeekCount` is what the business's quota leaves room for. */
export function createEventSchema({ nowMs, timezone, maxWeekCount }) {
  const schema = z.object({
    title: createRequiredTextSchema(MAX_TEXT_LENGTH.eventTitle, 'Give it a title'),
    type: z.enum(EVENT_TYPES, 'Pick a type'),
    startDate: dateSchema,
    startTime: timeSchema,
    endDate: dateSchema,
    endTime: timeSchema,
    cover: coverSchema,
    description: createOptionalTextSchema(MAX_TEXT_LENGTH.eventDescription),
    // The `path` of a stored photo, or a picked photo that is uploaded on save.
    photo: z.union([z.object({ path: z.string() }), z.object({ id: z.string(), base64: z.string() })]).nullable(),
    isOffsite: z.boolean(),
    location: locationSchema.nullable(),
    customLabel: customLabelSchema,
    ...seriesShape,
  });
  const fields = ['startDate', 'startTime', 'endDate', 'endTime', 'isOffsite', 'location', 'weekCount'];
  return addChecks(schema, fields, (values) => ({
    endTime: findEventEndError(values, nowMs, timezone),
    location: values.isOffsite && !values.location && 'Choose where it happens',
    weekCount: findQuotaError(values.weekCount, maxWeekCount),
  }));
}

/**
 * `savedDate` stays valid after midnight, for an overnight popup in progress. `followingDayCount` is
 * the number of days from the edited popup to the last one of its series.
 */
export function createPopupSchema({ nowMs, timezone, maxWeekCount, deviceLocation, savedDate, followingDayCount = 0 }) {
  const today = getCalendarDate(nowMs, timezone);
  const lastDate = getLastPopupDate(nowMs, timezone);
  const seriesMessage = `The last stop would be more than ${MAX_POPUP_DAYS_AHEAD} days away`;

  function findDateError({ date, shouldUpdateFollowing }) {
    if ((date < today && date !== savedDate) || date > lastDate) {
      return `Pick a date from today to ${MAX_POPUP_DAYS_AHEAD} days ahead`;
    }
    return shouldUpdateFollowing && addDays(date, followingDayCount) > lastDate && seriesMessage;
  }

  function findEndError({ date, start, end }) {
    const { startMs, endMs } = resolvePeriod(date, start, end, timezone);
    if (start === end || endMs <= startMs) return 'The end must be after the start';
    return endMs <= nowMs && PAST_END_MESSAGE;
  }

  function findWeekCountError({ date, weekCount }) {
    if (weekCount > 1 && addDays(date, 7 * (weekCount - 1)) > lastDate) return seriesMessage;
    return findQuotaError(weekCount, maxWeekCount);
  }

  const schema = z.object({
    ...createPopupLocationShape(deviceLocation),
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
    ...seriesShape,
  });
  return addChecks(schema, ['date', 'start', 'end', 'weekCount'], (values) => {
    const dateError = findDateError(values);
    return dateError ? { date: dateError } : { end: findEndError(values), weekCount: findWeekCountError(values) };
  });
}

/** A popup that starts now: "I’m here". */
export function createCurrentPopupSchema({ deviceLocation }) {
  return z.object({ ...createPopupLocationShape(deviceLocation), durationHours: z.int().positive() });
}
