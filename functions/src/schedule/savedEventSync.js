import { isDeepStrictEqual } from 'node:util';
import { Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { convertTimestamps, toModel } from '../../shared/documents.js';
import { buildSavedEventCopy } from '../../shared/savedEvents.js';
import { splitIntoChunks } from '../core/chunks.js';
import { buildChangeAlert, sendChangeAlerts } from './changeAlerts.js';

const PAGE_SIZE = 200;
const MAX_CONCURRENT_PAGES = 4;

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

async function readExistingModels(transaction, documentRefs) {
  if (documentRefs.length === 0) return [];
  return (await transaction.getAll(...documentRefs)).filter(({ exists }) => exists).map(toModel);
}

/** Updates the saved events at `savedEventRefs` from their sources, and resolves to the alerts that are due. */
function updatePage({ firestore, clock }, savedEventRefs) {
  return firestore.runTransaction(async (transaction) => {
    async function readModelsById(collectionName, ids) {
      const documentRefs = [...new Set(ids)].map((id) => firestore.collection(collectionName).doc(id));
      return new Map((await readExistingModels(transaction, documentRefs)).map((model) => [model.id, model]));
    }

    const nowMs = clock.getNowMs();
    const savedEvents = await readExistingModels(transaction, savedEventRefs);
    const events = await readModelsById(
      'events',
      savedEvents.map(({ eventId }) => eventId),
    );
    const businesses = await readModelsById(
      'businesses',
      [...events.values()].map(({ businessId }) => businessId),
    );

    return savedEvents.flatMap((savedEvent) => {
      const event = events.get(savedEvent.eventId);
      const fields = buildCurrentFields(savedEvent, event, businesses.get(event?.businessId), nowMs);
      const updatedEvent = { ...savedEvent, ...convertTimestamps(fields) };
      if (isDeepStrictEqual(updatedEvent, savedEvent)) return [];
      transaction.update(firestore.doc(`savedEvents/${savedEvent.id}`), fields);
      return buildChangeAlert(savedEvent, updatedEvent, nowMs) ?? [];
    });
  });
}

/**
 * Brings the saved events at `savedEventRefs` up to date. It reads the sources instead of a trigger's
 * payload, so the order of triggers is irrelevant. An alert follows only the commit that changed a
 * copy, so a repeated trigger sends none.
 */
export async function syncSavedEvents(dependencies, savedEventRefs) {
  const pages = splitIntoChunks(savedEventRefs, PAGE_SIZE);
  await pMap(pages, async (page) => sendChangeAlerts(dependencies, await updatePage(dependencies, page)), {
    concurrency: MAX_CONCURRENT_PAGES,
  });
}

/** Syncs every saved event whose `field` ('eventId' or 'businessId') equals `value`. */
export async function syncSavedEventsWhere(dependencies, field, value) {
  const { docs } = await dependencies.firestore.collection('savedEvents').where(field, '==', value).select().get();
  await syncSavedEvents(
    dependencies,
    docs.map(({ ref }) => ref),
  );
}
