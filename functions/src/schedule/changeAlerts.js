import { formatDayAndTime, joinDetails } from '../../shared/formatting.js';
import { sendPushes } from '../notifications/sendPushes.js';

function isCalledOff({ status }) {
  return status === 'cancelled' || status === 'closed';
}

function getChangeLabel(before, after) {
  if (isCalledOff(after)) return before.status === 'scheduled' ? 'Cancelled' : null;
  if (after.status !== 'scheduled') return null;
  if (after.startMs !== before.startMs) return 'New time';
  return isCalledOff(before) ? 'Back on' : null;
}

/** Returns the notification for a saved event that went from the model `before` to `after`, or null. */
export function buildChangeAlert(before, after, nowMs) {
  const changeLabel = getChangeLabel(before, after);
  if (!changeLabel || Math.max(before.endMs, after.endMs) <= nowMs) return null;
  const { userId, eventId, businessId, businessName, title, status, startMs, timezone } = after;
  return {
    userId,
    title: `${changeLabel}: ${title}`,
    body: joinDetails(
      formatDayAndTime(startMs, nowMs, timezone),
      status === 'closed' ? `${businessName} is closed` : businessName,
    ),
    data: { eventId, businessId },
  };
}

/** Sends each of `alerts` to its member's device, if one is registered. */
export async function sendChangeAlerts(dependencies, alerts) {
  if (alerts.length === 0) return;
  const { firestore } = dependencies;
  const userRefs = alerts.map(({ userId }) => firestore.doc(`users/${userId}`));
  const users = await firestore.getAll(...userRefs, { fieldMask: ['pushToken'] });
  const messages = alerts.map(({ title, body, data }, index) => ({
    token: users[index].get('pushToken'),
    title,
    body,
    data,
  }));
  await sendPushes(
    dependencies,
    messages.filter(({ token }) => token),
  );
}
