import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { UsageError, formatCommandError } from '../../scripts/lib/usageError.js';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const STOP_TIMEOUT_MS = 20000;
const cleanups = [];

export { UsageError };

/** Registers `cleanup` to run, newest first, when the command ends or is interrupted. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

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

let exitPromise = null;

function cleanUpAndExit(exitCode) {
  exitPromise ??= (async () => {
    for (const cleanup of cleanups.reverse()) await cleanup();
    process.exit(exitCode);
  })();
  return exitPromise;
}

/** Runs `main`, then stops everything that it started and exits with the code that it returned. */
export async function runCommand(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => cleanUpAndExit(130));
  try {
    await cleanUpAndExit((await main()) ?? 0);
  } catch (error) {
    if (!exitPromise) console.error(formatCommandError(error));
    await cleanUpAndExit(1);
  }
}
