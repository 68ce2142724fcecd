import { once } from 'node:events';
import { startBackend } from './backend.js';
import { runCommand, startProcess } from './processes.js';

await runCommand(async () => {
  console.log('Starting the Firebase emulators…');
  await startBackend();
  const jest = startProcess(process.execPath, ['node_modules/jest/bin/jest.js', ...process.argv.slice(2)], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const [exitCode] = await once(jest, 'exit');
  return exitCode ?? 1;
});
