import { FieldValue } from 'firebase-admin/firestore';
import { isBusinessLive, isMobileBusiness } from '../../shared/businesses.js';
import { getServiceDate } from '../../shared/cityTime.js';
import { toModel } from '../../shared/documents.js';
import { DAY_MS, MINUTE_MS } from '../../shared/durations.js';
import { countUsesToday } from '../../shared/goLiveLimits.js';
import { GO_LIVE } from '../../shared/limits.js';
import { isOnClosedDate } from '../../shared/occurrences.js';
import { readModel, requireOwnedBusiness } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';

const MAX_RECENT_MESSAGE_COUNT = 4;
const BROADCAST_RETENTION_MS = 30 * DAY_MS;

// Reads the popups themselves, because `upcomingItems` lags behind a popup created a moment ago.
async function requireBroadcastPosition(firestore, transaction, business, nowMs) {
  if (!isMobileBusiness(business)) return { lat: business.lat, lng: business.lng };

  const endingToday = firestore
    .collection('popups')
    .where('businessId', '==', business.id)
    .where('end', '>', new Date(nowMs))
    .where('end', '<=', new Date(nowMs + DAY_MS));
  const activePopups = (await transaction.get(endingToday)).docs
    .map(toModel)
    .filter(({ hidden, startMs }) => !hidden && startMs <= nowMs);
  if (activePopups.length === 0) {
    throw createRefusal('failed-precondition', 'Tell people where you’re set up before you go live.');
  }
  const popup = activePopups.find((candidate) => !isOnClosedDate(business, candidate, business.timezone));
  if (!popup) throw createRefusal('failed-precondition', 'You’re marked as closed. Reopen before you go live.');
  return { lat: popup.lat, lng: popup.lng };
}

function addRecentMessage(recentMessages = [], message) {
  return [...new Set([message, ...recentMessages].filter(Boolean))].slice(0, MAX_RECENT_MESSAGE_COUNT);
}

/** Starts or extends a broadcast. Notifications follow from the broadcast record's trigger. */
export function goLive({ firestore, clock }, { input, userId }) {
  const { businessId, requestId, durationMinutes } = input;
  const broadcastRef = firestore.doc(`broadcasts/${businessId}_${requestId}`);
  const statsRef = firestore.doc(`businessStats/${businessId}`);

  return firestore.runTransaction(async (transaction) => {
    const [business, earlierAttempt, stats] = await Promise.all([
      requireOwnedBusiness(firestore, { businessId, userId }, transaction),
      readModel(broadcastRef, transaction),
      readModel(statsRef, transaction),
    ]);
    if (earlierAttempt) return { liveUntilMs: earlierAttempt.liveUntilMs };
    if (business.hidden) throw createRefusal('failed-precondition', 'This business is hidden, so it can’t go live.');

    const nowMs = clock.getNowMs();
    const useCount = countUsesToday(stats, nowMs, business.timezone);
    if (useCount >= GO_LIVE.maxUsesPerDay) {
      throw createRefusal(
        'resource-exhausted',
        `You’ve gone live ${GO_LIVE.maxUsesPerDay} times today. You can again at 4 AM.`,
      );
    }

    const position = await requireBroadcastPosition(firestore, transaction, business, nowMs);
    const isExtension = isBusinessLive(business, nowMs);
    const liveUntil = new Date((isExtension ? business.liveUntilMs : nowMs) + durationMinutes * MINUTE_MS);
    const message = input.message || (isExtension ? business.liveMessage : null);

    transaction.update(firestore.doc(`businesses/${businessId}`), {
      liveUntil,
      liveMessage: message,
      updatedAt: FieldValue.serverTimestamp(),
    });
    transaction.set(
      statsRef,
      {
        goLiveDate: getServiceDate(nowMs, business.timezone),
        goLiveCount: useCount + 1,
        recentMessages: addRecentMessage(stats?.recentMessages, message),
      },
      { merge: true },
    );
    transaction.create(broadcastRef, {
      businessId,
      userId,
      message,
      ...position,
      liveUntil,
      isAlertPending: !isExtension,
      expiresAt: new Date(nowMs + BROADCAST_RETENTION_MS),
    });
    return { liveUntilMs: liveUntil.getTime() };
  });
}
