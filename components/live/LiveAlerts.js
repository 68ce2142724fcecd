import useInAppNotifications from '../../hooks/useInAppNotifications';
import { useNearbyLocationSync } from '../../hooks/useNearbyAlerts';
import { useNotificationTaps, useOpenNotification } from '../../hooks/useNotificationTaps';
import usePushRegistration from '../../hooks/usePushRegistration';
import WindowOverlay from '../ui/WindowOverlay';
import NotificationBanner from './NotificationBanner';

/** Keeps this device reachable for alerts, and shows those that arrive while the app is open. */
export default function LiveAlerts() {
  const { notification, dismissNotification } = useInAppNotifications();
  const openNotification = useOpenNotification();
  useNearbyLocationSync();
  useNotificationTaps();
  usePushRegistration();

  function handleOpen() {
    dismissNotification();
    openNotification(notification);
  }

  return (
    <WindowOverlay>
      {notification && (
        <NotificationBanner notification={notification} onOpen={handleOpen} onDismiss={dismissNotification} />
      )}
    </WindowOverlay>
  );
}
