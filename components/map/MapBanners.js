import { Linking } from 'react-native';
import { useLocationPermission } from '../../hooks/useLocation';
import Banner from '../ui/Banner';
import SavedDataBanner from '../ui/SavedDataBanner';

/** Shows at most two banners, since a third would cover the whole map of a small phone. */
export default function MapBanners({ query }) {
  const { permission, requestPermission } = useLocationPermission();
  const locationAction = {
    denied: { label: 'Settings', onPress: () => Linking.openSettings() },
    undetermined: { label: 'Turn on', onPress: requestPermission },
  }[permission];

  return (
    <>
      <SavedDataBanner query={query} />
      {query.isTruncated && <Banner icon="scan" color="link" title="Zoom in to see every place" />}
      {!query.isTruncated && locationAction && (
        <Banner icon="location" color="link" title="Location is off" action={locationAction} />
      )}
    </>
  );
}
