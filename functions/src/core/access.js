import { toModel } from '../../shared/documents.js';
import { createRefusal } from './refusal.js';

/** Reads `documentRef` as a model, or null. Pass `transaction` to read inside one. */
export async function readModel(documentRef, transaction) {
  const snapshot = await (transaction ? transaction.get(documentRef) : documentRef.get());
  return snapshot.exists ? toModel(snapshot) : null;
}

/** Returns the user, or throws unauthenticated: an ID token outlives account deletion by up to an hour. */
export async function requireAccount(firestore, userId, transaction) {
  const user = await readModel(firestore.doc(`users/${userId}`), transaction);
  if (!user) throw createRefusal('unauthenticated', 'Sign in to continue.');
  return user;
}

/** Returns the business, or throws permission-denied unless `userId` is one of its owners. */
export async function requireOwnedBusiness(firestore, { businessId, userId }, transaction) {
  const business = await readModel(firestore.doc(`businesses/${businessId}`), transaction);
  if (!business?.ownerIds.includes(userId)) {
    throw createRefusal('permission-denied', 'Only this business’s owners can do that.');
  }
  return business;
}

/** Returns the user, or throws permission-denied unless `userId` has the moderator role. */
export async function requireModerator(firestore, userId) {
  const user = await readModel(firestore.doc(`users/${userId}`));
  if (user?.role !== 'moderator') throw createRefusal('permission-denied', 'Only moderators can do that.');
  return user;
}
