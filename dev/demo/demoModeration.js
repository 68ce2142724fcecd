import { HOUR_MS } from '../../functions/shared/durations.js';
import { summarizeTarget } from '../../functions/shared/moderation.js';

const AUTHOR_ID = 'demo-member';
const CLAIM_ID = 'demo-claim';
const CLAIMED_BUSINESS_ID = 'demo-papa-nutrias';
const STALE_SPECIAL_ID = 'demo-crooked-shutter-happy-hour';

function buildPendingClaim(business, nowMs) {
  const { cityId, category, address, neighborhood, lat, lng } = business;
  return {
    id: CLAIM_ID,
    businessId: business.id,
    businessName: business.name,
    listing: { cityId, category, address, neighborhood, lat, lng, isNew: false },
    userId: AUTHOR_ID,
    role: 'General manager',
    phone: '(504) 555-0199',
    proofUrl: `proofs/${CLAIM_ID}`,
    status: 'pending',
    reason: null,
    createdAt: new Date(nowMs - 3 * HOUR_MS),
    decidedAt: null,
  };
}

function buildOpenReport(business, special, nowMs) {
  return {
    id: 'demo-report',
    userId: AUTHOR_ID,
    businessId: business.id,
    businessName: business.name,
    targetType: 'special',
    targetId: special.id,
    targetSummary: summarizeTarget('special', special),
    reason: 'wrong_info',
    details: 'The bartender said these went up to $10 in the fall.',
    status: 'open',
    createdAt: new Date(nowMs - 20 * HOUR_MS),
  };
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
