import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { subscribeToQuery } from './listeners';

// A weekly stop is up to 5 popups, so this many usually hold several distinct locations.
const RECENT_POPUP_COUNT = 30;

/** Includes popups that have ended or are hidden, so only the business's owners may call it. */
export function subscribeToRecentPopups(firebase, businessId, observer) {
  return subscribeToQuery(
    query(
      collection(firebase.firestore, 'popups'),
      where('businessId', '==', businessId),
      orderBy('createdAt', 'desc'),
      limit(RECENT_POPUP_COUNT),
    ),
    observer,
  );
}
