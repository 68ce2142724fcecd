import { seedDemoCity } from '../demo/seedDemoCity.js';
import { connectAdmin } from '../emulators/admin.js';
import { LOOPBACK_HOST } from '../settings.js';
import { startBackend } from './backend.js';
import { requireFreePort } from './prerequisites.js';

// The Firebase CLI's default. It would move to another port if this one were busy.
const HUB_PORT = 4400;

async function callHub(action) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${HUB_PORT}/functions/${action}`, { method: 'PUT' });
  if (!response.ok) throw new Error(`The emulator hub answered ${action} with status ${response.status}`);
}

/** `startBackend`, followed by `seedDemoCity` at `nowMs` and the optional `seedExtraData(firestore)`. */
export async function startSeededBackend({ nowMs, seedExtraData, onMail }) {
  await requireFreePort(HUB_PORT, 'emulator hub');
  const backend = await startBackend({ onMail });
  const admin = connectAdmin();

  // Hundreds of writes at once would make the emulator start a process for each trigger that is busy.
  await callHub('disableBackgroundTriggers');
  await seedDemoCity(admin, { nowMs });
  await seedExtraData?.(admin.firestore);
  await callHub('enableBackgroundTriggers');
  return backend;
}
