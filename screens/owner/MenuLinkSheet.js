import MenuLinkForm from '../../components/owner/MenuLinkForm';
import OwnedBusinessGate from '../../components/owner/OwnedBusinessGate';
import Sheet from '../../components/ui/Sheet';

export default function MenuLinkSheet({ route }) {
  return (
    <OwnedBusinessGate businessId={route.params.businessId} title="Menu PDF" Frame={Sheet}>
      {(business) => <MenuLinkForm business={business} />}
    </OwnedBusinessGate>
  );
}
