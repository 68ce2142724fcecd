import HoursForm from '../../components/owner/HoursForm';
import OwnedBusinessGate from '../../components/owner/OwnedBusinessGate';

export default function HoursScreen({ route }) {
  return (
    <OwnedBusinessGate businessId={route.params.businessId} title="Hours">
      {(business) => <HoursForm business={business} />}
    </OwnedBusinessGate>
  );
}
