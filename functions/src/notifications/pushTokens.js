import { requireAccount } from '../core/access.js';

/** Gives `token` to the caller and removes it from any other account that used the same phone. */
export function registerPushToken({ firestore }, { input: { token }, userId }) {
  return firestore.runTransaction(async (transaction) => {
    await requireAccount(firestore, userId, transaction);
    const holders = await transaction.get(firestore.collection('users').where('pushToken', '==', token));
    holders.docs.filter(({ id }) => id !== userId).forEach(({ ref }) => transaction.update(ref, { pushToken: null }));
    if (!holders.docs.some(({ id }) => id === userId))
      transaction.update(firestore.doc(`users/${userId}`), { pushToken: token });
    return {};
  });
}

export async function unregisterPushToken({ firestore }, { userId }) {
  const user = await firestore.doc(`users/${userId}`).get();
  if (user.exists) await user.ref.update({ pushToken: null });
  return {};
}
