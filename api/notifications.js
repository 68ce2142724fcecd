import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'default';

/** The system's notification permission, and local notifications as `{ id, title, body, data, atMs }`. */
export const notifications = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists. On iOS this call does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Alerts and reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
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
