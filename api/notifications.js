import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'default';

// On iOS this does nothing.
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alerts and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The system's notification permission, and local notifications as `{ id, title, body, data, atMs }`. */
export const notifications = {
  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 12 and earlier grant it without a request, so the channel may not exist yet.
    if (granted) await createChannel();
    // Android 13 and later report 'denied' before the first prompt.
    return !granted && canAskAgain ? 'undetermined' : status;
  },
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },
  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  schedule: ({ id, title, body, data, atMs }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atMs, channelId: CHANNEL_ID },
    }),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
