import * as Notifications from 'expo-notifications';

/** The system's notification permission, and local notifications as `{ id, title, body, data, atMs }`. */
export const notifications = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  schedule: ({ id, title, body, data, atMs }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atMs },
    }),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
