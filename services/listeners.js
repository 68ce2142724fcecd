import { onSnapshot } from 'firebase/firestore';
import { TimeoutError } from 'p-timeout';
import { toModel } from '../functions/shared/documents';
import { MINUTE_MS, SECOND_MS } from '../functions/shared/durations';
import { REQUEST_TIMEOUT_MS } from './requests';

/**
 * Calls `onData` with each snapshot once the server has answered, and `onError` when the listener
 * fails or has had no server connection for REQUEST_TIMEOUT_MS. A failed listener restarts with
 * exponential backoff. Returns an unsubscribe function.
 */
function startListener(reference, { onData, onError }) {
  let unsubscribe;
  let timer = null;
  let failureCount = 0;
  let hasServerData = false;
  let confirmedSnapshot = null;
  let hasPendingWrites = false;

  function clearTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function startTimeout() {
    timer ??= setTimeout(
      () => onError(new TimeoutError(`No server snapshot within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
  }

  function handleSnapshot(snapshot) {
    if (snapshot.metadata.fromCache) {
      startTimeout();
    } else {
      clearTimer();
      hasServerData = true;
      failureCount = 0;
    }
    // Offline, Firestore first answers from its empty memory cache, which must not replace saved data.
    if (!hasServerData) return;
    hasPendingWrites = snapshot.metadata.hasPendingWrites;
    if (!hasPendingWrites) confirmedSnapshot = snapshot;
    onData(snapshot);
  }

  function handleError(error) {
    clearTimer();
    timer = setTimeout(subscribe, Math.min(SECOND_MS * 2 ** failureCount, MINUTE_MS));
    failureCount += 1;
    // A failed listener never reports the rollback of a refused write.
    if (hasPendingWrites && confirmedSnapshot) onData(confirmedSnapshot);
    hasPendingWrites = false;
    onError(error);
  }

  function subscribe() {
    clearTimer();
    hasServerData = false;
    startTimeout();
    unsubscribe = onSnapshot(reference, { includeMetadataChanges: true }, handleSnapshot, handleError);
  }

  subscribe();
  return () => {
    clearTimer();
    unsubscribe();
  };
}

/** `onData` receives a list of models. */
export function subscribeToQuery(query, { onData, onError }) {
  return startListener(query, { onData: (snapshot) => onData(snapshot.docs.map(toModel)), onError });
}

/** `onData` receives a model, or null if the document is missing or the rules hide it. */
export function subscribeToDocument(documentRef, { onData, onError }) {
  return startListener(documentRef, {
    onData: (snapshot) => onData(snapshot.exists() ? toModel(snapshot) : null),
    onError: (error) => (error.code === 'permission-denied' ? onData(null) : onError(error)),
  });
}
