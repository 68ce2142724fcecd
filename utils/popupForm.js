import { addDays, getCalendarDate, getWallClockTime } from '../functions/shared/cityTime';
import { HOUR_MS, MINUTE_MS } from '../functions/shared/durations';
import { isActive } from '../functions/shared/timeWindows';
import { resolveLocation, toLocation } from './itemLocations';
import { resolveSchedule } from './schedules';

export const DEFAULT_POPUP_HOURS = 3;

const START_STEP_MS = 15 * MINUTE_MS;
const IMMEDIATE_START_MS = 30 * MINUTE_MS;

export function getPopupFormValues(popup, nowMs, timezone) {
  const startMs = popup?.startMs ?? nowMs - (nowMs % START_STEP_MS);
  return {
    location: popup && toLocation(popup),
    customLabel: popup?.label ?? '',
    date: getCalendarDate(startMs, timezone),
    start: getWallClockTime(startMs, timezone),
    end: getWallClockTime(popup?.endMs ?? startMs + DEFAULT_POPUP_HOURS * HOUR_MS, timezone),
    weekCount: 1,
    shouldUpdateFollowing: false,
  };
}

function toPopupSchedule({ date, start, end }) {
  return { startDate: date, startTime: start, endDate: end < start ? addDays(date, 1) : date, endTime: end };
}

/** Whether a position that the owner did not choose would be published for a later time. It may be their home. */
export function isFutureDevicePosition(values, nowMs, timezone) {
  const { startMs } = resolveSchedule(toPopupSchedule(values), timezone);
  return Boolean(values.location.isDevicePosition) && (values.weekCount > 1 || startMs > nowMs + IMMEDIATE_START_MS);
}

/** Converts the output of the popup schema to a draft for `planSeriesSave`. */
export function toPopupDraft(values) {
  const { weekCount, shouldUpdateFollowing } = values;
  return { details: resolveLocation(values), schedule: toPopupSchedule(values), weekCount, shouldUpdateFollowing };
}

/** Returns the plan for "I’m here", which moves `activePopup` if there is one. */
export function planCurrentPopup(values, { activePopup, draftId, nowMs }) {
  const details = resolveLocation(values);
  if (activePopup) return { updates: [{ id: activePopup.id, ...details }] };

  const startMs = nowMs - (nowMs % MINUTE_MS);
  const endMs = getCurrentPopupEndMs(nowMs, values.durationHours);
  return { creates: [{ id: draftId, ...details, startMs, endMs, seriesId: null }] };
}

/** Rounds to a quarter hour, which reads better on the map than "Here until 9:37 PM". */
export function getCurrentPopupEndMs(nowMs, durationHours) {
  return Math.round(nowMs / START_STEP_MS) * START_STEP_MS + durationHours * HOUR_MS;
}

/** Returns the active, visible popup that started last, or null. */
export function findMovablePopup(popups, nowMs) {
  return popups.filter((popup) => !popup.hidden && isActive(popup, nowMs)).at(-1) ?? null;
}

/** Returns a popup model for unvalidated form `values`. */
export function buildPreviewPopup(values, savedPopup, timezone) {
  return {
    ...resolveSchedule(toPopupSchedule(values), timezone),
    label: values.location ? resolveLocation(values).label : 'Your spot',
    seriesId: savedPopup?.seriesId ?? (values.weekCount > 1 ? 'preview' : null),
  };
}
