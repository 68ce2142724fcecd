const DEFAULT_TIMEOUT_MS = 5000;

/**
 * Posts each notification to the operator's gateway. `getSettings` returns `{ url, secret }`.
 * `send` rejects if the gateway is unset, unreachable, refusing or slower than `timeoutMs`.
 */
export function createHttpPushGateway(getSettings, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  return {
    async send(token, title, body, data) {
      const { url, secret } = getSettings();
      if (!url) throw new Error('PUSH_GATEWAY_URL is not set');

      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
        body: JSON.stringify({ token, title, body, data }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The push gateway responded with status ${response.status}`);
    },
  };
}
