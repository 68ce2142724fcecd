import { collection, doc, query, where } from 'firebase/firestore';
import { subscribeToDocument, subscribeToQuery } from './listeners';

export function subscribeToBusiness(firebase, businessId, observer) {
  return subscribeToDocument(doc(firebase.firestore, 'businesses', businessId), observer);
}

export function subscribeToOwnedBusinesses(firebase, userId, observer) {
  return subscribeToQuery(
    query(collection(firebase.firestore, 'businesses'), where('ownerIds', 'array-contains', userId)),
    observer,
  );
}
