import { formatCount, formatDayAndTime, joinDetails } from '../../shared/formatting.js';
import { groupBySeries } from '../../shared/series.js';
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

/** Returns the notification for `changes`: one member's changed dates of one event or series, in start order. */
function buildAlert(changes, nowMs) {
  const [{ changeLabel, userId, eventId, businessId, businessName, title, startMs, timezone }, ...laterChanges] =
    changes;
  const hasSingleLabel = laterChanges.every((change) => change.changeLabel === changeLabel);
  const firstDate = formatDayAndTime(startMs, nowMs, timezone);
  return {
    userId,
    title: `${hasSingleLabel ? changeLabel : 'Schedule change'}: ${title}`,
    body: joinDetails(
      laterChanges.length > 0 ? `${firstDate} and ${formatCount(laterChanges.length, 'more date')}` : firstDate,
      changes.every(({ status }) => status === 'closed') ? `${businessName} is closed` : businessName,
    ),
    data: { eventId, businessId },
  };
}

/**
 * Returns the notifications for `updates`, one per member and event or series. An update is
 * `{ before, after, seriesId }`, where `before` and `after` are models of a saved event.
 */
export function buildChangeAlerts(updates, nowMs) {
  const changes = updates
    .filter(({ before, after }) => Math.max(before.endMs, after.endMs) > nowMs)
    .map(({ before, after, seriesId }) => ({ ...after, seriesId, changeLabel: getChangeLabel(before, after) }))
    .filter(({ changeLabel }) => changeLabel)
    .sort((first, second) => first.startMs - second.startMs);
  const userIds = new Set(changes.map(({ userId }) => userId));
  return [...userIds]
    .flatMap((userId) => groupBySeries(changes.filter((change) => change.userId === userId)))
    .map((seriesChanges) => buildAlert(seriesChanges, nowMs));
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
