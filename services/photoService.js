import { collection, query, where } from 'firebase/firestore';
import { MINUTE_MS } from '../functions/shared/durations';
import { subscribeToQuery } from './listeners';
import { callFunction } from './requests';

// A 1 MB upload outlasts the default timeout on a weak signal.
export const UPLOAD_TIMEOUT_MS = MINUTE_MS;

/** Resolves to the photo's path. `purpose` is 'gallery', 'menu' or 'event'. Each image needs its own `photoId`. */
export async function uploadPhoto(firebase, { businessId, photoId, purpose, base64 }) {
  const input = { businessId, photoId, purpose, base64 };
  const { path } = await callFunction(firebase, 'uploadPhoto', input, { timeoutMs: UPLOAD_TIMEOUT_MS });
  return path;
}

export function uploadEventPhoto(firebase, { businessId, photoId, base64 }) {
  return uploadPhoto(firebase, { businessId, photoId, base64, purpose: 'event' });
}

export function movePhoto(firebase, { businessId, photoId, toIndex }) {
  return callFunction(firebase, 'editMedia', { action: 'move_photo', businessId, photoId, toIndex });
}

export function deletePhoto(firebase, { businessId, photoId }) {
  return callFunction(firebase, 'editMedia', { action: 'delete_photo', businessId, photoId });
}

/** A null `url` removes the link. */
export function setMenuLink(firebase, { businessId, url }) {
  return callFunction(firebase, 'editMedia', { action: 'set_menu_link', businessId, url });
}

export function subscribeToHiddenPhotos(firebase, businessId, observer) {
  return subscribeToQuery(
    query(collection(firebase.firestore, 'photos'), where('businessId', '==', businessId), where('hidden', '==', true)),
    observer,
  );
}
