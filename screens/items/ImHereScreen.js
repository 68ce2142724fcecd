import { useState } from 'react';
import ImHereForm from '../../components/items/ImHereForm';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import Sheet from '../../components/ui/Sheet';
import SkeletonRows from '../../components/ui/SkeletonRows';
import { useOwnedItems } from '../../hooks/useOwnedItems';
import { findPostingRestriction } from '../../utils/itemQuota';

export default function ImHereScreen({ route }) {
  const query = useOwnedItems('popups', route.params.businessId);
  const [isDirty, setIsDirty] = useState(false);

  function renderContent({ business, city, items }) {
    const restriction = findPostingRestriction(business, 'popups', items);
    if (restriction) return <EmptyState isCompact icon="lock-closed" {...restriction} />;
    return <ImHereForm business={business} city={city} popups={items} onDirtyChange={setIsDirty} />;
  }

  return (
    <Sheet title="I’m here" subtitle={query.data?.business.name} isDirty={isDirty}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />} isCompact>
        {renderContent}
      </QueryView>
    </Sheet>
  );
}
