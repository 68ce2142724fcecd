import { formatCommandError } from '../../scripts/lib/usageError.js';

const cleanups = [];
let exitPromise = null;

/** Registers `cleanup` to run, newest first, when the command ends or is interrupted. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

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
