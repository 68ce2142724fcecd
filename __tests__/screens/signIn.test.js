import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import DevLogins from '../../dev/DevLogins';
import { createFakePasskeys } from '../../dev/fakes/fakePasskeys';
import { getWebBaseUrl } from '../../dev/settings';
import { MINUTE_MS } from '../../functions/shared/durations';
import { setPendingAction } from '../../stores/sessionStore';
import { createAuthenticator } from '../support/authenticator';
import { fillField, press, waitForRemoval } from '../support/interactions';
import { readDocument, renderApp, seed } from '../support/renderApp';
import { listMailedCodes, requestCode, signInByEmail } from '../support/signIn';

const SHEET_TITLE = 'Sign in to Flambeau';

let city;
let email;

beforeEach(async () => {
  city = await seed.addCity();
  email = `${randomUUID()}@example.com`;
});

async function openSheet(options) {
  const app = await renderApp({ city, route: ['Tabs', { screen: 'Profile' }], ...options });
  await press('Sign in or join');
  return app;
}

function openSheetWithPasskeys(passkeyOverrides) {
  const passkeys = { ...createFakePasskeys({ authenticator: createAuthenticator() }), ...passkeyOverrides };
  return openSheet({ overrides: { passkeys } });
}

test('a first sign-in keeps the home city that the guest chose', async () => {
  const chosenCity = await seed.addCity({ name: 'Mobile' });
  await openSheet({ preferences: { homeCityId: chosenCity.id } });

  const userId = await signInByEmail(email);

  expect(await screen.findByText(email)).toBeOnTheScreen();
  expect(await readDocument(`users/${userId}`)).toMatchObject({ homeCity: chosenCity.id });
});

test('the pending action runs once, after the passkey offer', async () => {
  await openSheetWithPasskeys();
  const pendingAction = jest.fn();
  setPendingAction(pendingAction);

  const userId = await signInByEmail(email);
  expect(pendingAction).not.toHaveBeenCalled();
  await press('Not now');

  await waitFor(() => expect(pendingAction.mock.calls).toEqual([[userId]]));
});

test('closing the sheet discards the pending action', async () => {
  await openSheet();
  const pendingAction = jest.fn();
  setPendingAction(pendingAction);

  await press('Close');
  await waitForRemoval(SHEET_TITLE);
  await press('Sign in or join');
  await signInByEmail(email);

  expect(await screen.findByText(email)).toBeOnTheScreen();
  expect(pendingAction).not.toHaveBeenCalled();
});

test('a malformed address gets an inline error', async () => {
  await openSheet();

  await fillField('E-mail address', 'ana@example');
  await press('E-mail me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an address like you@example.com', { exact: false });
});

test('a wrong code is cleared, and a pasted one then signs in', async () => {
  await openSheet();
  const code = await requestCode(email);

  await fillField('Sign-in code', code === '000000' ? '111111' : '000000');
  await screen.findByText('That code is wrong or has expired. 4 tries left.');
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  await fillField('Sign-in code', `Code: ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test('a code can be resent only after the countdown', async () => {
  const { dependencies } = await openSheet();
  await requestCode(email);
  expect(screen.getByText(/^Resend in \d+ s$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Resend/ })).not.toBeOnTheScreen();

  dependencies.clock.setNowMs(Date.now() + MINUTE_MS);
  await press('Resend code');

  await screen.findByText(/We sent a new code/);
  expect(await listMailedCodes(email)).toHaveLength(2);
});

test('a lost connection keeps the code for a retry', async () => {
  const app = await openSheet();
  const code = await requestCode(email);
  await app.setConnected(false);
  await fillField('Sign-in code', code);
  await screen.findByText(/Check your connection/);

  await app.setConnected(true);
  await press('Try again');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test('a passkey from the offer signs in without an address, and comes first', async () => {
  await openSheetWithPasskeys();
  await signInByEmail(email);
  await press('Add a passkey');
  await waitForRemoval('You’re in');
  await press('Sign out');
  await press('Sign in or join');

  const methods = await screen.findAllByText(/Sign in with a passkey|E-mail me a code/);
  expect(methods[0]).toHaveTextContent('Sign in with a passkey');
  await press('Sign in with a passkey');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test('cancelling the system’s passkey prompt falls back to e-mail', async () => {
  await openSheetWithPasskeys({ get: async () => null });

  await press('Sign in with a passkey');

  expect(await screen.findByText('No passkey? An e-mail code works too.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'E-mail me a code' })).toBeEnabled();
});

test('a production sheet on a phone without passkeys offers e-mail only', async () => {
  await openSheet();

  await screen.findByLabelText('E-mail address');

  expect(screen.queryByRole('button', { name: /passkey|Demo/ })).not.toBeOnTheScreen();
});

test('the sheet links to the terms', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSheet();

  await press('Terms', 'link');

  expect(openUrl).toHaveBeenCalledWith(`${getWebBaseUrl()}/terms`);
});

test('a development login signs in with one press', async () => {
  const { dependencies } = await openSheet({ overrides: { ExtraSignInOptions: DevLogins } });

  await press('Demo member');
  await waitForRemoval(SHEET_TITLE);

  expect(dependencies.firebase.auth.currentUser.uid).toBe('demo-member');
});
