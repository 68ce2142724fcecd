import { HOUR_MS } from '../../shared/durations.js';
import { moderateSchema, readModerationDataSchema, submitReportSchema } from '../../shared/schemas/moderation.js';
import { createCallable } from '../core/callable.js';
import { moderate } from './moderate.js';
import { readModerationData } from './readModerationData.js';
import { submitReport } from './submitReport.js';

const REPORT_RATE_LIMIT = { name: 'submitReport', maxCount: 20, windowMs: HOUR_MS };

export function createModerationFunctions(dependencies) {
  return {
    submitReport: createCallable(
      dependencies,
      { schema: submitReportSchema, rateLimit: REPORT_RATE_LIMIT },
      submitReport,
    ),
    moderate: createCallable(dependencies, { schema: moderateSchema }, moderate),
    readModerationData: createCallable(dependencies, { schema: readModerationDataSchema }, readModerationData),
  };
}
