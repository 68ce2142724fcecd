export const OFFLINE_MESSAGE = 'You’re offline';

const CONNECTION_ERROR_CODES = ['unavailable', 'deadline-exceeded', 'network-request-failed'];

export class OfflineError extends Error {
  name = 'OfflineError';
  message = 'The write was not sent because the device is offline';
}

/** Returns a Firebase error's code without its service prefix: 'functions/not-found' → 'not-found'. */
export function getErrorCode(error) {
  return String(error.code ?? '')
    .split('/')
    .at(-1);
}

export function isConnectionError(error) {
  return (
    error instanceof OfflineError ||
    error.name === 'TimeoutError' ||
    CONNECTION_ERROR_CODES.includes(getErrorCode(error))
  );
}

/** Returns whether the server refused the write. After any other failure, a write that was sent can still apply. */
export function isRefusal(error) {
  return Boolean(error.details?.userMessage) || getErrorCode(error) === 'permission-denied';
}

/** Returns what to tell the user about `error`, or null when there is no error. */
export function getErrorMessage(error) {
  if (!error) return null;
  if (error.details?.userMessage) return error.details.userMessage;
  if (error instanceof OfflineError) return OFFLINE_MESSAGE;
  if (isConnectionError(error)) return 'That’s taking too long. Check your connection and try again.';
  if (getErrorCode(error) === 'permission-denied')
    return 'That wasn’t allowed. It may have changed since you opened it.';
  return 'Something went wrong. Check your connection and try again.';
}
