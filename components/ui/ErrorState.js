import useIsOnline from '../../hooks/useIsOnline';
import { describeLoadFailure } from '../../utils/loadFailure';
import EmptyState from './EmptyState';

/** For a screen or section that has nothing to show because loading failed or the device is offline. */
export default function ErrorState({ onRetry, isCompact }) {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      {...describeLoadFailure(isOnline)}
      hasMarkers={false}
      isCompact={isCompact}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
