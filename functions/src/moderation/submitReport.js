import { FieldValue } from 'firebase-admin/firestore';
import { isBusinessLive } from '../../shared/businesses.js';
import { summarizeTarget } from '../../shared/moderation.js';
import { requireAccount } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';
import { createMissingTargetRefusal, readTarget } from './targets.js';

/** Stores an open report with the target's text, which its owner may change later. A repeated `reportId` changes nothing. */
export async function submitReport({ firestore, clock }, { input: { reportId, ...report }, userId }) {
  await firestore.runTransaction(async (transaction) => {
    await requireAccount(firestore, userId, transaction);
    const reportRef = firestore.doc(`reports/${reportId}`);
    if ((await transaction.get(reportRef)).exists) return;

    const { business, target } = await readTarget(firestore, report, transaction);
    // The author can read the report, which would reveal a hidden target's text.
    if (business.hidden || target.hidden) throw createMissingTargetRefusal();
    if (report.targetType === 'live_message' && !isBusinessLive(business, clock.getNowMs())) {
      throw createRefusal('failed-precondition', 'That broadcast has already ended.');
    }
    transaction.create(reportRef, {
      ...report,
      userId,
      businessName: business.name,
      targetSummary: summarizeTarget(report.targetType, target),
      status: 'open',
      createdAt: FieldValue.serverTimestamp(),
    });
  });
  return {};
}
