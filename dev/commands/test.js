import { once } from 'node:events';
import { findChromium } from '../screenshots/browser.js';
import { PORTS } from '../settings.js';
import { startBackend } from './backend.js';
import { startExpoServer } from './expoServers.js';
import { requireFreePort } from './prerequisites.js';
import { startProcess } from './processes.js';
import { runCommand } from './runCommand.js';
import { warmCallables } from './warmFunctions.js';

async function runNode(nodeArguments) {
  const [exitCode] = await once(
    startProcess(process.execPath, nodeArguments, { stdio: ['ignore', 'inherit', 'inherit'] }),
    'exit',
  );
  return exitCode ?? 1;
}

// Arguments go to Jest, and leave out the browser test.
await runCommand(async () => {
  const jestArguments = process.argv.slice(2);
  const shouldTestBrowser = jestArguments.length === 0;
  if (shouldTestBrowser) {
    findChromium();
    await requireFreePort(PORTS.preview, 'preview');
  }

  console.log('Starting the Firebase emulators…');
  await startBackend();
  await warmCallables();
  const jestExitCode = await runNode(['node_modules/jest/bin/jest.js', ...jestArguments]);
  if (jestExitCode !== 0 || !shouldTestBrowser) return jestExitCode;

  await startExpoServer('preview');
  return runNode(['--test', '--test-reporter=spec', '__tests__/browser/goLive.test.mjs']);
});
