import { registerRootComponent } from 'expo';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import App from '../../App';
import { navigationRef } from '../../navigation/navigationRef';
import { updatePreferences } from '../../stores/preferencesStore';
import { createDevDependencies } from '../devDependencies';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { setUpBrowser } from './browserSetup';
import { previewMaps } from './PreviewMap';

setUpBrowser();

const dependencies = {
  ...createFakeAdapters(window.previewOptions),
  ...createDevDependencies({ persistence: browserLocalPersistence, pushToken: `preview-${crypto.randomUUID()}` }),
  maps: previewMaps,
};

// The screenshot command sets `previewOptions` before the page loads, and drives the app through this.
window.preview = {
  dependencies,
  navigationRef,
  signIn: (customToken) => signInWithCustomToken(dependencies.firebase.auth, customToken),
  setTheme: (themePreference) => updatePreferences({ themePreference }),
  setOnline(isOnline) {
    dependencies.network.setOnline(isOnline);
    return (isOnline ? enableNetwork : disableNetwork)(dependencies.firebase.firestore);
  },
};

registerRootComponent(() => <App dependencies={dependencies} />);
