import ClosedDatesEditor from '../../components/owner/ClosedDatesEditor';
import OwnedBusinessGate from '../../components/owner/OwnedBusinessGate';

export default function ClosedDatesScreen({ route }) {
  return (
    <OwnedBusinessGate businessId={route.params.businessId} title="Closed dates">
      {(business) => <ClosedDatesEditor business={business} />}
    </OwnedBusinessGate>
  );
}
