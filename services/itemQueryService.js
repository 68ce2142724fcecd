import { collection, doc, query, where } from 'firebase/firestore';
import { subscribeToDocument, subscribeToQuery } from './listeners';

export function subscribeToEvent(firebase, eventId, observer) {
  return subscribeToDocument(doc(firebase.firestore, 'events', eventId), observer);
}

/** Listens to all specials, or to the events or popups that end after `nowMs`. */
export function subscribeToBusinessItems(
  firebase,
  { collectionName, businessId, shouldIncludeHidden, nowMs },
  observer,
) {
  const filters = [
    where('businessId', '==', businessId),
    !shouldIncludeHidden && where('hidden', '==', false),
    collectionName !== 'specials' && where('end', '>', new Date(nowMs)),
  ];
  return subscribeToQuery(query(collection(firebase.firestore, collectionName), ...filters.filter(Boolean)), observer);
}
