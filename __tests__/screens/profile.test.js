import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakePasskeys } from '../../dev/fakes/fakePasskeys';
import { createAuthenticator } from '../support/authenticator';
import { fillField, press, waitForPersistedText, waitForRemoval } from '../support/interactions';
import { auth, firestore, readDocument, renderApp, seed, waitForDocument } from '../support/renderApp';
import { signInByEmail } from '../support/signIn';

const GUEST_HEADING = 'Browsing as a guest';

let city;

beforeEach(async () => {
  city = await seed.addCity();
});

function openProfile(options) {
  return renderApp({ city, route: ['Tabs', { screen: 'Profile' }], ...options });
}

async function openMemberProfile({ userFields, ...options } = {}) {
  const user = await seed.addUser(city, { displayName: 'Ana', ...userFields });
  const app = await openProfile({ user, ...options });
  await screen.findByText('Ana');
  return { ...app, user };
}

function waitForProfile(user, expectedFields) {
  return waitForDocument(`users/${user.id}`, expectedFields);
}

describe('settings', () => {
  test('a member changes their name', async () => {
    const { user } = await openMemberProfile();

    await press('Edit your name');
    await fillField('Display name', '  Ana B. 🎺 ');
    await press('Save name');

    await waitForProfile(user, { displayName: 'Ana B. 🎺' });
    expect(await screen.findByText('Ana B. 🎺')).toBeOnTheScreen();
  });

  test('a member switches off follower alerts', async () => {
    const { user } = await openMemberProfile();

    await press('Follower alerts', 'switch');

    await waitForProfile(user, { notifyLive: false });
  });

  test('a member’s home city is stored in their profile', async () => {
    const otherCity = await seed.addCity({ name: randomUUID() });
    const { user } = await openMemberProfile();

    await press(/Home city/);
    await press(otherCity.name, 'radio');

    await waitForProfile(user, { homeCity: otherCity.id });
  });

  test('a guest’s home city and theme survive a restart', async () => {
    const otherCity = await seed.addCity({ name: randomUUID() });
    const app = await openProfile();
    await press('Dark', 'radio');
    await press(/Home city/);
    await press(otherCity.name, 'radio');

    await app.restart({ route: ['Tabs', { screen: 'Profile' }] });

    expect(await screen.findByRole('button', { name: otherCity.name })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('denied notifications show that alerts are off, with a link to Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openMemberProfile({ notifications: { permission: 'denied' } });

    await press('Alerts are off on this phone');

    expect(openSettings).toHaveBeenCalled();
  });

  test('alert settings are disabled offline', async () => {
    const app = await openMemberProfile();

    await app.setOnline(false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Follower alerts' })).toBeDisabled();
  });

  test.each([
    { role: 'moderator', isAdminBuild: true, linkCount: 1 },
    { role: 'moderator', isAdminBuild: false, linkCount: 0 },
    { role: 'member', isAdminBuild: true, linkCount: 0 },
  ])('a $role sees $linkCount Moderation links when isAdminBuild is $isAdminBuild', async (testCase) => {
    await openMemberProfile({ userFields: { role: testCase.role }, isAdminBuild: testCase.isAdminBuild });

    expect(screen.queryAllByRole('button', { name: 'Moderation' })).toHaveLength(testCase.linkCount);
  });

  test('About shows a city’s data credits', async () => {
    const credit = `Listings from ${randomUUID()}`;
    await seed.addCity({ credits: [credit] });
    await openProfile();

    await press('About Flambeau');

    expect(await screen.findByText(credit)).toBeOnTheScreen();
  });

  test('a member adds a passkey and removes it', async () => {
    await openMemberProfile({ overrides: { passkeys: createFakePasskeys({ authenticator: createAuthenticator() }) } });
    await press('Passkeys');
    await screen.findByText('No passkeys yet');

    await press('Add a passkey');
    await press(/^Remove the iPhone passkey/);
    await press('Remove passkey');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('unregisters the push token', async () => {
    const { user, pushToken } = await openMemberProfile({ notifications: { permission: 'granted' } });
    await waitForProfile(user, { pushToken });

    await press('Sign out');

    await screen.findByText(GUEST_HEADING);
    expect(await readDocument(`users/${user.id}`)).toMatchObject({ pushToken: null });
  });

  test('works offline, after a warning about alerts', async () => {
    const app = await openMemberProfile();
    await app.setOnline(false);

    await press('Sign out');
    await press('Sign out anyway');

    expect(await screen.findByText(GUEST_HEADING)).toBeOnTheScreen();
  });

  test('one account’s cache never shows to another', async () => {
    const business = await seed.addBusiness(await seed.addCity());
    const firstUser = await seed.addUser(city);
    const secondUser = await seed.addUser(city, { displayName: 'Second member' });
    await seed.addSavedEvent(firstUser, await seed.addEvent(business, { title: 'Private plans' }), business);
    const app = await renderApp({ city, user: firstUser, route: ['Tabs', { screen: 'Schedule' }] });
    await waitForPersistedText('Private plans', firstUser);

    await press('Profile', 'tab');
    await press('Sign out');
    await press('Sign in or join');
    await signInByEmail(secondUser.email);
    await waitForPersistedText('Second member', secondUser);

    expect(screen.queryByText('Private plans', { includeHiddenElements: true })).not.toBeOnTheScreen();
    await app.restart({ isOnline: false });
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Private plans');
  });
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    await press('Delete my account');
    await press('Delete for good');
    await waitForRemoval('What goes');
  }

  test('says what happens to an owned business', async () => {
    const { user } = await openMemberProfile();
    await seed.addBusiness(city, { owner: user });

    await press('Delete account');

    expect(await screen.findByText(/^Becomes unclaimed/)).toBeOnTheScreen();
  });

  test('leaves a guest and no account', async () => {
    const { user } = await openMemberProfile();

    await press('Delete account');
    await confirmDeletion();

    expect(await screen.findByText(GUEST_HEADING)).toBeOnTheScreen();
    await expect(auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('can be finished after an interruption', async () => {
    const { user } = await openMemberProfile();
    await firestore.doc(`users/${user.id}`).delete();

    await press('Finish');
    await confirmDeletion();

    await expect(auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});
