import { create, get, isSupported } from 'react-native-passkeys';

// iOS names the cause in the error's code, and Android in its message.
const CANCELLATION_PATTERN = /ERR_USER_CANCELLED|UserCancelled|NoCredentials|NotAllowedError/;

class PasskeyError extends Error {
  name = 'PasskeyError';

  constructor(cause, userMessage) {
    super(`The system's passkey request failed: ${cause.message}`, { cause });
    this.details = { userMessage };
  }
}

async function requestCredential(sendRequest, userMessage) {
  try {
    // The result of `create` has a method, which a callable cannot encode.
    return JSON.parse(JSON.stringify(await sendRequest()));
  } catch (error) {
    if (CANCELLATION_PATTERN.test(`${error.code} ${error.message}`)) return null;
    throw new PasskeyError(error, userMessage);
  }
}

/** `create` and `get` take WebAuthn JSON options, and resolve to a credential, or to null on cancellation. */
export const passkeys = {
  isSupported,
  create: (options) =>
    requestCredential(
      () => create(options),
      'This phone couldn’t add a passkey. It may have one already, or need a screen lock.',
    ),
  get: (options) =>
    requestCredential(() => get(options), 'This phone couldn’t use a passkey. Sign in with your e-mail instead.'),
};
