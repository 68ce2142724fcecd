import pMap from 'p-map';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../settings.js';

const MAX_CONCURRENT_STARTS = 2;

/**
 * Starts each callable's process in the emulator, with a GET that it refuses. On a busy machine, a
 * cold start during a test can outlast the app's request timeout.
 */
export async function warmCallables() {
  const functions = createFunctions({ secrets: { signIn: [], push: [] } });
  const names = Object.keys(functions).filter((name) => functions[name].__endpoint.callableTrigger);
  const startCallable = async (name) =>
    (await fetch(`http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/${name}`)).text();
  await pMap(names, startCallable, { concurrency: MAX_CONCURRENT_STARTS });
}
