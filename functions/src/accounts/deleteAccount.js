import { FieldValue } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../core/chunks.js';
import { removeOwner } from '../owners/removeOwner.js';

const BATCH_SIZE = 400;

// Passkeys come first, because signing in with one would create the user's document again.
const DELETED_COLLECTIONS = [
  'passkeys',
  'passkeyChallenges',
  'proofs',
  'follows',
  'savedEvents',
  'blocks',
  'nearbyAlertCounts',
];

// The records that stay, with the update that removes the user from each.
const ANONYMIZED_FIELDS = {
  claims: { userId: null, phone: null, proofUrl: null },
  reports: { userId: null },
  moderationLog: { userId: null, moderatorName: null },
  broadcasts: { userId: null },
};

async function writeMatches(query, addWrite) {
  const { docs } = await query.select().get();
  for (const chunk of splitIntoChunks(docs, BATCH_SIZE)) {
    const batch = query.firestore.batch();
    for (const { ref } of chunk) addWrite(batch, ref);
    await batch.commit();
  }
}

function deleteMatches(query) {
  return writeMatches(query, (batch, documentRef) => batch.delete(documentRef));
}

function updateMatches(query, fields) {
  return writeMatches(query, (batch, documentRef) => batch.update(documentRef, fields));
}

function queryByUser(firestore, collectionName, userId) {
  return firestore.collection(collectionName).where('userId', '==', userId);
}

async function deleteRecords(firestore, userId) {
  await deleteMatches(queryByUser(firestore, 'claims', userId).where('status', '==', 'pending'));
  for (const collectionName of DELETED_COLLECTIONS) await deleteMatches(queryByUser(firestore, collectionName, userId));
}

async function removeOwnerships(dependencies, userId) {
  const businesses = dependencies.firestore.collection('businesses').where('ownerIds', 'array-contains', userId);
  for (const { id } of (await businesses.select().get()).docs)
    await removeOwner(dependencies, { businessId: id, userId });
}

async function anonymizeRecords(firestore, userId) {
  for (const [collectionName, fields] of Object.entries(ANONYMIZED_FIELDS)) {
    await updateMatches(queryByUser(firestore, collectionName, userId), fields);
  }
  await updateMatches(
    firestore.collection('moderationLog').where('targetType', '==', 'owner').where('targetId', '==', userId),
    { targetId: null, targetSummary: null },
  );
  await updateMatches(firestore.collection('alertPages').where('userIds', 'array-contains', userId), {
    userIds: FieldValue.arrayRemove(userId),
  });
}

async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    // An ID token outlives its user, so a retry after a lost response gets here.
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Each step finds its own remaining work, so a retry completes an interrupted deletion. */
export async function deleteAccount(dependencies, { userId }) {
  const { auth, firestore } = dependencies;
  // Without this document, the user gets no alerts and cannot add follows, claims or reports.
  await firestore.doc(`users/${userId}`).delete();
  // Pending claims go before ownerships, since an approval would add one.
  await deleteRecords(firestore, userId);
  await removeOwnerships(dependencies, userId);
  await anonymizeRecords(firestore, userId);
  // Last, because a retry needs the session.
  await deleteAuthUser(auth, userId);
  return {};
}
