import { onDocumentWritten } from 'firebase-functions/firestore';
import { MAX_INSTANCES } from '../core/callable.js';
import { updateFollowerCount } from './followerCount.js';

export function createFollowFunctions(dependencies) {
  return {
    onFollowWritten: onDocumentWritten(
      { document: 'follows/{followId}', maxInstances: MAX_INSTANCES, retry: true },
      async ({ data: { before, after } }) => {
        if (before.exists && after.exists) return;
        await updateFollowerCount(dependencies, (after.exists ? after : before).get('businessId'));
      },
    ),
  };
}
