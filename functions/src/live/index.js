import { onDocumentCreated } from 'firebase-functions/firestore';
import { toModel } from '../../shared/documents.js';
import { endLiveSchema, goLiveSchema } from '../../shared/schemas/live.js';
import { MAX_INSTANCES, createCallable } from '../core/callable.js';
import { sendBroadcastAlerts } from './broadcastAlerts.js';
import { endLive } from './endLive.js';
import { goLive } from './goLive.js';

export function createLiveFunctions(dependencies) {
  const triggerOptions = {
    document: 'broadcasts/{broadcastId}',
    maxInstances: MAX_INSTANCES,
    memory: '512MiB',
    retry: true,
    secrets: dependencies.secrets.push,
    timeoutSeconds: 540,
  };
  return {
    goLive: createCallable(dependencies, { schema: goLiveSchema }, goLive),
    endLive: createCallable(dependencies, { schema: endLiveSchema }, endLive),
    onBroadcastCreated: onDocumentCreated(triggerOptions, ({ data }) =>
      sendBroadcastAlerts(dependencies, toModel(data)),
    ),
  };
}
