import { GrpcStatus, WriteBatch } from 'firebase-admin/firestore';

const { commit } = WriteBatch.prototype;

/**
 * Under concurrent clients, the emulator occasionally answers a commit with UNKNOWN. Transactions
 * and the client SDK retry that code. This makes the admin SDK's plain writes retry it once too.
 */
export function retryUnknownCommitErrors() {
  WriteBatch.prototype.commit = function commitWithRetry() {
    return commit.call(this).catch((error) => {
      if (error.code !== GrpcStatus.UNKNOWN) throw error;
      return commit.call(this);
    });
  };
}
