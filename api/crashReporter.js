import * as Sentry from '@sentry/react-native';

export function createSentryCrashReporter(dsn) {
  Sentry.init({ dsn, sendDefaultPii: false });
  return { captureError: (error) => Sentry.captureException(error) };
}
