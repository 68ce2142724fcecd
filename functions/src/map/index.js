import { isDeepStrictEqual } from 'node:util';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { buildMapEntry } from '../../shared/mapEntries.js';
import { MAX_INSTANCES } from '../core/callable.js';
import { syncMapEntry } from './mapEntrySync.js';

// Only a rebuild of `upcomingItems` sets `itemsReadAt`, and it writes the map entry in the same transaction.
function isEntryOutdated(before, after) {
  const isRebuild = !isDeepStrictEqual(before.itemsReadAt, after.itemsReadAt);
  return !isRebuild && !isDeepStrictEqual(buildMapEntry(before), buildMapEntry(after));
}

export function createMapFunctions(dependencies) {
  return {
    // Creation needs no trigger: an import writes the entry with its listing, and an owner's listing starts hidden.
    syncMapEntryOfBusiness: onDocumentUpdated(
      { document: 'businesses/{businessId}', maxInstances: MAX_INSTANCES, retry: true },
      async ({ data: { before, after } }) => {
        if (isEntryOutdated(before.data(), after.data())) await syncMapEntry(dependencies, after.id);
      },
    ),
  };
}
