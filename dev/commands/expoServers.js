import { setTimeout as delay } from 'node:timers/promises';
import { UsageError } from '../../scripts/lib/usageError.js';
import { LOOPBACK_HOST, PORTS } from '../settings.js';
import { requireFreePort } from './prerequisites.js';
import { startProcess } from './processes.js';

export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

const POLL_INTERVAL_MS = 500;

async function isMetroRunning(port) {
  const response = await fetch(`http://localhost:${port}/status`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts Metro for the Expo root `dev/<name>`, and resolves to its process when it answers. */
export async function startExpoServer(name, { flags = ['--localhost'], env } = {}) {
  const port = PORTS[name];
  await requireFreePort(port, name);
  const server = startProcess(
    process.execPath,
    ['node_modules/expo/bin/cli', 'start', `dev/${name}`, '--port', String(port), ...flags],
    {
      env: { EXPO_OFFLINE: '1', BROWSER: 'none', EXPO_PUBLIC_EMULATOR_HOST: LOOPBACK_HOST, ...env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  while (!(await isMetroRunning(port))) {
    if (server.exitCode !== null) throw new UsageError(`Metro did not start for dev/${name}.`);
    await delay(POLL_INTERVAL_MS);
  }
  return server;
}
