import DevLogins from './DevLogins.js';
import { createEmulatorClient, createOutboxReader } from './emulators/client.js';
import { createFakePushGateway } from './fakePush.js';
import { consoleCrashReporter } from './fakes/consoleCrashReporter.js';
import { DEMO_CITY_ID, getWebBaseUrl } from './settings.js';

/** The dependencies that point the phone's development build and the preview at the emulators on `host`. */
export function createDevDependencies({ host, persistence, pushToken }) {
  const firebase = createEmulatorClient({ host, persistence });
  return {
    ExtraSignInOptions: DevLogins,
    config: { defaultCityId: DEMO_CITY_ID, isAdminBuild: true, webBaseUrl: getWebBaseUrl(host) },
    crashReporter: consoleCrashReporter,
    firebase,
    pushGateway: createFakePushGateway({ token: pushToken, readOutbox: createOutboxReader(firebase) }),
  };
}
