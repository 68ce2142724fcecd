import { FieldValue } from 'firebase-admin/firestore';
import { ITEM_COLLECTIONS } from '../../functions/shared/enums.js';
import { DEMO_ID_PREFIX } from './businesses/index.js';
import { DEMO_ACCOUNTS } from './demoAccounts.js';

// Their IDs contain dates, so a run at another time would otherwise leave the earlier ones behind.
const DATED_COLLECTIONS = [...ITEM_COLLECTIONS, 'savedEvents'];

async function createAccount(auth, { id, email }) {
  try {
    await auth.createUser({ uid: id, email, emailVerified: true });
  } catch (error) {
    if (!['auth/uid-already-exists', 'auth/email-already-exists'].includes(error.code)) throw error;
  }
}

async function listObsoleteRefs(firestore, collectionName, documents) {
  const currentIds = new Set(documents.map(({ id }) => id));
  const stored = await firestore
    .collection(collectionName)
    .where('businessId', '>=', DEMO_ID_PREFIX)
    .where('businessId', '<', `${DEMO_ID_PREFIX}\uF8FF`)
    .select()
    .get();
  return stored.docs.filter(({ id }) => !currentIds.has(id)).map(({ ref }) => ref);
}

/** Creates the demo accounts and writes a `buildDemoDocuments` result over any earlier one. */
export async function storeDemoDocuments({ auth, firestore }, documentsByCollection) {
  await Promise.all(DEMO_ACCOUNTS.map((account) => createAccount(auth, account)));
  const batch = firestore.batch();
  for (const collectionName of DATED_COLLECTIONS) {
    const obsoleteRefs = await listObsoleteRefs(firestore, collectionName, documentsByCollection[collectionName]);
    for (const documentRef of obsoleteRefs) batch.delete(documentRef);
  }
  for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
    // searchCity finds changes by updatedAt, which must be the server's time whatever the demo's is.
    const serverFields = collectionName === 'businesses' ? { updatedAt: FieldValue.serverTimestamp() } : {};
    for (const { id, ...data } of documents) {
      batch.set(firestore.collection(collectionName).doc(id), { ...data, ...serverFields });
    }
  }
  await batch.commit();
}
