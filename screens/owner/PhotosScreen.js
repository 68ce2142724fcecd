import OwnedBusinessGate from '../../components/owner/OwnedBusinessGate';
import PhotoListEditor from '../../components/photos/PhotoListEditor';

export default function PhotosScreen({ route }) {
  return (
    <OwnedBusinessGate businessId={route.params.businessId} title="Photos">
      {(business) => <PhotoListEditor business={business} purpose="gallery" />}
    </OwnedBusinessGate>
  );
}
