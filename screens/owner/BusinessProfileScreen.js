import BusinessProfileForm from '../../components/owner/BusinessProfileForm';
import OwnedBusinessGate from '../../components/owner/OwnedBusinessGate';

export default function BusinessProfileScreen({ route }) {
  return (
    <OwnedBusinessGate businessId={route.params.businessId} title="Edit profile">
      {(business) => <BusinessProfileForm business={business} />}
    </OwnedBusinessGate>
  );
}
