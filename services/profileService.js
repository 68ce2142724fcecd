import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { geohashForLocation } from 'geofire-common';
import { subscribeToDocument } from './listeners';
import { applyTimeout } from './requests';

export function subscribeToProfile(firebase, userId, observer) {
  return subscribeToDocument(doc(firebase.firestore, 'users', userId), observer);
}

export function updateProfile(firebase, userId, changes) {
  return applyTimeout(updateDoc(doc(firebase.firestore, 'users', userId), changes));
}

export function updateLastLocation(firebase, userId, { lat, lng }) {
  return updateProfile(firebase, userId, {
    lastLocation: { lat, lng, geohash: geohashForLocation([lat, lng]), updatedAt: serverTimestamp() },
  });
}
