import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { DEMO_ACCOUNTS } from '../demo/demoAccounts.js';
import { LOOPBACK_HOST, PASSKEY_RP_ID, PORTS, PROJECT_ID } from '../settings.js';

const MARKERS = [
  PROJECT_ID,
  PASSKEY_RP_ID,
  'devOutbox',
  'createFake',
  ...DEMO_ACCOUNTS.flatMap(({ id, email }) => [id, email]),
  ...[PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.smtp].map((port) => `${LOOPBACK_HOST}:${port}`),
];

/** Throws if the file names a fake, a test login or an emulator address. Hermes bytecode stores ASCII as it is. */
export function assertNoDevelopmentMarker(filePath) {
  const content = readFileSync(filePath);
  const marker = MARKERS.find((text) => content.includes(text));
  assert.equal(marker, undefined, `${filePath} contains "${marker}"`);
}
