import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { readFile } from 'node:fs/promises';
import { setLogLevel } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/settings';
import { connectBackend, createProjectId } from './backend';

/**
 * Loads firestore.rules into a project that only this test file uses. Before each test, `fixture`
 * gets a city, a business, its owner, another business's owner, a member and a moderator.
 */
export function setUpRules() {
  const projectId = createProjectId();
  const { seed, firestore } = connectBackend(projectId);
  const fixture = {};
  const clients = new Map();
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = await readFile('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules, host: LOOPBACK_HOST, port: PORTS.firestore },
    });
    const city = await seed.addCity();
    [fixture.owner, fixture.otherOwner, fixture.member, fixture.moderator] = await Promise.all(
      ['member', 'member', 'member', 'moderator'].map((role) => seed.addUser(city, { role })),
    );
    fixture.otherBusiness = await seed.addBusiness(city, { owner: fixture.otherOwner });
  });

  beforeEach(async () => {
    fixture.city = await seed.addCity();
    fixture.business = await seed.addBusiness(fixture.city, { owner: fixture.owner });
  });

  afterAll(() => environment.cleanup());

  /** Returns the Firestore client of `user`, or of a guest. */
  function getClient(user) {
    if (!clients.has(user?.id)) {
      clients.set(
        user?.id,
        (user ? environment.authenticatedContext(user.id) : environment.unauthenticatedContext()).firestore(),
      );
    }
    return clients.get(user?.id);
  }

  return { fixture, seed, firestore, getClient };
}

export const expectAllowed = assertSucceeds;
export const expectDenied = assertFails;
