import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';
import App from '../../App';
import { authPersistence } from '../../api/authPersistence';
import { createEmulatorClient, createOutboxReader } from '../../dev/emulators/client';
import { createFakePushGateway } from '../../dev/fakePush';
import { createFakeAdapters } from '../../dev/fakes/fakeAdapters';
import { getWebBaseUrl } from '../../dev/settings';
import { navigationRef } from '../../navigation/navigationRef';
import { connectBackend } from './backend';
import { resetStores } from './resettableZustand';
import { createTestConnection } from './testConnection';
import { testMaps } from './TestMap';

let runningApp = null;

setLogLevel('silent');

async function stopApp() {
  if (!runningApp) return;
  const { unmount, firebase, connection } = runningApp;
  runningApp = null;
  unmount();
  connection.close();
  await terminate(firebase.firestore);
  await deleteApp(firebase.app);
}

/** Clears memory as a process exit does, and leaves `storedEntries` in AsyncStorage. */
async function resetDevice(storedEntries) {
  resetStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries);
}

afterEach(stopApp);

// The project in which the emulator runs the functions and their triggers.
export const { auth, firestore, seed, findDocuments, readDocument } = connectBackend();

/** Waits until the stored document matches `expectedFields`. */
export function waitForDocument(documentPath, expectedFields) {
  return waitFor(async () => expect(await readDocument(documentPath)).toMatchObject(expectedFields));
}

async function startApp(options) {
  const { city, user, route, nowMs, isOnline = true, isAdminBuild = false, pushToken, overrides } = options;
  const firebase = createEmulatorClient({ persistence: authPersistence, appName: 'test' });
  const dependencies = {
    ...createFakeAdapters({ isOnline, location: options.location, notifications: options.notifications }),
    ...(nowMs && { clock: { getNowMs: () => nowMs } }),
    config: { defaultCityId: city.id, isAdminBuild, webBaseUrl: getWebBaseUrl() },
    crashReporter: { captureError: jest.fn() },
    firebase,
    maps: testMaps,
    pushGateway: createFakePushGateway({ token: pushToken, readOutbox: createOutboxReader(firebase) }),
    ...overrides,
  };

  const connection = createTestConnection(firebase.firestore);
  const { setConnected } = connection;
  if (!isOnline) await setConnected(false);
  if (user) await signInWithCustomToken(firebase.auth, await auth.createCustomToken(user.id));
  runningApp = { firebase, connection, unmount: render(<App dependencies={dependencies} />).unmount };
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  const navigate = (...routeArguments) => act(() => navigationRef.navigate(...routeArguments));
  if (route) navigate(...route);

  return {
    dependencies,
    pushToken,
    navigate,
    setConnected,
    async setOnline(newIsOnline) {
      await setConnected(newIsOnline);
      act(() => dependencies.network.setOnline(newIsOnline));
    },
    /** A cold start on the same device: only AsyncStorage survives. */
    async restart(changedOptions) {
      await stopApp();
      await resetDevice(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
      return startApp({ ...options, user: undefined, route: undefined, ...changedOptions });
    },
  };
}

/**
 * Starts the whole app on a new device, against the emulators, and stops any earlier one.
 * Options: `city` (the default home city), `user` (signed in), `route` (`[name, params]`), `nowMs`
 * (stops the app's clock at that time), `preferences`, `isAdminBuild`, `overrides` (dependencies),
 * and `isOnline`, `location` and `notifications` as in `createFakeAdapters`.
 */
export async function renderApp({ preferences, ...options }) {
  await stopApp();
  const state = { hasSeenLocationIntro: true, ...preferences };
  await resetDevice([['flambeau:preferences', JSON.stringify({ state, version: 1 })]]);
  return startApp({ pushToken: randomUUID(), ...options });
}
