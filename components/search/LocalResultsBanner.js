import useIsOnline from '../../hooks/useIsOnline';
import Banner from '../ui/Banner';

export default function LocalResultsBanner({ onRetry }) {
  const isOnline = useIsOnline();
  return (
    <Banner
      icon="cloud-offline"
      title={isOnline ? 'We couldn’t search the whole city' : 'Showing saved data'}
      message="These results are from the area you last saw on the map."
      action={isOnline && { label: 'Try again', onPress: onRetry }}
    />
  );
}
