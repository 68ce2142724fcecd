import fc from 'fast-check';
import { idSchema } from '../../functions/shared/schemas/fields';
import { MINUTE_MS } from '../../functions/shared/durations';
import { createCallable } from '../../functions/src/core/callable';
import { setUpServer } from '../support/server';

const { seed, firestore, functions, dependencies, callFunction } = setUpServer();

const FIELD_NAMES = [
  'action',
  'base64',
  'businessId',
  'cityId',
  'claimId',
  'code',
  'email',
  'message',
  'query',
  'reason',
  'requestId',
  'token',
  'userId',
];
const OVERSIZED_TEXT = 'x'.repeat(100000);

const callableNames = Object.keys(functions).filter((name) => functions[name].__endpoint.callableTrigger);

// No field of any callable accepts one of these.
const malformedValue = fc.oneof(
  fc.constant(OVERSIZED_TEXT),
  fc.array(fc.array(fc.jsonValue({ maxDepth: 1 }), { minLength: 1 }), { minLength: 1 }),
  fc.constant(-1e300),
);
const malformedInput = fc.oneof(
  malformedValue,
  fc.constant(null),
  fc.dictionary(fc.constantFrom(...FIELD_NAMES), malformedValue, { minKeys: 1 }),
);

async function readAllUpdateTimes() {
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.select().get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`));
}

test.each(Object.keys(functions))('%s has maxInstances', (name) => {
  expect(functions[name].__endpoint.maxInstances).toBeGreaterThan(0);
});

test.each(callableNames)('%s refuses malformed and oversized input, and writes nothing', async (name) => {
  const user = await seed.addUser(await seed.addCity(), { role: 'moderator' });
  const updateTimes = await readAllUpdateTimes();

  const expectRefusal = (input) =>
    expect(callFunction(name, input, { user })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { userMessage: expect.any(String) },
    });
  await fc.assert(fc.asyncProperty(malformedInput, expectRefusal), { seed: 20270110, numRuns: 40 });

  expect(await readAllUpdateTimes()).toEqual(updateTimes);
});

describe('createCallable', () => {
  const rateLimit = { name: 'test', maxCount: 2, windowMs: 60 * MINUTE_MS };

  function runAsGuest(callable, headers = {}, ip = 'client') {
    return callable.run({ data: 'id', rawRequest: { headers, ip } });
  }

  function createGuestCallable(name) {
    dependencies.clock.setNowMs(0);
    return createCallable(
      dependencies,
      { schema: idSchema, allowsGuests: true, rateLimit: { ...rateLimit, name } },
      () => 'done',
    );
  }

  async function exhaustLimit(callable, headers) {
    await runAsGuest(callable, headers);
    await runAsGuest(callable, headers);
  }

  test('refuses a guest by default', async () => {
    await expect(runAsGuest(createCallable(dependencies, { schema: idSchema }, () => 'done'))).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('cannot define a guest callable without a rate limit', () => {
    expect(() => createCallable(dependencies, { schema: idSchema, allowsGuests: true }, () => 'done')).toThrow(
      'rateLimit is required',
    );
  });

  test('refuses a guest past the limit', async () => {
    const callable = createGuestCallable('past');
    await exhaustLimit(callable);
    await expect(runAsGuest(callable)).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test('accepts the guest again in the next window', async () => {
    const callable = createGuestCallable('window');
    await exhaustLimit(callable);
    dependencies.clock.setNowMs(rateLimit.windowMs);
    await expect(runAsGuest(callable)).resolves.toBe('done');
  });

  test('ignores the addresses that a client adds to X-Forwarded-For', async () => {
    const callable = createGuestCallable('forwarded');
    await exhaustLimit(callable, { 'x-forwarded-for': 'first, connecting' });
    await expect(runAsGuest(callable, { 'x-forwarded-for': 'second, connecting' })).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });
});
