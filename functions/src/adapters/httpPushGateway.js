import { logger } from 'firebase-functions';

const DEFAULT_TIMEOUT_MS = 5000;

/**
 * Posts each notification to the operator's gateway. `getSettings` returns `{ url, secret }`.
 * An unset, unreachable or refusing gateway is logged and skipped, so `send` never rejects.
 */
export function createHttpPushGateway(getSettings, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  return {
    async send(token, title, body, data) {
      const { url, secret } = getSettings();
      if (!url) {
        logger.warn('Push skipped: PUSH_GATEWAY_URL is not set');
        return;
      }
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
          body: JSON.stringify({ token, title, body, data }),
          redirect: 'error',
          signal: AbortSignal.timeout(timeoutMs),
        });
        await response.body?.cancel();
        if (!response.ok) logger.warn(`Push skipped: the gateway responded with status ${response.status}`);
      } catch (error) {
        logger.warn(`Push skipped: the gateway request failed with ${error.name}: ${error.message}`);
      }
    },
  };
}
