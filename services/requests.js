import { waitForPendingWrites } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { SECOND_MS } from '../functions/shared/durations';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Rejects with a TimeoutError unless `promise` settles in time. Firestore keeps a timed-out write
 * queued, so a write must use a document ID that stays the same when the user retries.
 */
export function applyTimeout(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  return pTimeout(promise, { milliseconds: timeoutMs });
}

/**
 * Resolves once the server has accepted or refused every write that is queued now.
 * It is async because the SDK throws synchronously for a terminated client, and callers expect a rejection.
 */
export async function waitForQueuedWrites(firebase) {
  return waitForPendingWrites(firebase.firestore);
}

export async function callFunction(firebase, name, input = {}, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  // The SDK's own timeout starts only after it has refreshed the ID token, which can also hang.
  const response = await applyTimeout(
    httpsCallable(firebase.functions, name, { timeout: timeoutMs })(input),
    timeoutMs,
  );
  return response.data;
}
