import { doc, updateDoc } from 'firebase/firestore';
import { subscribeToDocument } from './listeners';
import { applyTimeout } from './requests';

export function subscribeToProfile(firebase, userId, observer) {
  return subscribeToDocument(doc(firebase.firestore, 'users', userId), observer);
}

export function updateProfile(firebase, userId, changes) {
  return applyTimeout(updateDoc(doc(firebase.firestore, 'users', userId), changes));
}
