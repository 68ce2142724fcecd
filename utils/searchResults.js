import { getBusinessPosition } from '../functions/shared/businesses';
import { formatCover, joinDetails } from '../functions/shared/formatting';
import { EVENT_TYPE_LABELS } from '../functions/shared/labels';
import { createSearchIndex, searchListings } from '../functions/shared/search';
import { groupBySeries } from '../functions/shared/series';
import { findCurrentOrNextOccurrence } from '../functions/shared/specials';
import { getEventLocation, measureDistanceMeters } from './businessLocation';
import { getEventStatus, getSpecialStatus } from './itemStatus';

/** Appends the `extraResults` whose business is not in `results`. */
export function mergeResults(results, extraResults) {
  const businessIds = new Set(results.map(({ businessId }) => businessId));
  return [...results, ...extraResults.filter(({ businessId }) => !businessIds.has(businessId))];
}

/** Searches within an earlier answer, so that its rows stay on screen while the user keeps typing. */
export function narrowResults(results, query) {
  const businesses = results.map(({ business, specials, events }) => ({
    ...business,
    upcomingItems: { ...business.upcomingItems, specials, events },
  }));
  return searchListings(createSearchIndex(businesses), query).results;
}

function listSpecialMatches({ business, specials }, nowMs) {
  return specials
    .map((special) => ({ special, occurrence: findCurrentOrNextOccurrence(special, nowMs, business.timezone) }))
    .filter(({ occurrence }) => occurrence)
    .map(({ special, occurrence }) => ({
      item: special,
      detail: special.deal,
      location: getBusinessPosition(business, nowMs),
      startMs: occurrence.startMs,
      status: getSpecialStatus(special, business, nowMs),
    }));
}

function listEventMatches({ business, events }, nowMs) {
  return groupBySeries(events.filter(({ endMs }) => endMs > nowMs)).map(([event]) => ({
    item: event,
    detail: joinDetails(EVENT_TYPE_LABELS[event.type], formatCover(event.cover)),
    location: getEventLocation(event, business),
    startMs: event.startMs,
    status: getEventStatus(event, business, nowMs),
  }));
}

/**
 * Lists the specials and events of `results`: on now first, then by start and distance, with
 * sold-out and closed ones last. A series appears once.
 */
export function listItemMatches(results, position, nowMs) {
  return results
    .flatMap((result) => {
      const { business, terms } = result;
      return [...listSpecialMatches(result, nowMs), ...listEventMatches(result, nowMs)].map((match) => ({
        ...match,
        business,
        terms,
        distanceMeters: measureDistanceMeters(position, match.location),
      }));
    })
    .sort(
      (first, second) =>
        Boolean(first.status.isException) - Boolean(second.status.isException) ||
        Math.max(first.startMs, nowMs) - Math.max(second.startMs, nowMs) ||
        (first.distanceMeters ?? Number.MAX_VALUE) - (second.distanceMeters ?? Number.MAX_VALUE),
    );
}
