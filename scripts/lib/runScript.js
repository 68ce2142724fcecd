import { formatCommandError } from './usageError.js';

/** Runs `main`, and sets the exit code to its result, or to 1 after printing its error. */
export async function runScript(main) {
  try {
    process.exitCode = (await main()) ?? 0;
  } catch (error) {
    console.error(formatCommandError(error));
    process.exitCode = 1;
  }
}
