import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getCacheKey } from '../../services/queryPersistence';

/** Waits for an enabled control named `name`, and presses the last one, which is on the topmost screen. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the DateTimeField named `label` and picks a 'YYYY-MM-DD' or 'HH:mm' `value`. */
export async function pickDateTime(label, value) {
  await press(label);
  await fillField('System picker', value);
  if (Platform.OS === 'ios') await press('Done');
}

export function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

/** Waits until the persisted cache of `user`, or of the guest, contains `text`. */
export function waitForPersistedText(text, user) {
  return waitFor(async () => expect(await AsyncStorage.getItem(getCacheKey(user?.id ?? null))).toContain(text));
}
