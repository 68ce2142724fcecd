import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createFirebaseClient } from '../../api/firebaseClient.js';
import { createMapFeed } from '../../services/mapFeed.js';
import { subscribeToMapQuery } from '../../services/mapService.js';
import { DEFAULT_FILTERS } from '../../utils/map/filters.js';
import { selectMarkers, selectRows } from '../../utils/map/markers.js';
import { getBoundsCenter } from '../../utils/map/viewport.js';
import { LOOPBACK_HOST, PORTS } from '../settings.js';

/** Reads the map as a guest's phone does, through the app's own feed, queries and selectors. */
export function createMapReader(projectId, city) {
  const firebase = createFirebaseClient({
    options: { projectId, apiKey: 'demo-key' },
    persistence: inMemoryPersistence,
  });
  connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, PORTS.firestore);

  return {
    /** Starts from an empty feed, so that no earlier viewport supplies a business that this one misses. */
    loadBusinesses: (bounds, nowMs) =>
      new Promise((resolve, reject) => {
        const feed = createMapFeed({
          subscribe: (query, handlers) => subscribeToMapQuery(firebase, query, nowMs, handlers),
          onChange({ businesses, isComplete, error }) {
            if (!isComplete && !error) return;
            feed.stop();
            if (error) reject(error);
            else resolve(businesses);
          },
        });
        feed.setArea({ cityId: city.id, bounds, shouldIncludeAll: false });
      }),

    listVisibleMarkers(businesses, bounds, nowMs) {
      const markers = selectMarkers(businesses, {
        filters: { ...DEFAULT_FILTERS, windowKey: 'now' },
        followedIds: new Set(),
        blockedIds: new Set(),
        nowMs,
        timezone: city.timezone,
      });
      return selectRows(markers, bounds, getBoundsCenter(bounds)).map(({ marker }) => marker);
    },
  };
}
