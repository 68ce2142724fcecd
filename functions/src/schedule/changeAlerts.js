import { formatDayAndTime, joinDetails } from '../../shared/formatting.js';
import { sendPushes } from '../notifications/sendPushes.js';

/** Returns the notification for a saved event that went from the model `before` to `after`, or null. */
export function buildChangeAlert(before, after, nowMs) {
  if (before.endMs <= nowMs && after.endMs <= nowMs) return null;
  const { userId, eventId, businessId, businessName, title, timezone } = after;
  const createAlert = (alertTitle, body) => ({ userId, title: alertTitle, body, data: { eventId, businessId } });

  if (before.status === 'scheduled' && after.status === 'cancelled') {
    const oldStart = formatDayAndTime(before.startMs, nowMs, timezone);
    return createAlert(`Cancelled: ${title}`, joinDetails(oldStart, businessName));
  }
  if (after.status === 'scheduled' && after.startMs !== before.startMs) {
    const newStart = formatDayAndTime(after.startMs, nowMs, timezone);
    return createAlert(`New time: ${title}`, joinDetails(newStart, businessName));
  }
  return null;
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
