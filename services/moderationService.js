import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { MAX_LOG_ENTRY_COUNT, MAX_QUEUE_LENGTH } from '../constants/moderation';
import { subscribeToQuery } from './listeners';
import { callFunction } from './requests';

/** Listens to the oldest documents of `collectionName` that have `status`. */
export function subscribeToQueue(firebase, { collectionName, status }, observer) {
  return subscribeToQuery(
    query(
      collection(firebase.firestore, collectionName),
      where('status', '==', status),
      orderBy('createdAt'),
      limit(MAX_QUEUE_LENGTH),
    ),
    observer,
  );
}

export function subscribeToModerationLog(firebase, observer) {
  return subscribeToQuery(
    query(collection(firebase.firestore, 'moderationLog'), orderBy('createdAt', 'desc'), limit(MAX_LOG_ENTRY_COUNT)),
    observer,
  );
}

export function readModerationData(firebase, request) {
  return callFunction(firebase, 'readModerationData', request);
}

export function submitReport(firebase, report) {
  return callFunction(firebase, 'submitReport', report);
}

export function decideClaim(firebase, decision) {
  return callFunction(firebase, 'decideClaim', decision);
}

export function moderate(firebase, request) {
  return callFunction(firebase, 'moderate', request);
}
