/** Counts instead of incrementing, since triggers arrive unordered and sometimes twice. */
export function updateFollowerCount({ firestore }, businessId) {
  return firestore.runTransaction(async (transaction) => {
    const aggregate = await transaction.get(
      firestore.collection('follows').where('businessId', '==', businessId).count(),
    );
    transaction.set(
      firestore.doc(`businessStats/${businessId}`),
      { followerCount: aggregate.data().count },
      { merge: true },
    );
  });
}
