import { createHash } from 'node:crypto';
import { toModel } from '../../shared/documents.js';

/** The document ID is a hash, because a credential ID can have a form that Firestore reserves. */
export function getPasskeyRef(firestore, credentialId) {
  return firestore.collection('passkeys').doc(createHash('sha256').update(credentialId).digest('hex'));
}

/** Resolves to the passkeys of `userId`, oldest first. */
export async function readPasskeys(firestore, userId) {
  const snapshot = await firestore.collection('passkeys').where('userId', '==', userId).get();
  return snapshot.docs.map(toModel).sort((first, second) => first.createdAtMs - second.createdAtMs);
}
