import { onDocumentWritten } from 'firebase-functions/firestore';
import { MAX_INSTANCES } from '../core/callable.js';
import { rebuildUpcomingItems } from './upcomingItems.js';

export function createItemFunctions(dependencies) {
  function createItemTrigger(collectionName) {
    return onDocumentWritten(
      { document: `${collectionName}/{itemId}`, maxInstances: MAX_INSTANCES, retry: true },
      ({ data }) =>
        rebuildUpcomingItems(dependencies, (data.after.exists ? data.after : data.before).get('businessId')),
    );
  }

  return {
    onSpecialWritten: createItemTrigger('specials'),
    onEventWritten: createItemTrigger('events'),
    onPopupWritten: createItemTrigger('popups'),
  };
}
