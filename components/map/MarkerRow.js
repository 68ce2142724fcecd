import { useNavigation } from '@react-navigation/native';
import { useNowMs } from '../../contexts/ClockContext';
import { summarizeMarker } from '../../utils/map/markerText';
import BusinessRow from '../business/BusinessRow';

export default function MarkerRow({ marker, distanceMeters }) {
  const navigation = useNavigation();
  const { business, state } = marker;
  const { text, status } = summarizeMarker(marker, useNowMs());
  return (
    <BusinessRow
      category={business.category}
      photoPath={business.photoUrls[0]}
      title={business.name}
      subtitle={text}
      status={status}
      distanceMeters={distanceMeters}
      isLive={state === 'live'}
      onPress={() => navigation.navigate('Business', { businessId: business.id })}
    />
  );
}
