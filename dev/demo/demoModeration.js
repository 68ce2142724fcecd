import { HOUR_MS } from '../../functions/shared/durations.js';
import { summarizeTarget } from '../../functions/shared/moderation.js';
import { buildClaimDocument, buildReportDocument } from '../fixtures/moderationDocuments.js';

const AUTHOR_ID = 'demo-member';
const CLAIMED_BUSINESS_ID = 'demo-papa-nutrias';
const STALE_SPECIAL_ID = 'demo-crooked-shutter-happy-hour';

function buildPendingClaim(business, nowMs) {
  return buildClaimDocument(business, {
    id: 'demo-claim',
    userId: AUTHOR_ID,
    role: 'General manager',
    phone: '(504) 555-0199',
    createdAt: new Date(nowMs - 3 * HOUR_MS),
  });
}

function buildOpenReport(business, special, nowMs) {
  return buildReportDocument(business, {
    id: 'demo-report',
    userId: AUTHOR_ID,
    targetType: 'special',
    targetId: special.id,
    targetSummary: summarizeTarget('special', special),
    reason: 'wrong_info',
    details: 'The bartender said these went up to $10 in the fall.',
    createdAt: new Date(nowMs - 20 * HOUR_MS),
  });
}

/** Returns the `{ claims, reports }` documents that wait in the moderator's queues. */
export function buildModerationDocuments({ businesses, specials }, nowMs) {
  const findBusiness = (businessId) => businesses.find(({ id }) => id === businessId);
  const staleSpecial = specials.find(({ id }) => id === STALE_SPECIAL_ID);
  return {
    claims: [buildPendingClaim(findBusiness(CLAIMED_BUSINESS_ID), nowMs)],
    reports: [buildOpenReport(findBusiness(staleSpecial.businessId), staleSpecial, nowMs)],
  };
}
