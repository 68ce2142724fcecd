import { fieldOverrides } from '../../firestore.indexes.json';

test.each([
  'alertPages',
  'broadcasts',
  'invitations',
  'nearbyAlertCounts',
  'passkeyChallenges',
  'rateLimits',
  'signInCodes',
])('%s has a TTL policy', (collectionGroup) => {
  expect(fieldOverrides).toContainEqual(
    expect.objectContaining({ collectionGroup, fieldPath: 'expiresAt', ttl: true }),
  );
});
