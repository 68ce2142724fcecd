import ImHereForm from '../../components/items/ImHereForm';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import Sheet from '../../components/ui/Sheet';
import SkeletonRows from '../../components/ui/SkeletonRows';
import { useOwnedItems } from '../../hooks/useOwnedItems';
import { findPostingRestriction } from '../../utils/itemQuota';

export default function ImHereScreen({ route }) {
  const query = useOwnedItems('popups', route.params.businessId);
  const { business, city, items } = query.data ?? {};
  const restriction = business && findPostingRestriction(business, 'popups', items);
  if (business && !restriction) return <ImHereForm business={business} city={city} popups={items} />;

  return (
    <Sheet title="I’m here">
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />} isCompact>
        {() => <EmptyState isCompact icon="lock-closed" {...restriction} />}
      </QueryView>
    </Sheet>
  );
}
