import { DAY_MS } from '../../functions/shared/durations';
import { selectOpenClaims } from '../../utils/claims';

const rejectedClaim = { businessId: 'bar', status: 'rejected', createdAtMs: 1, decidedAtMs: 2 };

test('a resubmitted claim replaces the rejected one', () => {
  const pendingClaim = { businessId: 'bar', status: 'pending', createdAtMs: 3 };
  expect(selectOpenClaims([pendingClaim, rejectedClaim], 4)).toEqual([pendingClaim]);
});

test('an approval also clears the earlier rejection', () => {
  const approvedClaim = { businessId: 'bar', status: 'approved', createdAtMs: 3, decidedAtMs: 4 };
  expect(selectOpenClaims([rejectedClaim, approvedClaim], 5)).toEqual([]);
});

test('a rejection shows for 30 days', () => {
  expect(selectOpenClaims([rejectedClaim], 29 * DAY_MS)).toEqual([rejectedClaim]);
  expect(selectOpenClaims([rejectedClaim], 31 * DAY_MS)).toEqual([]);
});
