import { deleteDoc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { subscribeToQuery } from './listeners';
import { getMemberDocumentRef, queryMemberDocuments } from './memberDocuments';
import { applyTimeout } from './requests';

export function subscribeToBlocks(firebase, userId, observer) {
  return subscribeToQuery(queryMemberDocuments(firebase, 'blocks', userId), observer);
}

/** Also removes a follow, since a business is never both followed and blocked. */
export function blockBusiness(firebase, { userId, businessId, businessName }) {
  const block = { userId, businessId, businessName, createdAt: serverTimestamp() };
  return applyTimeout(
    writeBatch(firebase.firestore)
      .set(getMemberDocumentRef(firebase, 'blocks', userId, businessId), block)
      .delete(getMemberDocumentRef(firebase, 'follows', userId, businessId))
      .commit(),
  );
}

export function unblockBusiness(firebase, { userId, businessId }) {
  return applyTimeout(deleteDoc(getMemberDocumentRef(firebase, 'blocks', userId, businessId)));
}
