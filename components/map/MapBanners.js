import { Linking } from 'react-native';
import { useLocationPermission } from '../../hooks/useLocation';
import Banner from '../ui/Banner';
import SavedDataBanner from '../ui/SavedDataBanner';

export default function MapBanners({ query }) {
  const { permission, requestPermission } = useLocationPermission();
  const locationAction = {
    denied: { label: 'Settings', onPress: () => Linking.openSettings() },
    undetermined: { label: 'Turn on', onPress: requestPermission },
  }[permission];

  return (
    <>
      <SavedDataBanner query={query} />
      {query.isTruncated && <Banner icon="scan" color="link" title="Some places aren’t shown here" detail="Zoom in" />}
      {locationAction && <Banner icon="location" color="link" title="Location is off" action={locationAction} />}
    </>
  );
}
