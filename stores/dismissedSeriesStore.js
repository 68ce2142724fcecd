import { createPersistedStore } from './createPersistedStore';

const MAX_SERIES_COUNT = 100;

/** The weekly series that this device no longer offers to extend. */
export const useDismissedSeriesStore = createPersistedStore('dismissedSeries', () => ({ seriesIds: [] }));

export function dismissSeries(seriesId) {
  useDismissedSeriesStore.setState(({ seriesIds }) => ({
    seriesIds: [seriesId, ...seriesIds].slice(0, MAX_SERIES_COUNT),
  }));
}
