import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { idSchema } from '../functions/shared/schemas/fields';

function isId(value) {
  return idSchema.safeParse(value).success;
}

/** Returns `openNotification({ data })`, which opens the event or the business that `data` names. */
export function useOpenNotification() {
  const navigation = useNavigation();
  return useCallback(
    ({ data }) => {
      if (isId(data?.eventId)) navigation.navigate('Event', { eventId: data.eventId });
      else if (isId(data?.businessId)) navigation.navigate('Business', { businessId: data.businessId });
    },
    [navigation],
  );
}

export function useNotificationTaps() {
  const { pushGateway } = useDependencies();
  const openNotification = useOpenNotification();

  useEffect(() => {
    // On a cold start, the system can report one tap both as the launch response and as an event.
    const openedIds = new Set();
    return pushGateway.onOpen((notification) => {
      if (openedIds.has(notification.id)) return;
      openedIds.add(notification.id);
      openNotification(notification);
    });
  }, [pushGateway, openNotification]);
}
