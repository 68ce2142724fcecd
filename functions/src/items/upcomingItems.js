import { FieldValue } from 'firebase-admin/firestore';
import { geohashForLocation } from 'geofire-common';
import { toModel } from '../../shared/documents.js';
import { DAY_MS } from '../../shared/durations.js';
import { UPCOMING_ITEM_DAYS } from '../../shared/limits.js';

const OFFSITE_PRECISIONS = [4, 5, 6];

const MAP_FIELDS = {
  specials: ['id', 'title', 'deal', 'kind', 'days', 'date', 'start', 'end', 'soldOutDate', 'confirmedAtMs'],
  events: ['id', 'title', 'type', 'startMs', 'endMs', 'cover', 'lat', 'lng', 'locationLabel', 'seriesId'],
  popups: ['id', 'label', 'lat', 'lng', 'startMs', 'endMs'],
};

function pickFields(item, fields) {
  return Object.fromEntries(fields.map((field) => [field, item[field] ?? null]));
}

function listOffsiteGeohashes(items) {
  const geohashes = items.filter(({ lat }) => lat !== null).map(({ lat, lng }) => geohashForLocation([lat, lng]));
  return [
    ...new Set(geohashes.flatMap((geohash) => OFFSITE_PRECISIONS.map((precision) => geohash.slice(0, precision)))),
  ];
}

/** Returns the business fields derived from its specials, future events and future popups. */
export function buildUpcomingFields({ specials, events, popups }, nowMs) {
  const selectUpcoming = (items) =>
    items
      .filter(
        ({ hidden, status, startMs }) =>
          !hidden && status !== 'cancelled' && startMs < nowMs + UPCOMING_ITEM_DAYS * DAY_MS,
      )
      .sort((first, second) => first.startMs - second.startMs);
  const items = {
    specials: specials.filter(({ hidden }) => !hidden).map((special) => pickFields(special, MAP_FIELDS.specials)),
    events: selectUpcoming(events).map((event) => pickFields(event, MAP_FIELDS.events)),
    popups: selectUpcoming(popups).map((popup) => pickFields(popup, MAP_FIELDS.popups)),
  };
  return {
    upcomingItems: { ...items, isTruncated: false },
    hasUpcomingItems: Object.values(items).some((list) => list.length > 0),
    offsiteGeohashes: listOffsiteGeohashes([...items.events, ...items.popups]),
    itemCounts: { specials: specials.length, events: events.length, popups: popups.length },
  };
}

/** Rebuilds from the source collections in a transaction, since triggers arrive unordered and sometimes twice. */
export function rebuildUpcomingItems({ firestore, clock }, businessId) {
  return firestore.runTransaction(async (transaction) => {
    const nowMs = clock.getNowMs();
    const businessRef = firestore.doc(`businesses/${businessId}`);
    if (!(await transaction.get(businessRef)).exists) return;

    const queryItems = (collectionName) => firestore.collection(collectionName).where('businessId', '==', businessId);
    const readModels = async (query) => (await transaction.get(query)).docs.map(toModel);
    const [specials, events, popups] = await Promise.all([
      readModels(queryItems('specials')),
      readModels(queryItems('events').where('end', '>', new Date(nowMs))),
      readModels(queryItems('popups').where('end', '>', new Date(nowMs))),
    ]);
    transaction.update(businessRef, {
      ...buildUpcomingFields({ specials, events, popups }, nowMs),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
