import { isDeepStrictEqual } from 'node:util';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { convertTimestamps, toModel } from '../../shared/documents.js';
import { buildSavedEventCopy } from '../../shared/savedEvents.js';
import { readModel } from '../core/access.js';
import { splitIntoChunks } from '../core/chunks.js';
import { buildChangeAlerts, sendChangeAlerts } from './changeAlerts.js';

// Firestore's limit for the values of an `in` filter.
const MEMBERS_PER_PAGE = 30;
const MAX_CONCURRENT_PAGES = 8;
const MAX_PASS_COUNT = 10;
const PRECONDITION_ERROR_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/** Returns the fields that bring `savedEvent` up to date. `event` is undefined once it is deleted. */
function buildCurrentFields(savedEvent, event, business, nowMs) {
  if (!event || !business) {
    return { status: 'removed', photoUrl: null, removedAt: Timestamp.fromMillis(savedEvent.removedAtMs ?? nowMs) };
  }
  const copy = buildSavedEventCopy(event, business);
  // A member may not read a hidden event, so edits to it stay out of the copy.
  if (copy.status === 'unavailable') return { status: 'unavailable', photoUrl: null, removedAt: null };
  return { ...copy, start: Timestamp.fromDate(copy.start), end: Timestamp.fromDate(copy.end) };
}

async function readModelsById(firestore, collectionName, ids) {
  if (ids.length === 0) return new Map();
  const snapshots = await firestore.getAll(
    ...[...new Set(ids)].map((id) => firestore.collection(collectionName).doc(id)),
  );
  return new Map(snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.id, toModel(snapshot)]));
}

/** Lists `{ snapshot, fields, before, after, seriesId }` for each outdated saved event of `userIds` at `businessId`. */
async function listUpdates({ firestore, clock }, businessId, userIds) {
  const { docs } = await firestore
    .collection('savedEvents')
    .where('businessId', '==', businessId)
    .where('userId', 'in', userIds)
    .get();
  const eventIds = docs.map((snapshot) => snapshot.get('eventId'));
  const [events, business] = await Promise.all([
    readModelsById(firestore, 'events', eventIds),
    readModel(firestore.doc(`businesses/${businessId}`)),
  ]);

  return docs.flatMap((snapshot) => {
    const before = toModel(snapshot);
    const event = events.get(before.eventId);
    const fields = buildCurrentFields(before, event, business, clock.getNowMs());
    const after = { ...before, ...convertTimestamps(fields) };
    return isDeepStrictEqual(after, before) ? [] : { snapshot, fields, before, after, seriesId: event?.seriesId };
  });
}

/** Commits all of `updates` and resolves to true, or none and to false if a saved event changed after it was read. */
async function commitUpdates(firestore, updates) {
  const batch = firestore.batch();
  for (const { snapshot, fields } of updates)
    batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (PRECONDITION_ERROR_CODES.includes(error.code)) return false;
    throw error;
  }
}

/**
 * Uses preconditions, because the transactions of a series' concurrent triggers would deadlock. A source
 * can change between the read and the commit, so it repeats until a pass finds nothing to update.
 */
async function syncPage(dependencies, businessId, userIds) {
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const updates = await listUpdates(dependencies, businessId, userIds);
    if (updates.length === 0) return;
    const isCommitted = await commitUpdates(dependencies.firestore, updates);
    if (isCommitted) await sendChangeAlerts(dependencies, buildChangeAlerts(updates, dependencies.clock.getNowMs()));
  }
  throw new Error(`Saved events of businessId ${businessId} were still changing after ${MAX_PASS_COUNT} passes`);
}

/**
 * Brings the saved events of `userIds` at `businessId` up to date. It reads the sources instead of a
 * trigger's payload, so the order of triggers is irrelevant. An alert follows only the commit that
 * changed a copy, so a repeated trigger sends none.
 *
 * An edit of a series is one commit with one trigger per date. All of a member's copies at the business
 * share one batch, so the first trigger applies the whole edit, and the others find no change.
 */
export async function syncSavedEvents(dependencies, businessId, userIds) {
  const pages = splitIntoChunks(userIds, MEMBERS_PER_PAGE);
  await pMap(pages, (pageUserIds) => syncPage(dependencies, businessId, pageUserIds), {
    concurrency: MAX_CONCURRENT_PAGES,
  });
}

/** Lists the members who have a saved event whose `field` ('eventId' or 'businessId') equals `value`. */
export async function listSavingUserIds({ firestore }, field, value) {
  const { docs } = await firestore.collection('savedEvents').where(field, '==', value).select('userId').get();
  return [...new Set(docs.map((snapshot) => snapshot.get('userId')))];
}
