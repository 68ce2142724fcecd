import * as Sentry from '@sentry/react-native';
import * as nativePasskeys from 'react-native-passkeys';
import { createSentryCrashReporter } from '../../api/crashReporter';
import { passkeys } from '../../api/passkeys';
import { getErrorMessage } from '../../utils/errors';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

test.each([
  ['a cancellation on iOS', 'ERR_USER_CANCELLED', 'The operation couldn’t be completed.'],
  ['a cancellation on Android', 'Passkey Get', 'UserCancelled'],
  ['an Android phone with no passkey', 'Passkey Get', 'NoCredentials'],
])('%s resolves to null', async (description, code, message) => {
  nativePasskeys.get.mockRejectedValue(createNativeError(code, message));

  expect(await passkeys.get({})).toBeNull();
});

test('any other passkey failure points the user to e-mail', async () => {
  nativePasskeys.get.mockRejectedValue(createNativeError('Passkey Get', 'NotConfigured'));

  expect(await passkeys.get({}).catch(getErrorMessage)).toMatch('Sign in with your e-mail instead');
});

test('a new passkey has no methods, so that a callable can encode it', async () => {
  nativePasskeys.create.mockResolvedValue({ id: 'abc', response: { publicKey: 'key', getPublicKey: () => 'key' } });

  expect(await passkeys.create({})).toStrictEqual({ id: 'abc', response: { publicKey: 'key' } });
});

test.each(['beforeSend', 'beforeBreadcrumb'])('Sentry’s %s hook scrubs what it is given', (hookName) => {
  createSentryCrashReporter('https://key@sentry.test/1');

  const [options] = Sentry.init.mock.lastCall;
  expect(options[hookName]({ message: 'ana@example.com' }, {})).toEqual({ message: '[redacted]' });
});
