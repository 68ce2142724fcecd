import CoOwnersEditor from '../../components/owner/CoOwnersEditor';
import OwnedBusinessGate from '../../components/owner/OwnedBusinessGate';

export default function CoOwnersScreen({ route }) {
  return (
    <OwnedBusinessGate businessId={route.params.businessId} title="Co-owners">
      {(business) => <CoOwnersEditor business={business} />}
    </OwnedBusinessGate>
  );
}
