import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { UsageError } from '../../scripts/lib/usageError.js';
import { LOOPBACK_HOST } from '../settings.js';

export function requireProgram(command, versionFlag, instruction) {
  if (spawnSync(command, [versionFlag]).status !== 0) {
    throw new UsageError(`Missing prerequisite: "${command}" does not run. ${instruction}`);
  }
}

export async function requireFreePort(port, purpose) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new UsageError(`Port ${port} (${purpose}) is busy. Stop the process that uses it and run this again.`);
  }
  await once(server.close(), 'close');
}
