import * as Sentry from '@sentry/react-native';
import { scrubCrashReport } from '../utils/crashReportScrubbing';

export function createSentryCrashReporter(dsn) {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeSend: scrubCrashReport,
    // A native crash skips beforeSend, and carries the breadcrumbs that JavaScript recorded.
    beforeBreadcrumb: scrubCrashReport,
  });
  return { captureError: (error) => Sentry.captureException(error) };
}
