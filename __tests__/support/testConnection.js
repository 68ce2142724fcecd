import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';
import { applyTimeout } from '../../services/requests';

const PROBE_INTERVAL_MS = 2000;
const PROBE_TIMEOUT_MS = 4000;

const onlineFetch = globalThis.fetch;
const offlineFetch = () => Promise.reject(new TypeError('Network request failed'));

/**
 * Controls the network of the app under test, and reopens a stalled Firestore stream.
 *
 * Under concurrent writes, the emulator sometimes sends a corrupt gRPC frame on the listen stream
 * ("Received message larger than max"), and the SDK then backs off for about a minute. Phones use
 * WebChannel instead of gRPC.
 */
export function createTestConnection(firestore) {
  let isConnected = true;
  let isClosed = false;
  let timer;

  async function reopenStream() {
    if (!isConnected || isClosed) return;
    // The SDK runs both in order, so no call of setConnected can come between them.
    await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
  }

  async function probeStream() {
    if (isConnected)
      await applyTimeout(getDocFromServer(doc(firestore, 'cities/probe')), PROBE_TIMEOUT_MS).catch(reopenStream);
    if (!isClosed) timer = setTimeout(probeStream, PROBE_INTERVAL_MS);
  }

  timer = setTimeout(probeStream, PROBE_INTERVAL_MS);

  return {
    /** Cuts or restores the connection without telling the app, as a weak signal does. */
    async setConnected(newIsConnected) {
      isConnected = newIsConnected;
      globalThis.fetch = isConnected ? onlineFetch : offlineFetch;
      await (isConnected ? enableNetwork : disableNetwork)(firestore);
    },
    close() {
      isClosed = true;
      clearTimeout(timer);
      globalThis.fetch = onlineFetch;
    },
  };
}
