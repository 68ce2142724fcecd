import { planQueries } from '../utils/map/queryPlan';

// Listeners outside the viewport stay open up to this total, so that panning back reads nothing.
export const MAX_LISTENER_COUNT = 80;

/** Of several copies of a business, the last one is kept. */
function mergeBusinesses(lists) {
  const businessesById = new Map(lists.flat().map((business) => [business.id, business]));
  // Clustering depends on the order of its input, which must not vary with the order of the listeners.
  return [...businessesById.keys()].sort().map((id) => businessesById.get(id));
}

function hasSameEntries(first, second) {
  return first.length === second.length && first.every((entry, index) => entry === second[index]);
}

/**
 * Keeps the businesses of the map's area current. `subscribe(plannedQuery, { onData, onError })` opens
 * one listener. `onChange` receives `{ cityId, bounds, businesses, isComplete, isTruncated, error }`
 * and whether `businesses` has changed. Until every query of the area has answered, `businesses` also
 * holds those of the last complete result, which starts as `savedArea`.
 */
export function createMapFeed({ subscribe, onChange, savedArea }) {
  // A Set iterates in insertion order, so the least recently used listener is first.
  const listeners = new Set();
  let area = null;
  let areaListeners = [];
  let lastComplete = savedArea;
  let businesses = [];
  let publishTimer;

  function publishResult() {
    const { cityId, bounds } = area;
    const isComplete = areaListeners.every((listener) => listener.businesses);
    const fallback = !isComplete && lastComplete?.cityId === cityId ? lastComplete : null;
    const cityListeners = [...listeners].filter((listener) => listener.cityId === cityId);
    // Only the live listener's copy of a business has its broadcast.
    const liveListener = cityListeners.find((listener) => listener.kind === 'live');
    const merged = mergeBusinesses(
      [fallback, ...cityListeners, liveListener].map((source) => source?.businesses ?? []),
    );
    const hasNewBusinesses = !hasSameEntries(merged, businesses);
    if (hasNewBusinesses) businesses = merged;

    const isTruncated = areaListeners.some((listener) => listener.isTruncated);
    const error = areaListeners.find((listener) => listener.error)?.error ?? null;
    const result = { cityId, bounds, businesses, isComplete, isTruncated, error };
    if (isComplete) lastComplete = result;
    onChange(result, hasNewBusinesses);
  }

  // One write can change several queries, and each listener is called separately.
  function schedulePublish() {
    clearTimeout(publishTimer);
    publishTimer = setTimeout(publishResult);
  }

  function openListener(plannedQuery) {
    const listener = { ...plannedQuery, businesses: null, isTruncated: false, error: null };
    function updateListener(changes) {
      Object.assign(listener, changes);
      schedulePublish();
    }
    listener.unsubscribe = subscribe(plannedQuery, {
      onData: (data) => updateListener({ ...data, error: null }),
      onError: (error) => updateListener({ error }),
    });
    return listener;
  }

  function closeListener(listener) {
    listener.unsubscribe();
    listeners.delete(listener);
  }

  return {
    /** Loads `{ cityId, bounds, shouldIncludeAll }`. All of its missing queries start at once. */
    setArea(newArea) {
      area = newArea;
      areaListeners = planQueries(area, [...listeners]).map((query) => {
        const listener = listeners.delete(query) ? query : openListener(query);
        listeners.add(listener);
        return listener;
      });
      [...listeners].slice(0, -MAX_LISTENER_COUNT).forEach(closeListener);
      publishResult();
    },

    /** Closes every listener. A later `setArea` starts again from the last complete result. */
    stop() {
      clearTimeout(publishTimer);
      [...listeners].forEach(closeListener);
    },
  };
}
