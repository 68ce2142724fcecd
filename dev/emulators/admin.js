import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../settings.js';
import { retryUnknownCommitErrors } from './commitRetry.js';
import { retryAbortedTransactions } from './transactionRetry.js';

retryUnknownCommitErrors();

/** Returns the admin SDK's `{ app, auth, firestore }` for `projectId` on the local emulators. */
export function connectAdmin(projectId = PROJECT_ID) {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { app, auth: getAuth(app), firestore: retryAbortedTransactions(getFirestore(app)) };
}
