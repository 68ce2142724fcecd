import { registerRootComponent } from 'expo';
import App from './App';
import { authPersistence } from './api/authPersistence';
import { createSentryCrashReporter } from './api/crashReporter';
import { deviceAdapters } from './api/deviceAdapters';
import { createFirebaseClient } from './api/firebaseClient';
import { readProductionConfig } from './api/productionConfig';
import { pushGateway } from './api/pushGateway';

const { firebaseOptions, sentryDsn, ...config } = readProductionConfig();

const dependencies = {
  ...deviceAdapters,
  config,
  crashReporter: createSentryCrashReporter(sentryDsn),
  firebase: createFirebaseClient({ options: firebaseOptions, persistence: authPersistence }),
  pushGateway,
};

registerRootComponent(() => <App dependencies={dependencies} />);
