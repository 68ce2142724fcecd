import { HttpsError } from 'firebase-functions/https';

/** Returns an error whose `userMessage` the app shows as it is. `details` can carry more fields. */
export function createRefusal(code, userMessage, details = {}) {
  return new HttpsError(code, userMessage, { ...details, userMessage });
}
