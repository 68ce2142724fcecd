import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY } from './rootDirectory.js';
import { addCleanup } from './runCommand.js';

const STOP_TIMEOUT_MS = 20000;

async function stopProcessGroup(child) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  const killTimer = setTimeout(() => process.kill(-child.pid, 'SIGKILL'), STOP_TIMEOUT_MS);
  process.kill(-child.pid, 'SIGINT');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/** Starts a child in its own process group, so that it and its children get exactly one SIGINT. */
export function startProcess(command, commandArguments, { env, ...options } = {}) {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
  addCleanup(() => stopProcessGroup(child));
  return child;
}
