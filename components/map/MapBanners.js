import { Linking } from 'react-native';
import { useLocationPermission } from '../../hooks/useLocation';
import Banner from '../ui/Banner';
import SavedDataBanner from '../ui/SavedDataBanner';

/** Shows only the most important banner, since a second would cover the locate button of a small phone. */
export default function MapBanners({ query }) {
  const { permission, requestPermission } = useLocationPermission();
  const locationAction = {
    denied: { label: 'Settings', onPress: () => Linking.openSettings() },
    undetermined: { label: 'Turn on', onPress: requestPermission },
  }[permission];

  if (query.isShowingSavedData) {
    return <SavedDataBanner query={query} message={query.isTruncated && 'Some places weren’t saved'} />;
  }
  if (query.isTruncated) return <Banner icon="scan" color="link" title="Zoom in to see every place" />;
  return locationAction && <Banner icon="location" color="link" title="Location is off" action={locationAction} />;
}
