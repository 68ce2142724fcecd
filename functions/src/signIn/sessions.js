import { buildUserDocument } from '../../shared/users.js';

/**
 * Creates the document of `userId` unless it exists, and resolves to `{ token, isNewUser }`, where
 * `token` is for `signInWithCustomToken`.
 */
export async function createSession({ auth, clock, firestore }, { userId, homeCity }) {
  const userRef = firestore.doc(`users/${userId}`);
  const isNewUser = await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(userRef)).exists) return false;
    transaction.create(userRef, buildUserDocument({ userId, homeCity }, clock.getNowMs()));
    return true;
  });
  return { token: await auth.createCustomToken(userId), isNewUser };
}
