import { deleteDoc, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore';
import { subscribeToBusiness } from './businessService';
import { subscribeToQuery } from './listeners';
import { getMemberDocumentRef, queryMemberDocuments } from './memberDocuments';
import { applyTimeout } from './requests';

export function subscribeToFollows(firebase, userId, observer) {
  return subscribeToQuery(queryMemberDocuments(firebase, 'follows', userId), observer);
}

/**
 * `onData` receives the follows, each with its `business`, which is null when the rules hide it.
 * Each business has its own listener, so that a new follow does not read the others again.
 */
export function subscribeToFollowedBusinesses(firebase, userId, { onData, onError }) {
  const listeners = new Map();
  let follows = [];

  function emitWhenComplete() {
    const entries = follows.map((follow) => ({ ...follow, business: listeners.get(follow.businessId).business }));
    if (entries.every(({ business }) => business !== undefined)) onData(entries);
  }

  function addListener(businessId) {
    const listener = { business: undefined };
    listener.unsubscribe = subscribeToBusiness(firebase, businessId, {
      onData(business) {
        listener.business = business;
        emitWhenComplete();
      },
      onError,
    });
    listeners.set(businessId, listener);
  }

  function removeListener(businessId) {
    listeners.get(businessId).unsubscribe();
    listeners.delete(businessId);
  }

  const unsubscribeFromFollows = subscribeToFollows(firebase, userId, {
    onData(newFollows) {
      follows = newFollows;
      const businessIds = follows.map(({ businessId }) => businessId);
      [...listeners.keys()].filter((businessId) => !businessIds.includes(businessId)).forEach(removeListener);
      businessIds.filter((businessId) => !listeners.has(businessId)).forEach(addListener);
      emitWhenComplete();
    },
    onError,
  });

  return () => {
    unsubscribeFromFollows();
    [...listeners.keys()].forEach(removeListener);
  };
}

/** Also removes a block, since a business is never both followed and blocked. */
export function followBusiness(firebase, { userId, businessId, isMuted = false }) {
  const follow = { userId, businessId, isMuted, createdAt: serverTimestamp() };
  return applyTimeout(
    writeBatch(firebase.firestore)
      .set(getMemberDocumentRef(firebase, 'follows', userId, businessId), follow)
      .delete(getMemberDocumentRef(firebase, 'blocks', userId, businessId))
      .commit(),
  );
}

export function unfollowBusiness(firebase, { userId, businessId }) {
  return applyTimeout(deleteDoc(getMemberDocumentRef(firebase, 'follows', userId, businessId)));
}

export function setFollowMuted(firebase, { userId, businessId, isMuted }) {
  return applyTimeout(updateDoc(getMemberDocumentRef(firebase, 'follows', userId, businessId), { isMuted }));
}
