/** A failure that the operator can fix. Commands print its message without a stack. */
export class UsageError extends Error {}

export function formatCommandError(error) {
  const isUsageError = error instanceof UsageError || String(error.code).startsWith('ERR_PARSE_ARGS');
  return isUsageError ? error.message : error.stack;
}
