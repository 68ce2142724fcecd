import { isMobileBusiness } from '../functions/shared/businesses';
import { DAY_MS } from '../functions/shared/durations';
import { findNearestNeighborhood, getCenter } from '../functions/shared/geo';

const REJECTION_NOTICE_DAYS = 30;

export const CLAIM_STATUSES = {
  pending: { label: 'In review', color: 'warning', icon: 'hourglass' },
  approved: { label: 'Approved', color: 'success', icon: 'checkmark-circle' },
  rejected: { label: 'Not approved', color: 'error', icon: 'close-circle' },
};

/** Returns the newest of `claims` for each business, if it is pending or was recently rejected. */
export function selectOpenClaims(claims, nowMs) {
  const oldestFirst = [...claims].sort((first, second) => first.createdAtMs - second.createdAtMs);
  const latestByBusiness = new Map(oldestFirst.map((claim) => [claim.businessId, claim]));
  return [...latestByBusiness.values()].filter(
    ({ status, decidedAtMs }) =>
      status === 'pending' || (status === 'rejected' && nowMs - decidedAtMs < REJECTION_NOTICE_DAYS * DAY_MS),
  );
}

/** The proof starts empty even after `previousClaim`, since that one did not convince the moderator. */
export function getClaimantDefaults(previousClaim) {
  return { role: previousClaim?.role ?? '', phone: previousClaim?.phone ?? '', proof: null };
}

export function getListingDefaults({ previousClaim, name = '' }) {
  if (!previousClaim) return { name, category: null, location: null };
  const { category, address, neighborhood, lat, lng } = previousClaim.listing;
  return { name: previousClaim.businessName, category, location: { lat, lng, label: address ?? neighborhood } };
}

/** Returns the position at which a listing would be stored, or null without a location. */
export function getStoredPosition(city, { category, location }) {
  if (!location || !isMobileBusiness({ category })) return location;
  return getCenter(findNearestNeighborhood(city, location) ?? city);
}
