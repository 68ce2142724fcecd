import { FieldValue } from 'firebase-admin/firestore';
import { isAwaitingApproval } from '../../shared/moderation.js';
import { readModel } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';
import { buildLogEntry, getLogEntryRef, identifyModerator } from '../moderation/moderationLog.js';

const COMPETING_CLAIM_REASON = 'Another claim for this business was approved.';

function buildDecision(status, reason) {
  return { status, reason, decidedAt: FieldValue.serverTimestamp() };
}

async function grantOwnership(firestore, transaction, { claim, business }) {
  if (business.claimed) throw createRefusal('failed-precondition', 'This business already has an owner.');
  const pendingClaims = await transaction.get(
    firestore.collection('claims').where('businessId', '==', business.id).where('status', '==', 'pending'),
  );
  for (const { id, ref } of pendingClaims.docs) {
    if (id !== claim.id) transaction.update(ref, buildDecision('rejected', COMPETING_CLAIM_REASON));
  }
  transaction.update(firestore.doc(`businesses/${business.id}`), {
    ownerIds: [claim.userId],
    claimed: true,
    hidden: business.hidden && !isAwaitingApproval(business),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Sets a pending claim's `status`. Repeating the same decision changes nothing. */
export async function decideClaim(dependencies, { input: { claimId, status, reason = null }, userId }) {
  const { firestore } = dependencies;
  const moderator = await identifyModerator(dependencies, userId);

  await firestore.runTransaction(async (transaction) => {
    const claimRef = firestore.doc(`claims/${claimId}`);
    const claim = await readModel(claimRef, transaction);
    if (!claim) throw createRefusal('not-found', 'This claim has been withdrawn.');
    if (claim.userId === userId) throw createRefusal('permission-denied', 'Another moderator must decide your claim.');
    if (claim.status === status) return;
    if (claim.status !== 'pending')
      throw createRefusal('failed-precondition', `This claim was already ${claim.status}.`);

    const business = await readModel(firestore.doc(`businesses/${claim.businessId}`), transaction);
    if (status === 'approved') await grantOwnership(firestore, transaction, { claim, business });
    transaction.update(claimRef, buildDecision(status, reason));
    transaction.set(
      getLogEntryRef(firestore, `claim-${claimId}`),
      buildLogEntry(moderator, {
        action: status === 'approved' ? 'approve_claim' : 'reject_claim',
        business,
        targetType: 'claim',
        targetId: claimId,
        targetSummary: claim.role,
        reason,
      }),
    );
  });
  return {};
}
