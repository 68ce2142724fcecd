import { collection } from 'firebase/firestore';
import { subscribeToQuery } from './listeners';

export function subscribeToCities(firebase, observer) {
  return subscribeToQuery(collection(firebase.firestore, 'cities'), observer);
}
