import { isBusinessLive } from '../../shared/businesses.js';
import { getServiceDate } from '../../shared/cityTime.js';
import { ALERT_INTERVAL_MS, getNextAlertMs } from '../../shared/goLiveLimits.js';
import { buildLiveNotification } from '../../shared/liveNotification.js';
import { readModel } from '../core/access.js';
import { splitIntoChunks } from '../core/chunks.js';
import { sendPushes } from '../notifications/sendPushes.js';
import { findAudience } from './alertAudience.js';
import { reserveNearbyAlerts } from './nearbyQuota.js';

// One record per page of recipients takes 10 writes for 10,000 followers, instead of 10,000.
const PAGE_SIZE = 1000;

/** A page expires when its recipients can be alerted again. TTL deletion lags, so the query checks too. */
async function readAlertedUserIds(firestore, businessId, nowMs, transaction) {
  const pages = firestore
    .collection('alertPages')
    .where('businessId', '==', businessId)
    .where('expiresAt', '>', new Date(nowMs));
  const snapshot = await (transaction ? transaction.get(pages) : pages.get());
  return new Set(snapshot.docs.flatMap((page) => page.get('userIds')));
}

/**
 * Records the `candidates` that no other delivery or broadcast has alerted in the meantime, and
 * returns them. Recording before sending makes delivery at most once.
 */
function recordRecipients(firestore, { id, businessId }, candidates, nowMs) {
  const broadcastRef = firestore.doc(`broadcasts/${id}`);
  const statsRef = firestore.doc(`businessStats/${businessId}`);

  return firestore.runTransaction(async (transaction) => {
    const [broadcast, stats] = await Promise.all([
      readModel(broadcastRef, transaction),
      readModel(statsRef, transaction),
    ]);
    if (!broadcast?.isAlertPending) return [];

    const alertedUserIds = await readAlertedUserIds(firestore, businessId, nowMs, transaction);
    const recipients = candidates.filter(({ userId }) => !alertedUserIds.has(userId));
    for (const page of splitIntoChunks(recipients, PAGE_SIZE)) {
      const fields = {
        businessId,
        userIds: page.map(({ userId }) => userId),
        expiresAt: new Date(nowMs + ALERT_INTERVAL_MS),
      };
      transaction.create(firestore.collection('alertPages').doc(), fields);
    }
    transaction.update(broadcastRef, { isAlertPending: false });
    // Every delivery writes the statistics, which serializes two broadcasts of one business.
    const startsInterval = recipients.length > 0 && !getNextAlertMs(stats, nowMs);
    transaction.set(
      statsRef,
      { lastAlertedBroadcastId: id, ...(startsInterval && { lastAlertAt: new Date(nowMs) }) },
      { merge: true },
    );
    return recipients;
  });
}

/** Notifies followers and nearby members of `broadcast`, unless it has ended or was an extension. */
export async function sendBroadcastAlerts(dependencies, broadcast) {
  const { firestore, clock } = dependencies;
  if (!broadcast.isAlertPending) return;

  const nowMs = clock.getNowMs();
  const [business, alertedUserIds] = await Promise.all([
    readModel(firestore.doc(`businesses/${broadcast.businessId}`)),
    readAlertedUserIds(firestore, broadcast.businessId, nowMs),
  ]);
  if (business.hidden || !isBusinessLive(business, nowMs) || broadcast.liveUntilMs <= nowMs) return;

  const { followers, nearby } = await findAudience(firestore, { business, center: broadcast, alertedUserIds, nowMs });
  const serviceDate = getServiceDate(nowMs, business.timezone);
  const reservedNearby = await reserveNearbyAlerts(firestore, nearby, {
    broadcastId: broadcast.id,
    serviceDate,
    nowMs,
  });
  const candidates = [...followers, ...reservedNearby.map((recipient) => ({ ...recipient, isNearby: true }))];
  const recipients = await recordRecipients(firestore, broadcast, candidates, nowMs);
  await sendPushes(
    dependencies,
    recipients.map(({ token, isNearby }) => ({ token, ...buildLiveNotification(business, { isNearby }) })),
  );
}
