import { isDeepStrictEqual } from 'node:util';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { toModel } from '../../shared/documents.js';
import { buildBusinessCopy } from '../../shared/savedEvents.js';
import { MAX_INSTANCES } from '../core/callable.js';
import { listSavingUserIds, syncSavedEvents } from './savedEventSync.js';

function getCopyInputs(businessSnapshot) {
  const business = toModel(businessSnapshot);
  return { ...buildBusinessCopy(business), hidden: business.hidden, closedDates: business.closedDates };
}

// A member's write always sets `createdAt`, and the server's never does.
function isMemberWrite({ before, after }) {
  return after.exists && !(before.exists && before.get('createdAt').isEqual(after.get('createdAt')));
}

export function createScheduleFunctions(dependencies) {
  const options = { maxInstances: MAX_INSTANCES, retry: true, timeoutSeconds: 300, secrets: dependencies.secrets.push };

  return {
    syncSavedEventsOfEvent: onDocumentWritten({ ...options, document: 'events/{eventId}' }, async ({ data }) => {
      if (!data.before.exists) return;
      const userIds = await listSavingUserIds(dependencies, 'eventId', data.before.id);
      await syncSavedEvents(dependencies, data.before.get('businessId'), userIds);
    }),

    syncSavedEventsOfBusiness: onDocumentUpdated(
      { ...options, document: 'businesses/{businessId}' },
      async ({ data }) => {
        if (isDeepStrictEqual(getCopyInputs(data.before), getCopyInputs(data.after))) return;
        const userIds = await listSavingUserIds(dependencies, 'businessId', data.after.id);
        await syncSavedEvents(dependencies, data.after.id, userIds);
      },
    ),

    syncNewSavedEvent: onDocumentWritten({ ...options, document: 'savedEvents/{savedEventId}' }, async ({ data }) => {
      if (!isMemberWrite(data)) return;
      await syncSavedEvents(dependencies, data.after.get('businessId'), [data.after.get('userId')]);
    }),
  };
}
