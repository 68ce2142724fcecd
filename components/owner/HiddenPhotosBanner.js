import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../functions/shared/formatting';
import { useHiddenPhotos } from '../../hooks/usePhotos';
import Banner from '../ui/Banner';

export default function HiddenPhotosBanner({ business }) {
  const navigation = useNavigation();
  const photos = useHiddenPhotos(business.id);
  if (photos.length === 0) return null;

  const route = photos[0].purpose === 'menu' ? 'MenuEditor' : 'PhotosEditor';
  return (
    <Banner
      icon="eye-off"
      color="error"
      title={`A moderator hid ${formatCount(photos.length, 'photo')}`}
      action={{ label: 'See why', onPress: () => navigation.navigate(route, { businessId: business.id }) }}
    />
  );
}
