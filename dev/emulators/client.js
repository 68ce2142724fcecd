import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator, httpsCallable } from 'firebase/functions';
import { createFirebaseClient } from '../../api/firebaseClient.js';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../settings.js';

/** Returns the app's `firebase` dependency, connected to the emulators on `host`. */
export function createEmulatorClient({ persistence, host = LOOPBACK_HOST, appName }) {
  const firebase = createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'demo-key' },
    persistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, PORTS.functions);
  return firebase;
}

/** Returns the `readOutbox` option of `createFakePushGateway`. */
export function createOutboxReader(firebase) {
  return async (token) => (await httpsCallable(firebase.functions, 'readDevOutbox')({ token })).data;
}
