import * as Notifications from 'expo-notifications';

function toNotification({ request }) {
  const { title, body, data } = request.content;
  return { id: request.identifier, title, body, data };
}

/** Handlers receive `{ id, title, body, data }`. `onReceive` and `onOpen` return an unsubscribe function. */
export const pushGateway = {
  async register() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((received) => handler(toNotification(received)));
    return () => subscription.remove();
  },

  onOpen(handler) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      handler(toNotification(response.notification));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
