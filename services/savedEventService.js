import { deleteDoc, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { DAY_MS } from '../functions/shared/durations';
import { subscribeToQuery } from './listeners';
import { getMemberDocumentRef, queryMemberDocuments } from './memberDocuments';
import { applyTimeout } from './requests';

// Bounds the documents that a long-time member reads at each launch.
const HISTORY_DAYS = 30;

export function subscribeToSavedEvents(firebase, { userId, nowMs }, observer) {
  const recentFilter = where('end', '>', new Date(nowMs - HISTORY_DAYS * DAY_MS));
  return subscribeToQuery(queryMemberDocuments(firebase, 'savedEvents', userId, recentFilter), observer);
}

/** `copy` is a result of `buildSavedEventCopy`. The server corrects it if it is out of date. */
export function saveEvent(firebase, { userId, eventId, copy }) {
  const savedEvent = { ...copy, userId, eventId, createdAt: serverTimestamp() };
  return applyTimeout(setDoc(getMemberDocumentRef(firebase, 'savedEvents', userId, eventId), savedEvent));
}

export function removeSavedEvent(firebase, { userId, eventId }) {
  return applyTimeout(deleteDoc(getMemberDocumentRef(firebase, 'savedEvents', userId, eventId)));
}

/** Writes back the model `savedEvent` after `removeSavedEvent`. */
export function restoreSavedEvent(firebase, savedEvent) {
  const { id, userId, eventId, createdAtMs, startMs, endMs, ...fields } = savedEvent;
  return saveEvent(firebase, { userId, eventId, copy: { ...fields, start: new Date(startMs), end: new Date(endMs) } });
}
