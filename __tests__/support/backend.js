import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase-admin/app';
import { connectAdmin } from '../../dev/emulators/admin';
import { createSeeder } from '../../dev/fixtures/seeder';
import { toModel } from '../../functions/shared/documents';

/** Returns the ID of a new, empty emulator project, in which no trigger fires. */
export function createProjectId() {
  return `demo-test-${randomUUID().slice(0, 8)}`;
}

/** Connects a test file to `projectId` with the admin SDK, and registers its cleanup. */
export function connectBackend(projectId) {
  const { app, auth, firestore } = connectAdmin(projectId);
  const seed = createSeeder({ auth, firestore });

  afterEach(() => seed.removeCities());
  afterAll(async () => {
    await firestore.terminate();
    await deleteApp(app);
  });

  /** Resolves to the models of `collectionName` whose fields equal those of `filter`. */
  async function findDocuments(collectionName, filter = {}) {
    const query = Object.entries(filter).reduce(
      (result, [field, value]) => result.where(field, '==', value),
      firestore.collection(collectionName),
    );
    return (await query.get()).docs.map(toModel);
  }

  async function readDocument(documentPath) {
    const snapshot = await firestore.doc(documentPath).get();
    return snapshot.exists ? toModel(snapshot) : null;
  }

  return { auth, firestore, seed, findDocuments, readDocument };
}
