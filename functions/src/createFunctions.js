import { createAccountFunctions } from './accounts/index.js';
import { createBusinessFunctions } from './businesses/index.js';
import { createClaimFunctions } from './claims/index.js';
import { createFollowFunctions } from './follows/index.js';
import { createGeocodingFunctions } from './geocoding/index.js';
import { createHttpFunctions } from './http/index.js';
import { createItemFunctions } from './items/index.js';
import { createLiveFunctions } from './live/index.js';
import { createMapFunctions } from './map/index.js';
import { createModerationFunctions } from './moderation/index.js';
import { createNotificationFunctions } from './notifications/index.js';
import { createOwnerFunctions } from './owners/index.js';
import { createPhotoFunctions } from './photos/index.js';
import { createScheduleFunctions } from './schedule/index.js';
import { createSearchFunctions } from './search/index.js';
import { createSignInFunctions } from './signIn/index.js';

/**
 * Returns every Cloud Function by name. `dependencies` holds:
 * - `firestore`, `auth`: the admin SDK's services
 * - `clock`: `{ getNowMs() }`
 * - `getConfig()`: the settings, read on first use since they are absent while deploying
 * - `secrets`: `{ signIn, push }`, each a list for the `secrets` option of a function
 * - `mailer`: `{ sendMail(message) }`
 * - `pushGateway`: `{ send(token, title, body, data) }`
 * - `loadAddresses(cityId)`: resolves to `[{ number, street, lat, lng }]`
 */
export function createFunctions(dependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createBusinessFunctions(dependencies),
    ...createClaimFunctions(dependencies),
    ...createFollowFunctions(dependencies),
    ...createGeocodingFunctions(dependencies),
    ...createHttpFunctions(dependencies),
    ...createItemFunctions(dependencies),
    ...createLiveFunctions(dependencies),
    ...createMapFunctions(dependencies),
    ...createModerationFunctions(dependencies),
    ...createNotificationFunctions(dependencies),
    ...createOwnerFunctions(dependencies),
    ...createPhotoFunctions(dependencies),
    ...createScheduleFunctions(dependencies),
    ...createSearchFunctions(dependencies),
    ...createSignInFunctions(dependencies),
  };
}
