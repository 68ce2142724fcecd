import { randomUUID } from 'node:crypto';
import { createFakePushSender } from '../../dev/fakePush';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { getServerConfig } from '../../dev/settings';
import { createFunctions } from '../../functions/src/createFunctions';
import { connectBackend, createProjectId } from './backend';

/**
 * Runs the functions in the test's own process, against a project that only this test file uses.
 * No trigger fires there, so a test delivers each one itself with `functions.<name>.run(event)`.
 */
export function setUpServer(dependencyOverrides) {
  const backend = connectBackend(createProjectId());
  const sentMail = [];
  const dependencies = {
    auth: backend.auth,
    firestore: backend.firestore,
    clock: createFakeClock(),
    getConfig: getServerConfig,
    secrets: { signIn: [], push: [] },
    mailer: { sendMail: async (message) => sentMail.push(message) },
    pushGateway: createFakePushSender(backend.firestore),
    loadAddresses: async () => [],
    ...dependencyOverrides,
  };
  const functions = createFunctions(dependencies);

  beforeEach(() => {
    dependencies.clock.setNowMs(Date.now());
    dependencies.pushGateway.sentMessages?.splice(0);
    sentMail.splice(0);
  });

  /** Calls a callable as `user`, or as a guest. Each call has its own client address unless given one. */
  function callFunction(name, data, { user, clientAddress = randomUUID() } = {}) {
    return functions[name].run({
      data,
      auth: user && { uid: user.id },
      rawRequest: { headers: {}, ip: clientAddress },
    });
  }

  /** Runs `write`, and returns the event that an onDocumentWritten trigger on `documentPath` would receive. */
  async function recordChange(documentPath, write) {
    const documentRef = backend.firestore.doc(documentPath);
    const before = await documentRef.get();
    await write(documentRef);
    return { id: randomUUID(), params: {}, data: { before, after: await documentRef.get() } };
  }

  return { ...backend, dependencies, functions, sentMail, callFunction, recordChange };
}
