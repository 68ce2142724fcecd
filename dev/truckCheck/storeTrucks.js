import pMap from 'p-map';
import { buildBusinessDocument } from '../../functions/shared/businesses.js';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits.js';
import { listSpecialOccurrences } from '../../functions/shared/occurrences.js';
import { deriveLocationFields } from '../../functions/src/businesses/location.js';
import { rebuildUpcomingItems } from '../../functions/src/items/upcomingItems.js';
import { buildPopupDocument } from '../fixtures/itemDocuments.js';

const TRUCK_CONCURRENCY = 4;

function buildPopups(business, { address, lat, lng, day, start, end }, timeWindow) {
  const weeklyPeriod = { kind: 'daily', days: [day], start, end: end === '24:00' ? '00:00' : end };
  const label = address.slice(0, MAX_TEXT_LENGTH.locationLabel);
  return listSpecialOccurrences(weeklyPeriod, timeWindow, business.timezone).map((occurrence) =>
    buildPopupDocument(business, { ...occurrence, label, lat, lng }),
  );
}

/**
 * Stores one business per truck, with a popup for each stop that overlaps `timeWindow`, and runs the
 * server's rebuild on it. Resolves to `{ truckNamesById, popupCount }`.
 */
export async function storeTrucks(firestore, { city, stops, timeWindow }) {
  const truckNames = [...new Set(stops.map(({ truck }) => truck))];
  const truckNamesById = new Map(truckNames.map((truckName, index) => [`truck-${index}`, truckName]));

  async function storeTruck([id, truckName]) {
    const truckStops = stops.filter(({ truck }) => truck === truckName);
    const fields = {
      name: truckName.slice(0, MAX_TEXT_LENGTH.businessName),
      category: 'food_truck',
      cityId: city.id,
      timezone: city.timezone,
      ...deriveLocationFields(city, { category: 'food_truck', location: truckStops[0] }),
    };
    const popups = truckStops.flatMap((stop) => buildPopups({ id, ...fields }, stop, timeWindow));
    const batch = firestore.batch();
    batch.set(firestore.doc(`businesses/${id}`), buildBusinessDocument(fields, timeWindow.startMs));
    for (const popup of popups) batch.set(firestore.collection('popups').doc(), popup);
    await batch.commit();
    await rebuildUpcomingItems({ firestore, clock: { getNowMs: () => timeWindow.startMs } }, id);
    return popups;
  }

  const popupLists = await pMap(truckNamesById, storeTruck, { concurrency: TRUCK_CONCURRENCY });
  return { truckNamesById, popupCount: popupLists.flat().length };
}
