import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { MAX_INSTANCES } from '../core/callable.js';
import { refreshAllUpcomingItems } from './nightlyRefresh.js';
import { rebuildUpcomingItems } from './upcomingItems.js';

const NIGHTLY_OPTIONS = {
  schedule: 'every day 10:30',
  timeZone: 'UTC',
  timeoutSeconds: 1800,
  memory: '512MiB',
  retryCount: 2,
  maxInstances: 1,
};

export function createItemFunctions(dependencies) {
  // A deleted document has no updateTime, so a deletion always rebuilds.
  function handleItemWritten({ data: { before, after } }) {
    return rebuildUpcomingItems(dependencies, (after.exists ? after : before).get('businessId'), {
      changedAt: after.updateTime,
    });
  }

  function createItemTrigger(collectionName) {
    return onDocumentWritten(
      { document: `${collectionName}/{itemId}`, maxInstances: MAX_INSTANCES, retry: true },
      handleItemWritten,
    );
  }

  return {
    onSpecialWritten: createItemTrigger('specials'),
    onEventWritten: createItemTrigger('events'),
    onPopupWritten: createItemTrigger('popups'),
    refreshUpcomingItems: onSchedule(NIGHTLY_OPTIONS, () => refreshAllUpcomingItems(dependencies)),
  };
}
