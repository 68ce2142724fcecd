import useIsOnline from '../../hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '../../utils/errors';
import EmptyState from './EmptyState';

/** For a screen or section that has nothing to show because loading failed or the device is offline. */
export default function ErrorState({ onRetry, isCompact }) {
  const isOnline = useIsOnline();
  const content = isOnline
    ? { icon: 'alert-circle', title: 'We couldn’t load this', message: 'Check your connection, then try again.' }
    : { icon: 'cloud-offline', title: OFFLINE_MESSAGE, message: 'This will load as soon as you’re back online.' };
  return (
    <EmptyState
      {...content}
      hasMarkers={false}
      isCompact={isCompact}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
