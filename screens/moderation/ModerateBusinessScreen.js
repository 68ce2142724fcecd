import BusinessStatusCard from '../../components/moderation/BusinessStatusCard';
import ItemTargetsSection from '../../components/moderation/ItemTargetsSection';
import OwnersAndPhotos from '../../components/moderation/OwnersAndPhotos';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import SavedDataBanner from '../../components/ui/SavedDataBanner';
import Screen from '../../components/ui/Screen';
import { useBusiness } from '../../hooks/useBusinesses';

export default function ModerateBusinessScreen({ route }) {
  const businessQuery = useBusiness(route.params.businessId);

  function renderBusiness(business) {
    if (!business) return <EmptyState icon="storefront" title="We can’t find this business" hasMarkers={false} />;
    return (
      <>
        <BusinessStatusCard business={business} />
        <ItemTargetsSection business={business} targetType="special" title="Specials" />
        <ItemTargetsSection business={business} targetType="event" title="Events" />
        <ItemTargetsSection business={business} targetType="popup" title="Pop-up locations" />
        <OwnersAndPhotos businessId={business.id} />
      </>
    );
  }

  return (
    <Screen overline="Moderation" title="Review business">
      <SavedDataBanner query={businessQuery} />
      <QueryView query={businessQuery}>{renderBusiness}</QueryView>
    </Screen>
  );
}
