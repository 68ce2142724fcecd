import { HOUR_MS } from '../../functions/shared/durations';
import { TIMEZONE, parseCityTime } from './time';

/** Returns the model of a saved two-hour event whose IDs are its `title`. `startTime` is as in `parseCityTime`. */
export function buildSavedEvent(title, startTime, fields) {
  const startMs = parseCityTime(startTime);
  return {
    id: title,
    eventId: title,
    businessId: 'pelican',
    businessName: 'The Copper Pelican',
    timezone: TIMEZONE,
    title,
    startMs,
    endMs: startMs + 2 * HOUR_MS,
    status: 'scheduled',
    ...fields,
  };
}
