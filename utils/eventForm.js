import { getCalendarDate, toInstantMs } from '../functions/shared/cityTime';
import { HOUR_MS } from '../functions/shared/durations';
import { getPhotoPath } from '../functions/shared/photoUrls';
import { coverSchema } from '../functions/shared/schemas/items';
import { resolveLocation } from './itemLocations';
import { resolveSchedule, toSchedule } from './schedules';

const DEFAULT_START_TIME = '19:00';
const DEFAULT_DURATION_MS = 2 * HOUR_MS;

function buildNewEvent(nowMs, timezone) {
  const eveningMs = toInstantMs(getCalendarDate(nowMs, timezone), DEFAULT_START_TIME, timezone);
  const startMs = Math.max(eveningMs, Math.ceil(nowMs / HOUR_MS) * HOUR_MS);
  return {
    title: '',
    type: null,
    startMs,
    endMs: startMs + DEFAULT_DURATION_MS,
    cover: null,
    description: '',
    photoUrl: null,
    lat: null,
  };
}

function formatCoverInput(cover) {
  if (cover === null) return '';
  return Number.isInteger(cover) ? String(cover) : cover.toFixed(2);
}

export function getEventFormValues(savedEvent, nowMs, timezone) {
  const event = savedEvent ?? buildNewEvent(nowMs, timezone);
  const isOffsite = event.lat !== null;
  return {
    title: event.title,
    type: event.type,
    ...toSchedule(event, timezone),
    cover: formatCoverInput(event.cover),
    description: event.description,
    photo: event.photoUrl && { path: event.photoUrl },
    isOffsite,
    location: isOffsite ? { lat: event.lat, lng: event.lng, label: event.locationLabel } : null,
    customLabel: event.locationLabel ?? '',
    weekCount: 1,
    shouldUpdateFollowing: false,
  };
}

function toLocationFields(values) {
  if (!values.isOffsite || !values.location) return { lat: null, lng: null, locationLabel: null };
  const { lat, lng, label } = resolveLocation(values);
  return { lat, lng, locationLabel: label };
}

/** Converts the output of the event schema to a draft for `planSeriesSave`. */
export function toEventDraft(values) {
  const { title, type, cover, description, photo } = values;
  const { startDate, startTime, endDate, endTime, weekCount, shouldUpdateFollowing } = values;
  return {
    details: {
      title,
      type,
      cover,
      description,
      photoUrl: photo && (photo.path ?? getPhotoPath(photo.id)),
      ...toLocationFields(values),
    },
    schedule: { startDate, startTime, endDate, endTime },
    weekCount,
    shouldUpdateFollowing,
  };
}

/** Returns an event model for unvalidated form `values`. */
export function buildPreviewEvent(values, savedEvent, timezone) {
  return {
    ...resolveSchedule(values, timezone),
    title: values.title.trim() || 'Your event',
    cover: coverSchema.safeParse(values.cover).data ?? null,
    ...toLocationFields(values),
    seriesId: savedEvent?.seriesId ?? (values.weekCount > 1 ? 'preview' : null),
    status: savedEvent?.status,
  };
}
