import { screen, waitFor } from '@testing-library/react-native';
import { fillField, press } from './interactions';
import { auth, findDocuments } from './renderApp';

/** Resolves to the codes that the local SMTP server has received for `email`, oldest first. */
export async function listMailedCodes(email) {
  const messages = await findDocuments('devMail', { to: email.trim().toLowerCase() });
  return messages
    .sort((first, second) => first.receivedAtMs - second.receivedAtMs)
    .map(({ subject }) => subject.match(/\d{6}/)[0]);
}

/** Asks for a code in the open sign-in sheet, and resolves to it once the sheet shows the code field. */
export async function requestCode(email) {
  await fillField('E-mail address', email);
  await press('E-mail me a code');
  await screen.findByLabelText('Sign-in code');
  return (await listMailedCodes(email)).at(-1);
}

/** Signs in through the open sign-in sheet, and resolves to the user's ID once it has left the code step. */
export async function signInByEmail(email) {
  await fillField('Sign-in code', await requestCode(email));
  await waitFor(() => expect(screen.queryByLabelText('Sign-in code')).not.toBeOnTheScreen());
  return (await auth.getUserByEmail(email.trim().toLowerCase())).uid;
}
