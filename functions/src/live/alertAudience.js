import { geohashQueryBounds } from 'geofire-common';
import pMap from 'p-map';
import { HOUR_MS } from '../../shared/durations.js';
import { getDistanceMeters } from '../../shared/geo.js';
import { GO_LIVE } from '../../shared/limits.js';
import { splitIntoChunks } from '../core/chunks.js';

const USER_READ_CHUNK_SIZE = 500;
const MAX_CONCURRENT_READS = 8;

// A recipient is `{ userId, token }`.

function toRecipient(user) {
  return { userId: user.id, token: user.get('pushToken') };
}

async function readFollowerRecipients(firestore, userIds) {
  const readUsers = (chunk) =>
    firestore.getAll(...chunk.map((userId) => firestore.doc(`users/${userId}`)), {
      fieldMask: ['notifyLive', 'pushToken'],
    });
  const users = await pMap(splitIntoChunks(userIds, USER_READ_CHUNK_SIZE), readUsers, {
    concurrency: MAX_CONCURRENT_READS,
  });
  return users
    .flat()
    .filter((user) => user.get('notifyLive') && user.get('pushToken'))
    .map(toRecipient);
}

async function readNearbyRecipients(firestore, center, nowMs) {
  const readRange = ([start, end]) =>
    firestore.collection('users').orderBy('lastLocation.geohash').startAt(start).endAt(end).get();
  const snapshots = await Promise.all(
    geohashQueryBounds([center.lat, center.lng], GO_LIVE.nearbyRadiusMeters).map(readRange),
  );

  function isReachable(user) {
    const { notifyNearby, pushToken, lastLocation } = user.data();
    const isRecent = nowMs - lastLocation.updatedAt.toMillis() < GO_LIVE.maxLocationAgeHours * HOUR_MS;
    return (
      notifyNearby && pushToken && isRecent && getDistanceMeters(center, lastLocation) <= GO_LIVE.nearbyRadiusMeters
    );
  }

  const users = new Map(snapshots.flatMap(({ docs }) => docs.map((user) => [user.id, user])));
  return [...users.values()].filter(isReachable).map(toRecipient);
}

/**
 * Returns the disjoint `{ followers, nearby }` recipients of a broadcast at `center`, without the
 * business's owners, those who muted or blocked it, and `alertedUserIds`.
 */
export async function findAudience(firestore, { business, center, alertedUserIds, nowMs }) {
  const readRelations = async (collectionName) =>
    (
      await firestore
        .collection(collectionName)
        .where('businessId', '==', business.id)
        .select('userId', 'isMuted')
        .get()
    ).docs.map((relation) => relation.data());
  const [follows, blocks, nearby] = await Promise.all([
    readRelations('follows'),
    readRelations('blocks'),
    readNearbyRecipients(firestore, center, nowMs),
  ]);

  const optOuts = [...blocks, ...follows.filter(({ isMuted }) => isMuted)];
  const excludedUserIds = new Set([...business.ownerIds, ...alertedUserIds, ...optOuts.map(({ userId }) => userId)]);
  const followers = await readFollowerRecipients(
    firestore,
    follows.map(({ userId }) => userId).filter((userId) => !excludedUserIds.has(userId)),
  );

  followers.forEach(({ userId }) => excludedUserIds.add(userId));
  return { followers, nearby: nearby.filter(({ userId }) => !excludedUserIds.has(userId)) };
}
