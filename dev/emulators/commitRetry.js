import { GrpcStatus, WriteBatch } from 'firebase-admin/firestore';

const { commit } = WriteBatch.prototype;

// A `create` or an `add` finds the document that the first attempt wrote.
function ignoreAlreadyExists(error) {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  return [];
}

/**
 * The emulator applies a commit and then notifies the listen streams. If one of them is closing, it
 * throws and answers UNKNOWN. Transactions and the client SDK retry that code, and this makes the
 * admin SDK's plain writes retry it once too.
 */
export function retryUnknownCommitErrors() {
  WriteBatch.prototype.commit = function commitWithRetry() {
    return commit.call(this).catch((error) => {
      if (error.code !== GrpcStatus.UNKNOWN) throw error;
      return commit.call(this).catch(ignoreAlreadyExists);
    });
  };
}
