import { FieldValue } from 'firebase-admin/firestore';
import { readModel, requireModerator } from '../core/access.js';

/** Resolves to the name by which moderators know a user: the display name, or else the e-mail address. */
export async function readUserName({ auth, firestore }, userId) {
  const user = await readModel(firestore.doc(`users/${userId}`));
  return user?.displayName ?? (await auth.getUsers([{ uid: userId }])).users[0]?.email ?? null;
}

/** Resolves to the `{ userId, moderatorName }` of a log entry, or throws unless `userId` is a moderator. */
export async function identifyModerator(dependencies, userId) {
  await requireModerator(dependencies.firestore, userId);
  return { userId, moderatorName: await readUserName(dependencies, userId) };
}

export function getLogEntryRef(firestore, entryId) {
  return firestore.doc(`moderationLog/${entryId}`);
}

export function buildLogEntry(moderator, { action, business, targetType, targetId, targetSummary, reason = null }) {
  return {
    ...moderator,
    action,
    businessId: business.id,
    businessName: business.name,
    targetType,
    targetId,
    targetSummary,
    reason,
    createdAt: FieldValue.serverTimestamp(),
  };
}
