import { logger } from 'firebase-functions';
import pMap from 'p-map';

const MAX_CONCURRENT_SENDS = 100;

/** Sends `[{ token, title, body, data }]` through the PushGateway. A failed send is logged and skipped. */
export async function sendPushes({ pushGateway }, messages) {
  async function sendPush({ token, title, body, data }) {
    try {
      await pushGateway.send(token, title, body, data);
    } catch (error) {
      logger.warn(`Push skipped: ${error.message}`);
    }
  }
  await pMap(messages, sendPush, { concurrency: MAX_CONCURRENT_SENDS });
}
