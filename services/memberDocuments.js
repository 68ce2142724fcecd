import { collection, doc, query, where } from 'firebase/firestore';
import { getMemberDocumentId } from '../functions/shared/documents';

// `collectionName` is 'follows', 'blocks' or 'savedEvents'.

export function getMemberDocumentRef(firebase, collectionName, userId, targetId) {
  return doc(firebase.firestore, collectionName, getMemberDocumentId(userId, targetId));
}

export function queryMemberDocuments(firebase, collectionName, userId, ...constraints) {
  return query(collection(firebase.firestore, collectionName), where('userId', '==', userId), ...constraints);
}
