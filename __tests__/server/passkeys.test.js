import { logger } from 'firebase-functions';
import { RpId } from 'nid-webauthn-emulator';
import { PASSKEY_RP_ID } from '../../dev/settings';
import { MAX_PASSKEY_COUNT } from '../../functions/shared/schemas/passkeys';
import { CHALLENGE_LIFETIME_MS } from '../../functions/src/signIn/passkeyCeremonies';
import { createAuthenticator } from '../support/authenticator';
import { setUpServer } from '../support/server';
import { getTokenUserId } from '../support/tokens';

const { callFunction, dependencies, seed } = setUpServer();

const IOS_ORIGIN = `https://${PASSKEY_RP_ID}`;
const UNVERIFIED = { code: 'permission-denied' };
const EXPIRED = { code: 'failed-precondition' };

let authenticator;
let city;
let user;

beforeEach(async () => {
  // The authenticator imitates a browser, which has only HTTPS origins. These tests check the server's rule.
  jest.spyOn(RpId.prototype, 'validate').mockReturnValue(true);
  jest.spyOn(logger, 'warn').mockImplementation(() => {});
  authenticator = createAuthenticator();
  city = await seed.addCity();
  user = await seed.addUser(city);
});

afterEach(() => jest.restoreAllMocks());

function getAndroidOrigin(certificateByte) {
  return `android:apk-key-hash:${Buffer.alloc(32, certificateByte).toString('base64url')}`;
}

async function createRegistration(device = authenticator) {
  const { challengeId, options } = await callFunction('startPasskeyRegistration', {}, { user });
  return { challengeId, credential: device.createJSON(IOS_ORIGIN, options), platform: 'ios' };
}

async function registerPasskey(device) {
  await callFunction('finishPasskeyRegistration', await createRegistration(device), { user });
}

async function createAssertion({ origin = IOS_ORIGIN } = {}) {
  const { challengeId, options } = await callFunction('startPasskeySignIn', {});
  return { challengeId, credential: authenticator.getJSON(origin, options), homeCity: city.id };
}

function finishSignIn(assertion) {
  return callFunction('finishPasskeySignIn', assertion);
}

function listPasskeys(member = user) {
  return callFunction('listPasskeys', {}, { user: member });
}

describe('signing in', () => {
  beforeEach(() => registerPasskey());

  test('needs no address', async () => {
    expect(getTokenUserId(await finishSignIn(await createAssertion()))).toBe(user.id);
  });

  test('records when the passkey was used', async () => {
    await finishSignIn(await createAssertion());

    expect(await listPasskeys()).toMatchObject([{ lastUsedAtMs: expect.any(Number) }]);
  });

  test('accepts the Android origin of a configured certificate', async () => {
    const assertion = await createAssertion({ origin: getAndroidOrigin(0xab) });

    expect(getTokenUserId(await finishSignIn(assertion))).toBe(user.id);
  });

  test.each([getAndroidOrigin(0xcd), 'https://other.test'])('refuses the origin %s', async (origin) => {
    await expect(finishSignIn(await createAssertion({ origin }))).rejects.toMatchObject(UNVERIFIED);
  });

  test('refuses a challenge that was already used', async () => {
    const assertion = await createAssertion();
    await finishSignIn(assertion);

    await expect(finishSignIn(assertion)).rejects.toMatchObject(EXPIRED);
  });

  test('refuses an expired challenge', async () => {
    const assertion = await createAssertion();
    dependencies.clock.setNowMs(Date.now() + CHALLENGE_LIFETIME_MS);

    await expect(finishSignIn(assertion)).rejects.toMatchObject(EXPIRED);
  });

  test('refuses an answer to another challenge', async () => {
    const { challengeId } = await createAssertion();

    await expect(finishSignIn({ ...(await createAssertion()), challengeId })).rejects.toMatchObject(UNVERIFIED);
  });

  test('refuses a wrong signature', async () => {
    const assertion = await createAssertion();
    assertion.credential.response.signature = (await createAssertion()).credential.response.signature;

    await expect(finishSignIn(assertion)).rejects.toMatchObject(UNVERIFIED);
  });

  test('refuses a removed passkey', async () => {
    const [{ id: passkeyId }] = await listPasskeys();
    await callFunction('removePasskey', { passkeyId }, { user });

    await expect(finishSignIn(await createAssertion())).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('registering', () => {
  test('needs a signed-in user', async () => {
    await expect(callFunction('startPasskeyRegistration', {})).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('refuses a challenge that was issued to another account', async () => {
    const registration = await createRegistration();

    await expect(
      callFunction('finishPasskeyRegistration', registration, { user: await seed.addUser(city) }),
    ).rejects.toMatchObject(EXPIRED);
  });

  test('refuses an authenticator that did not verify the user', async () => {
    const device = createAuthenticator({
      userMakeCredentialInteraction: (account) => ({ user: account, options: { uv: false, up: true } }),
    });

    await expect(registerPasskey(device)).rejects.toMatchObject(UNVERIFIED);
  });

  test('tells the device not to make a second passkey', async () => {
    await registerPasskey();

    await expect(createRegistration()).rejects.toMatchObject({ name: 'NotAllowedError' });
  });

  test('stops at the limit', async () => {
    for (let index = 0; index < MAX_PASSKEY_COUNT; index += 1) await registerPasskey(createAuthenticator());

    await expect(createRegistration()).rejects.toThrow('Remove one to add another');
  });
});

describe('managing', () => {
  beforeEach(() => registerPasskey());

  test('lists a passkey without its key', async () => {
    expect(await listPasskeys()).toEqual([
      { id: expect.any(String), platform: 'ios', createdAtMs: expect.any(Number), lastUsedAtMs: null },
    ]);
  });

  test('does not list another account’s passkey', async () => {
    expect(await listPasskeys(await seed.addUser(city))).toEqual([]);
  });

  test('does not remove another account’s passkey', async () => {
    const [{ id: passkeyId }] = await listPasskeys();

    await callFunction('removePasskey', { passkeyId }, { user: await seed.addUser(city) });

    expect(await listPasskeys()).toHaveLength(1);
  });
});
