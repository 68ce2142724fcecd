import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../contexts/DependenciesContext';
import useIsForeground from './useIsForeground';

const PERMISSION_KEY = ['notificationPermission'];

/** `permission` is 'undetermined', 'granted' or 'denied', and is read again on return from Settings. */
export default function useNotificationPermission() {
  const { notifications } = useDependencies();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notifications.getPermission,
    enabled: useIsForeground(),
    networkMode: 'always',
  });

  /** Shows the system's prompt unless it has been answered. Resolves to the permission. */
  async function requestPermission() {
    const currentPermission = await notifications.getPermission();
    const newPermission =
      currentPermission === 'undetermined' ? await notifications.requestPermission() : currentPermission;
    queryClient.setQueryData(PERMISSION_KEY, newPermission);
    return newPermission;
  }

  return { permission, requestPermission };
}
