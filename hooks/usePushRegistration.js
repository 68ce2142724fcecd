import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../contexts/DependenciesContext';
import { registerPushToken } from '../services/pushService';
import useNotificationPermission from './useNotificationPermission';
import { useUserId } from './useSession';

const RETRY_COUNT = 4;

/** Registers this device's token once per launch and account, as soon as notifications are permitted. */
export default function usePushRegistration() {
  const { firebase, pushGateway } = useDependencies();
  const { permission } = useNotificationPermission();
  const userId = useUserId();
  useQuery({
    queryKey: ['pushToken', userId],
    queryFn: () => registerPushToken(firebase, pushGateway),
    enabled: userId !== null && permission === 'granted',
    staleTime: Infinity,
    retry: RETRY_COUNT,
  });
}
