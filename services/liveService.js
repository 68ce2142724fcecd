import { doc } from 'firebase/firestore';
import { isBusinessLive } from '../functions/shared/businesses';
import { subscribeToDocument } from './listeners';
import { subscribeToLiveBusinesses } from './mapService';
import { callFunction } from './requests';

export function goLive(firebase, { businessId, requestId, message, durationMinutes }) {
  return callFunction(firebase, 'goLive', { businessId, requestId, message, durationMinutes });
}

export function endLive(firebase, businessId) {
  return callFunction(firebase, 'endLive', { businessId });
}

export function subscribeToBusinessStats(firebase, businessId, observer) {
  return subscribeToDocument(doc(firebase.firestore, 'businessStats', businessId), observer);
}

/** Calls `onStart` with each business of the city that goes live after the first snapshot. */
export function subscribeToBroadcastStarts(firebase, { cityId, clock }, onStart) {
  let previousBusinesses = null;

  function onData({ businesses }) {
    const selectLive = (list) => list.filter((business) => isBusinessLive(business, clock.getNowMs()));
    const alreadyLiveIds = new Set(selectLive(previousBusinesses ?? businesses).map(({ id }) => id));
    previousBusinesses = businesses;
    selectLive(businesses)
      .filter(({ id }) => !alreadyLiveIds.has(id))
      .forEach(onStart);
  }

  // The listener restarts by itself, and a missed banner needs no message.
  return subscribeToLiveBusinesses(firebase, { cityId, nowMs: clock.getNowMs() }, { onData, onError() {} });
}
