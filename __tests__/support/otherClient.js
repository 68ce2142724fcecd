import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { connectAdmin } from '../../dev/emulators/admin';
import { createEmulatorClient } from '../../dev/emulators/client';
import { callFunction } from '../../services/requests';

// Allows for the emulator's cold start on a busy machine.
const TIMEOUT_MS = 60000;

/** Calls a callable in the emulator as `user`, from another device than the one under test. */
export async function callAsUser(user, name, input) {
  const firebase = createEmulatorClient({ persistence: inMemoryPersistence, appName: randomUUID() });
  try {
    await signInWithCustomToken(firebase.auth, await connectAdmin().auth.createCustomToken(user.id));
    return await callFunction(firebase, name, input, { timeoutMs: TIMEOUT_MS });
  } finally {
    await deleteApp(firebase.app);
  }
}
