import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { getCalendarDate } from '../functions/shared/cityTime';
import { applyTimeout } from './requests';

const INITIAL_FIELDS = { specials: { soldOutDate: null }, events: { status: 'scheduled' }, popups: {} };

/** The inverse of `toModel`. A popup's `date` follows its start, and `isConfirmed` renews a special's `confirmedAt`. */
function toDocumentFields(collectionName, { startMs, endMs, isConfirmed, ...fields }, timezone) {
  return {
    ...fields,
    ...(startMs && { start: new Date(startMs) }),
    ...(startMs && collectionName === 'popups' && { date: getCalendarDate(startMs, timezone) }),
    ...(endMs && { end: new Date(endMs) }),
    ...(isConfirmed && { confirmedAt: serverTimestamp() }),
  };
}

/** Commits a plan in one batch, so that a series is never half saved. `creates` and `updates` list `{ id, ...fields }`. */
export function writeItems(firebase, business, collectionName, { creates = [], updates = [], deleteIds = [] }) {
  const batch = writeBatch(firebase.firestore);
  const getItemRef = (itemId) => doc(firebase.firestore, collectionName, itemId);

  for (const { id, ...fields } of creates) {
    batch.set(getItemRef(id), {
      ...INITIAL_FIELDS[collectionName],
      ...toDocumentFields(collectionName, fields, business.timezone),
      businessId: business.id,
      hidden: false,
      hiddenBy: null,
      hiddenReason: null,
      createdAt: serverTimestamp(),
    });
  }
  for (const { id, ...fields } of updates) {
    batch.update(getItemRef(id), toDocumentFields(collectionName, fields, business.timezone));
  }
  for (const id of deleteIds) batch.delete(getItemRef(id));
  return applyTimeout(batch.commit());
}
