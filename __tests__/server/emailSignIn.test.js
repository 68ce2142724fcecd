import { randomUUID } from 'node:crypto';
import { logger } from 'firebase-functions';
import pMap from 'p-map';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/durations';
import { EMAIL_RATE_LIMIT } from '../../functions/src/signIn/emailSignIn';
import { IP_RATE_LIMIT } from '../../functions/src/signIn/index';
import { setUpServer } from '../support/server';
import { getTokenUserId } from '../support/tokens';

const { auth, callFunction, dependencies, findDocuments, readDocument, seed, sentMail } = setUpServer();

const LOCKED = { code: 'resource-exhausted', message: expect.stringContaining('Too many wrong codes') };
const WRONG_CODE = { code: 'permission-denied' };

// A count restarts with each fixed window, so a test of a limit begins at the start of one.
const RATE_LIMIT_WINDOW_START_MS = Date.parse('2027-01-15T00:00Z');

let email;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

afterEach(() => jest.restoreAllMocks());

async function requestCode(recipient = email) {
  await callFunction('requestSignInCode', { email: recipient });
  return sentMail.at(-1).subject.slice(0, 6);
}

function verifyCode(code, fields) {
  return callFunction('verifySignInCode', { email, code, requestId: randomUUID(), homeCity: 'new-orleans', ...fields });
}

function getWrongCode() {
  const mailedCodes = sentMail.map(({ subject }) => subject.slice(0, 6));
  return ['000000', '111111', '222222'].find((code) => !mailedCodes.includes(code));
}

async function enterWrongCodes(count) {
  for (let index = 0; index < count; index += 1) await verifyCode(getWrongCode()).catch(() => {});
}

function advanceClock(durationMs) {
  dependencies.clock.setNowMs(dependencies.clock.getNowMs() + durationMs);
}

describe('requesting a code', () => {
  test('mails the code in the subject, the text part and the HTML part', async () => {
    const code = await requestCode();

    const containsCode = expect.stringContaining(code);
    expect(code).toMatch(/^\d{6}$/);
    expect(sentMail).toEqual([{ to: email, subject: containsCode, text: containsCode, html: containsCode }]);
  });

  test('stores neither the code nor the address', async () => {
    const code = await requestCode();

    const storedText = JSON.stringify([await findDocuments('signInCodes'), await findDocuments('rateLimits')]);
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });

  test('gives known and unknown addresses the same response', async () => {
    const member = await seed.addUser(await seed.addCity());

    const knownResponse = await callFunction('requestSignInCode', { email: member.email });

    expect(await callFunction('requestSignInCode', { email })).toEqual(knownResponse);
  });

  test('is limited per address, from any IP address', async () => {
    dependencies.clock.setNowMs(RATE_LIMIT_WINDOW_START_MS);
    for (let index = 0; index < EMAIL_RATE_LIMIT.maxCount; index += 1) await requestCode();

    await expect(requestCode()).rejects.toMatchObject({ code: 'resource-exhausted' });
    expect(sentMail).toHaveLength(EMAIL_RATE_LIMIT.maxCount);
  });

  test('is limited per IP address, across e-mail addresses', async () => {
    dependencies.clock.setNowMs(RATE_LIMIT_WINDOW_START_MS);
    const requestFromOneIpAddress = () =>
      callFunction('requestSignInCode', { email: `${randomUUID()}@example.com` }, { clientAddress: '203.0.113.7' });
    await pMap(Array(IP_RATE_LIMIT.maxCount).fill(), requestFromOneIpAddress, { concurrency: 4 });

    await expect(requestFromOneIpAddress()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test.each(['', 'ana', 'ana@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com', 7])(
    'refuses the address %j',
    async (recipient) => {
      await expect(requestCode(recipient)).rejects.toMatchObject({ code: 'invalid-argument' });
      expect(sentMail).toEqual([]);
    },
  );

  test('reports an SMTP failure without logging the address', async () => {
    jest.spyOn(dependencies.mailer, 'sendMail').mockRejectedValue(new Error(`550 <${email}> unknown`));
    const logError = jest.spyOn(logger, 'error').mockImplementation(() => {});

    await expect(requestCode()).rejects.toThrow('We couldn’t send the code');
    expect(JSON.stringify(logError.mock.calls)).not.toContain(email);
  });
});

describe('verifying a code', () => {
  test('creates a member with the device’s home city at the first sign-in', async () => {
    const session = await verifyCode(await requestCode(), { homeCity: 'mobile' });

    const userId = getTokenUserId(session);
    expect(session.isNewUser).toBe(true);
    expect(await auth.getUser(userId)).toMatchObject({ email, emailVerified: true });
    expect(await readDocument(`users/${userId}`)).toMatchObject({ authId: userId, homeCity: 'mobile', role: 'member' });
  });

  test('leaves a returning member’s profile unchanged', async () => {
    const city = await seed.addCity();
    const member = await seed.addUser(city, { email, role: 'moderator' });

    const session = await verifyCode(await requestCode());

    expect([getTokenUserId(session), session.isNewUser]).toEqual([member.id, false]);
    expect(await readDocument(`users/${member.id}`)).toMatchObject({ homeCity: city.id, role: 'moderator' });
  });

  test('accepts the first code after a retry 15 s later', async () => {
    const firstCode = await requestCode();
    advanceClock(15 * SECOND_MS);
    await requestCode();

    await expect(verifyCode(firstCode)).resolves.toHaveProperty('token');
  });

  test('treats " Ana@Example.com" and "ana@example.com" as one account', async () => {
    const firstSession = await verifyCode(await requestCode(' Ana@Example.com'), { email: 'ana@example.com' });
    const secondSession = await verifyCode(await requestCode('ana@example.com'), { email: 'ANA@example.com ' });

    expect(getTokenUserId(secondSession)).toBe(getTokenUserId(firstSession));
  });

  test('accepts a code once among concurrent requests', async () => {
    const code = await requestCode();

    const results = await Promise.allSettled([verifyCode(code), verifyCode(code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('accepts a used code again when the same request is retried', async () => {
    const code = await requestCode();
    const requestId = randomUUID();
    const firstSession = await verifyCode(code, { requestId });

    expect(getTokenUserId(await verifyCode(code, { requestId }))).toBe(getTokenUserId(firstSession));
  });

  test('revokes the address’s other codes', async () => {
    const firstCode = await requestCode();
    await verifyCode(await requestCode());

    await expect(verifyCode(firstCode)).rejects.toMatchObject(WRONG_CODE);
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    advanceClock(10 * MINUTE_MS);

    await expect(verifyCode(code)).rejects.toMatchObject(WRONG_CODE);
  });

  test('refuses a code that was mailed to another address', async () => {
    const code = await requestCode(`other-${email}`);

    await expect(verifyCode(code)).rejects.toMatchObject(WRONG_CODE);
  });

  test.each([{ emailVerified: false }, { emailVerified: true, disabled: true }])(
    'refuses an account with %j',
    async (fields) => {
      await auth.createUser({ email, ...fields });

      await expect(verifyCode(await requestCode())).rejects.toMatchObject({ code: 'failed-precondition' });
    },
  );
});

describe('the lock', () => {
  test('starts after four wrong codes, a resend and one more wrong code', async () => {
    await requestCode();
    await enterWrongCodes(4);
    const newCode = await requestCode();

    await expect(verifyCode(getWrongCode())).rejects.toMatchObject(LOCKED);
    await expect(verifyCode(newCode)).rejects.toMatchObject(LOCKED);
  });

  test('does not start after four wrong codes', async () => {
    const code = await requestCode();
    await enterWrongCodes(4);

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('refuses a new code for 15 minutes', async () => {
    await enterWrongCodes(5);
    advanceClock(14 * MINUTE_MS);

    await expect(requestCode()).rejects.toMatchObject(LOCKED);
  });

  test('ends after 15 minutes', async () => {
    await enterWrongCodes(5);
    advanceClock(15 * MINUTE_MS);

    await expect(verifyCode(await requestCode())).resolves.toHaveProperty('token');
  });
});
