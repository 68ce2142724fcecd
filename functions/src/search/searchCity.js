import { listRemainingPopups } from '../../shared/businesses.js';
import { searchListings } from '../../shared/search.js';
import { groupBySeries } from '../../shared/series.js';

const MAX_EVENT_COUNT = 10;

// The second takes over when the first ends while the results are on screen.
const OCCURRENCE_COUNT = 2;

const BUSINESS_FIELDS = [
  'id',
  'name',
  'category',
  'tags',
  'address',
  'neighborhood',
  'lat',
  'lng',
  'timezone',
  'hours',
  'closedDates',
  'claimed',
  'liveUntilMs',
  'liveEndedAtMs',
];

/** Reduces a result to what its rows show, since it may travel over a weak connection. */
function trimResult({ business, events, ...result }, nowMs) {
  return {
    ...result,
    business: {
      ...Object.fromEntries(BUSINESS_FIELDS.map((field) => [field, business[field] ?? null])),
      photoUrls: business.photoUrls.slice(0, 1),
      upcomingItems: { popups: listRemainingPopups(business, nowMs).slice(0, OCCURRENCE_COUNT) },
    },
    events: groupBySeries(events.filter(({ endMs }) => endMs > nowMs))
      .flatMap((series) => series.slice(0, OCCURRENCE_COUNT))
      .slice(0, MAX_EVENT_COUNT),
  };
}

export function searchCity(searchIndex, query, nowMs) {
  const { results, isTruncated } = searchListings(searchIndex, query);
  return { results: results.map((result) => trimResult(result, nowMs)), isTruncated };
}
