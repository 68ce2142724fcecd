import { readModel } from './access.js';
import { createRefusal } from './refusal.js';

/** Returns the user, or throws unauthenticated: an ID token outlives account deletion by up to an hour. */
export async function requireAccount(firestore, userId, transaction) {
  const user = await readModel(firestore.doc(`users/${userId}`), transaction);
  if (!user) throw createRefusal('unauthenticated', 'Sign in to continue.');
  return user;
}
