import { BUSINESS_CATEGORIES, EVENT_TYPES, SPECIAL_KINDS } from '../../functions/shared/enums';

// These checks run on every item of every snapshot, where a zod schema would block the UI thread.

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const MAX_INSTANT_MS = Date.UTC(9999, 0);

function isText(value) {
  return typeof value === 'string';
}

function isTime(value) {
  return isText(value) && TIME_PATTERN.test(value);
}

function isDate(value) {
  return isText(value) && value.length === 10 && !Number.isNaN(Date.parse(`${value}T00:00Z`));
}

function hasPosition({ lat, lng }) {
  return Number.isFinite(lat) && Number.isFinite(lng) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

function hasInterval({ startMs, endMs }) {
  return Number.isFinite(startMs) && Number.isFinite(endMs) && startMs > 0 && startMs < endMs && endMs < MAX_INSTANT_MS;
}

function isValidSpecial({ deal, kind, days, start, end }) {
  return isText(deal) && SPECIAL_KINDS.includes(kind) && Array.isArray(days) && isTime(start) && isTime(end);
}

function isValidEvent(event) {
  return (
    isText(event.title) &&
    EVENT_TYPES.includes(event.type) &&
    hasInterval(event) &&
    (event.cover === null || Number.isFinite(event.cover)) &&
    (event.lat === null || hasPosition(event))
  );
}

function isValidPopup(popup) {
  return isText(popup.label) && hasInterval(popup) && hasPosition(popup);
}

function isValidPeriod({ open, close }) {
  return isTime(open) && isTime(close);
}

function selectValid(list, isValid) {
  return Array.isArray(list) ? list.filter((entry) => entry && isValid(entry)) : [];
}

/** Returns `business` without its malformed entries, or null if it cannot be drawn at all. */
export function sanitizeBusiness(business) {
  const { name, category, upcomingItems } = business;
  if (!isText(name) || !BUSINESS_CATEGORIES.includes(category) || !hasPosition(business)) return null;
  return {
    ...business,
    photoUrls: selectValid(business.photoUrls, isText),
    hours: selectValid(business.hours, isValidPeriod),
    closedDates: selectValid(business.closedDates, isDate),
    upcomingItems: {
      ...upcomingItems,
      specials: selectValid(upcomingItems?.specials, isValidSpecial),
      events: selectValid(upcomingItems?.events, isValidEvent),
      popups: selectValid(upcomingItems?.popups, isValidPopup),
    },
  };
}
