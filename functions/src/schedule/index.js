import { isDeepStrictEqual } from 'node:util';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { toModel } from '../../shared/documents.js';
import { buildBusinessCopy } from '../../shared/savedEvents.js';
import { MAX_INSTANCES } from '../core/callable.js';
import { syncSavedEvents, syncSavedEventsWhere } from './savedEventSync.js';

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
      if (data.before.exists) await syncSavedEventsWhere(dependencies, 'eventId', data.before.id);
    }),

    syncSavedEventsOfBusiness: onDocumentUpdated(
      { ...options, document: 'businesses/{businessId}' },
      async ({ data }) => {
        if (!isDeepStrictEqual(getCopyInputs(data.before), getCopyInputs(data.after))) {
          await syncSavedEventsWhere(dependencies, 'businessId', data.after.id);
        }
      },
    ),

    syncNewSavedEvent: onDocumentWritten({ ...options, document: 'savedEvents/{savedEventId}' }, async ({ data }) => {
      if (isMemberWrite(data)) await syncSavedEvents(dependencies, [data.after.ref]);
    }),
  };
}
