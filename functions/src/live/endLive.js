import { FieldValue } from 'firebase-admin/firestore';
import { isBusinessLive } from '../../shared/businesses.js';
import { requireOwnedBusiness } from '../core/access.js';

/** Returns the update that ends a live business's broadcast at `nowMs`. */
export function buildEndLiveFields(nowMs) {
  const now = new Date(nowMs);
  return { liveUntil: now, liveEndedAt: now, liveMessage: null, updatedAt: FieldValue.serverTimestamp() };
}

export function endLive({ firestore, clock }, { input: { businessId }, userId }) {
  return firestore.runTransaction(async (transaction) => {
    const business = await requireOwnedBusiness(firestore, { businessId, userId }, transaction);
    const nowMs = clock.getNowMs();
    if (isBusinessLive(business, nowMs))
      transaction.update(firestore.doc(`businesses/${businessId}`), buildEndLiveFields(nowMs));
    return {};
  });
}
