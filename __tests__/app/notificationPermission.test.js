import * as Notifications from 'expo-notifications';
import { notifications } from '../../api/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

beforeEach(() => jest.clearAllMocks());

test.each([
  ['a new install on Android 13', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['a grant', 'granted', GRANTED],
])('%s is %s', async (description, expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expected);
});

test('a permission that needed no request still gets its channel', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  await notifications.getPermission();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('default', expect.anything());
});
