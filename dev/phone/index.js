import { registerRootComponent } from 'expo';
import App from '../../App';
import { authPersistence } from '../../api/authPersistence';
import { deviceAdapters } from '../../api/deviceAdapters';
import { createDevDependencies } from '../devDependencies';

const dependencies = {
  ...deviceAdapters,
  ...createDevDependencies({
    host: process.env.EXPO_PUBLIC_EMULATOR_HOST,
    persistence: authPersistence,
    pushToken: `phone-${deviceAdapters.createId()}`,
  }),
};

registerRootComponent(() => <App dependencies={dependencies} />);
