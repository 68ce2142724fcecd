import { GrpcStatus } from 'firebase-admin/firestore';

const EMULATOR_ABORT_MESSAGE = 'Transaction is invalid or closed';

function convertAbortError(error) {
  if (error.message?.includes(EMULATOR_ABORT_MESSAGE)) error.code = GrpcStatus.ABORTED;
  throw error;
}

/**
 * When a read loses a lock wait, Firestore answers ABORTED and the SDK retries the transaction. The
 * emulator answers INVALID_ARGUMENT instead. This gives `firestore` the production behavior.
 */
export function retryAbortedTransactions(firestore) {
  const runTransaction = Object.getPrototypeOf(firestore).runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    runTransaction((transaction) => Promise.resolve(update(transaction)).catch(convertAbortError), options);
  return firestore;
}
