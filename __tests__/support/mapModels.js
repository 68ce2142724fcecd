import { buildBusinessDocument } from '../../functions/shared/businesses';
import { TIMEZONE, parseCityTime } from './time';

// Models as the map receives them, for tests that need no emulator. January 15, 2027 is a Friday.

export const BUSINESS_POSITION = { lat: 29.9574, lng: -90.0665 };

/** A time is 'HH:mm' on that Friday, or a full 'YYYY-MM-DD HH:mm'. */
export function parseFridayTime(text) {
  return parseCityTime(text.includes(' ') ? text : `2027-01-15 ${text}`);
}

function buildInterval(start, end) {
  return { startMs: parseFridayTime(start), endMs: parseFridayTime(end) };
}

export function buildSpecial(fields) {
  const schedule = { days: [0, 1, 2, 3, 4, 5, 6], date: null, start: '16:00', end: '19:00', soldOutDate: null };
  return { id: 'special', title: 'Happy hour', deal: '$1 oysters', kind: 'happy_hour', ...schedule, ...fields };
}

export function buildEvent(start, end, fields) {
  const location = { lat: null, lng: null, locationLabel: null };
  return {
    id: 'event',
    title: 'Trivia',
    type: 'trivia',
    cover: 0,
    ...location,
    ...buildInterval(start, end),
    ...fields,
  };
}

export function buildPopup(start, end, fields) {
  return { id: 'popup', label: 'Jackson Square', lat: 29.9575, lng: -90.063, ...buildInterval(start, end), ...fields };
}

export function buildBusiness({ specials = [], events = [], popups = [], ...fields } = {}) {
  const defaults = { id: 'bar', name: 'The Copper Pelican', category: 'bar', neighborhood: 'French Quarter' };
  const upcomingItems = { specials, events, popups, isTruncated: false };
  return buildBusinessDocument({ ...defaults, ...BUSINESS_POSITION, timezone: TIMEZONE, upcomingItems, ...fields }, 0);
}
