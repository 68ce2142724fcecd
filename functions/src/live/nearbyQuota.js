import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { getMemberDocumentId } from '../../shared/documents.js';
import { DAY_MS } from '../../shared/durations.js';
import { GO_LIVE } from '../../shared/limits.js';
import { splitIntoChunks } from '../core/chunks.js';

const TRANSACTION_CHUNK_SIZE = 100;
const MAX_CONCURRENT_TRANSACTIONS = 4;

/**
 * Counts `broadcastId` against each recipient's nearby alerts on `serviceDate`, and returns the
 * recipients who had one left. Repeating it for the same broadcast changes nothing.
 */
export async function reserveNearbyAlerts(firestore, recipients, { broadcastId, serviceDate, nowMs }) {
  const getCountRef = ({ userId }) => firestore.doc(`nearbyAlertCounts/${getMemberDocumentId(userId, serviceDate)}`);

  function hasAlertLeft(count) {
    const broadcastIds = count.get('broadcastIds') ?? [];
    return broadcastIds.includes(broadcastId) || broadcastIds.length < GO_LIVE.maxNearbyAlertsPerDay;
  }

  function reserveChunk(chunk) {
    return firestore.runTransaction(async (transaction) => {
      const counts = await transaction.getAll(...chunk.map(getCountRef));
      const reserved = chunk.filter((recipient, index) => hasAlertLeft(counts[index]));
      for (const recipient of reserved) {
        const fields = {
          userId: recipient.userId,
          broadcastIds: FieldValue.arrayUnion(broadcastId),
          expiresAt: new Date(nowMs + 2 * DAY_MS),
        };
        transaction.set(getCountRef(recipient), fields, { merge: true });
      }
      return reserved;
    });
  }

  return (
    await pMap(splitIntoChunks(recipients, TRANSACTION_CHUNK_SIZE), reserveChunk, {
      concurrency: MAX_CONCURRENT_TRANSACTIONS,
    })
  ).flat();
}
