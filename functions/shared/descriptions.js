import { formatInstant } from './cityTime.js';
import { formatCover, formatTimeRange, joinDetails } from './formatting.js';
import { CATEGORY_LABELS } from './labels.js';

// This text is read later and elsewhere, so it has no relative day such as "Tonight".

/** 'Bar · French Quarter' */
export function describeBusiness({ category, neighborhood }) {
  return joinDetails(CATEGORY_LABELS[category], neighborhood);
}

/** 'Fri, Jan 15 · 9 – 11 PM' */
export function describeOccurrence(occurrence, timezone) {
  return joinDetails(formatInstant(occurrence.startMs, timezone, 'ddd, MMM D'), formatTimeRange(occurrence, timezone));
}

/** 'Fri, Jan 15 · 9 – 11 PM · Free' */
export function describeEvent(event, timezone) {
  return joinDetails(describeOccurrence(event, timezone), formatCover(event.cover));
}

/** 'Trivia at The Copper Pelican', marked when the event is cancelled. */
export function getEventHeadline({ title, status }, businessName) {
  return `${status === 'cancelled' ? 'Cancelled: ' : ''}${title} at ${businessName}`;
}
