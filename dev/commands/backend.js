import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { UsageError } from '../../scripts/lib/usageError.js';
import { startMailServer } from '../emulators/mailServer.js';
import { PORTS, PROJECT_ID } from '../settings.js';
import { requireFreePort, requireProgram } from './prerequisites.js';
import { startProcess } from './processes.js';
import { ROOT_DIRECTORY } from './rootDirectory.js';
import { addCleanup } from './runCommand.js';

const LOG_PATH = 'dev/.cache/emulators.log';

function waitUntilReady(emulators) {
  return new Promise((resolve, reject) => {
    createInterface(emulators.stdout).on('line', (line) => {
      if (line.includes('Failed to load function'))
        reject(new UsageError(`The functions did not load. See ${LOG_PATH}.`));
      if (line.includes('All emulators ready')) resolve();
    });
    emulators.on('exit', () => reject(new UsageError(`The Firebase emulators did not start. See ${LOG_PATH}.`)));
  });
}

/** Starts the Firebase emulators and the local SMTP server, and resolves when they are ready. */
export async function startBackend({ onMail } = {}) {
  for (const service of ['auth', 'firestore', 'functions', 'smtp']) await requireFreePort(PORTS[service], service);
  requireProgram('java', '-version', 'Install Java 17 or later.');
  requireProgram('firebase', '--version', 'Install the Firebase CLI with "npm install -g firebase-tools@14".');

  const logPath = path.join(ROOT_DIRECTORY, LOG_PATH);
  await mkdir(path.dirname(logPath), { recursive: true });
  const log = createWriteStream(logPath);
  const emulators = startProcess(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, '--config', 'firebase.dev.json'],
    { env: { FUNCTIONS_DISCOVERY_TIMEOUT: '60' } },
  );
  emulators.stdout.pipe(log, { end: false });
  emulators.stderr.pipe(log, { end: false });
  await waitUntilReady(emulators);

  const mailServer = await startMailServer(onMail);
  addCleanup(mailServer.stop);
  return { emulators };
}
