import { buildMapEntry } from '../../shared/mapEntries.js';

/** Adds to `writer`, a transaction or a batch, the write that makes the map entry match the `business` document. */
export function writeMapEntry(writer, businessRef, business) {
  const entryRef = businessRef.firestore.doc(`mapEntries/${businessRef.id}`);
  const entry = buildMapEntry(business);
  if (entry) writer.set(entryRef, entry);
  else writer.delete(entryRef);
}

/** Copies from the stored business in a transaction, since triggers arrive unordered and sometimes twice. */
export function syncMapEntry({ firestore }, businessId) {
  return firestore.runTransaction(async (transaction) => {
    const business = await transaction.get(firestore.doc(`businesses/${businessId}`));
    if (business.exists) writeMapEntry(transaction, business.ref, business.data());
  });
}
