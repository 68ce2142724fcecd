import { arrayRemove, arrayUnion, doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { hasLocationChange } from '../utils/profileForm';
import { applyTimeout, callFunction } from './requests';

/** Applies each of `updates` in order, atomically. */
function updateBusiness(firebase, businessId, ...updates) {
  const batch = writeBatch(firebase.firestore);
  const businessRef = doc(firebase.firestore, 'businesses', businessId);
  for (const update of updates) batch.update(businessRef, { ...update, updatedAt: serverTimestamp() });
  return applyTimeout(batch.commit());
}

/** `profile` is the output of `profileFormSchema`. */
export function saveBusinessProfile(firebase, business, profile) {
  const { location, ...profileFields } = profile;
  return hasLocationChange(business, profile)
    ? callFunction(firebase, 'updateBusinessProfile', { businessId: business.id, profile })
    : updateBusiness(firebase, business.id, profileFields);
}

export function saveHours(firebase, businessId, hours) {
  return updateBusiness(firebase, businessId, { hours });
}

/** Also removes `pastDates`, which would otherwise fill the list's limit. */
export function addClosedDate(firebase, businessId, { date, pastDates }) {
  return updateBusiness(
    firebase,
    businessId,
    { closedDates: arrayRemove(...pastDates) },
    { closedDates: arrayUnion(date) },
  );
}

export function removeClosedDate(firebase, businessId, date) {
  return updateBusiness(firebase, businessId, { closedDates: arrayRemove(date) });
}
