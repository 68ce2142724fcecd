import { FieldValue } from 'firebase-admin/firestore';
import { geohashForLocation } from 'geofire-common';
import { toModel } from '../../shared/documents.js';
import { DAY_MS } from '../../shared/durations.js';
import { MAX_ITEM_COUNT, UPCOMING_ITEM_DAYS } from '../../shared/limits.js';
import { ITEM_COPY_FIELDS } from '../../shared/mapEntries.js';
import { writeMapEntry } from '../map/mapEntrySync.js';

const OFFSITE_PRECISIONS = [4, 5, 6];
const HORIZON_MS = UPCOMING_ITEM_DAYS * DAY_MS;

// Three lists of this size, with their geohashes, stay under Firestore's 1 MiB document limit.
const MAX_LIST_BYTES = 250_000;

// One list of this size stays under the same limit.
const MAX_FUTURE_EVENT_BYTES = 900_000;

// Covers the date's timezone offset and an overnight end.
const ONE_TIME_SPECIAL_MARGIN_MS = 3 * DAY_MS;

/** Returns copies of as many leading `items` as fit in `maxByteCount`. */
function copyItems(items, fields, maxByteCount = MAX_LIST_BYTES) {
  const copies = [];
  let byteCount = 0;
  for (const item of items) {
    const copy = Object.fromEntries(fields.map((field) => [field, item[field] ?? null]));
    byteCount += Buffer.byteLength(JSON.stringify(copy));
    if (byteCount > maxByteCount) break;
    copies.push(copy);
  }
  return copies;
}

function getSpecialExpiryMs({ date }) {
  return date ? Date.parse(date) + ONE_TIME_SPECIAL_MARGIN_MS : Infinity;
}

function selectCurrentSpecials(specials, nowMs) {
  return specials.filter((special) => !special.hidden && getSpecialExpiryMs(special) > nowMs);
}

function selectScheduled(items) {
  return items
    .filter(({ hidden, status }) => !hidden && status !== 'cancelled')
    .sort((first, second) => first.startMs - second.startMs);
}

function selectUpcoming(items, nowMs) {
  return selectScheduled(items).filter(({ startMs }) => startMs < nowMs + HORIZON_MS);
}

function listOffsiteGeohashes(items) {
  const geohashes = items
    .filter(({ lat, lng }) => Number.isFinite(lat) && Number.isFinite(lng))
    .map(({ lat, lng }) => geohashForLocation([lat, lng]));
  return [
    ...new Set(geohashes.flatMap((geohash) => OFFSITE_PRECISIONS.map((precision) => geohash.slice(0, precision)))),
  ];
}

/** Returns when an item next ends, expires or comes within the horizon, or null if none will. */
function findNextChangeDate({ specials, events, popups }, nowMs) {
  const changeTimesMs = [
    ...specials.map(getSpecialExpiryMs),
    ...[...events, ...popups].flatMap(({ startMs, endMs }) => [startMs - HORIZON_MS, endMs]),
  ];
  const nextChangeMs = Math.min(...changeTimesMs.filter((changeMs) => changeMs >= nowMs));
  return Number.isFinite(nextChangeMs) ? new Date(nextChangeMs) : null;
}

/** Returns the business fields derived from its specials, future events and future popups. */
export function buildUpcomingFields({ specials, events, popups }, nowMs) {
  const selected = [
    selectCurrentSpecials(specials, nowMs),
    selectUpcoming(events, nowMs),
    selectUpcoming(popups, nowMs),
  ];
  const copies = {
    specials: copyItems(selected[0], ITEM_COPY_FIELDS.specials),
    events: copyItems(selected[1], ITEM_COPY_FIELDS.events),
    popups: copyItems(selected[2], ITEM_COPY_FIELDS.popups),
  };
  const copyCount = Object.values(copies).flat().length;
  return {
    upcomingItems: { ...copies, isTruncated: copyCount < selected.flat().length },
    hasUpcomingItems: copyCount > 0,
    offsiteGeohashes: listOffsiteGeohashes([...copies.events, ...copies.popups]),
    itemCounts: { specials: specials.length, events: events.length, popups: popups.length },
    itemsStaleAt: findNextChangeDate({ specials, events, popups }, nowMs),
  };
}

/** Returns the `futureEvents` document of a business, through which search reads all of its events at once. */
export function buildFutureEventsDocument(events) {
  return { events: copyItems(selectScheduled(events), ITEM_COPY_FIELDS.events, MAX_FUTURE_EVENT_BYTES) };
}

async function readItems(firestore, transaction, businessId, nowMs) {
  async function readModels(collectionName, { isDated }) {
    const allItems = firestore.collection(collectionName).where('businessId', '==', businessId);
    const items = isDated ? allItems.where('end', '>', new Date(nowMs)) : allItems;
    // The counts that the rules check lag behind a burst of writes, so the quota can be exceeded.
    return (await transaction.get(items.limit(2 * MAX_ITEM_COUNT[collectionName]))).docs.map(toModel);
  }
  const [specials, events, popups] = await Promise.all([
    readModels('specials', { isDated: false }),
    readModels('events', { isDated: true }),
    readModels('popups', { isDated: true }),
  ]);
  return { specials, events, popups };
}

/**
 * Rebuilds the business's copy of its items, its map entry and its `futureEvents` from the source
 * collections in a transaction, since triggers arrive unordered and sometimes twice. It writes even
 * when the copy is unchanged, because search follows `updatedAt` for events past the copy's horizon.
 * `changedAt`, the commit time of the write that prompted it, skips the work when an earlier rebuild
 * has seen that write.
 */
export function rebuildUpcomingItems({ firestore, clock }, businessId, { changedAt } = {}) {
  return firestore.runTransaction(async (transaction) => {
    const business = await transaction.get(firestore.doc(`businesses/${businessId}`));
    if (!business.exists || (changedAt && business.get('itemsReadAt') > changedAt)) return;

    const nowMs = clock.getNowMs();
    const items = await readItems(firestore, transaction, businessId, nowMs);
    const fields = buildUpcomingFields(items, nowMs);
    transaction.update(business.ref, {
      ...fields,
      itemsReadAt: business.readTime,
      updatedAt: FieldValue.serverTimestamp(),
    });
    writeMapEntry(transaction, business.ref, { ...business.data(), ...fields });
    transaction.set(firestore.doc(`futureEvents/${businessId}`), buildFutureEventsDocument(items.events));
  });
}
