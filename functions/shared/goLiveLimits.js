import { getServiceDate } from './cityTime.js';
import { HOUR_MS } from './durations.js';
import { GO_LIVE } from './limits.js';

export const ALERT_INTERVAL_MS = GO_LIVE.alertIntervalHours * HOUR_MS;

// `stats` is a business's statistics model, or null before it has any.

export function countUsesToday(stats, nowMs, timezone) {
  return stats?.goLiveDate === getServiceDate(nowMs, timezone) ? stats.goLiveCount : 0;
}

/** Returns when the people reached by the last alert can get another, or null if they can now. */
export function getNextAlertMs(stats, nowMs) {
  const nextAlertMs = stats?.lastAlertAtMs + ALERT_INTERVAL_MS;
  return nextAlertMs > nowMs ? nextAlertMs : null;
}
