import { useState } from 'react';
import ImHereForm from '../../components/items/ImHereForm';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import Sheet from '../../components/ui/Sheet';
import SkeletonRows from '../../components/ui/SkeletonRows';
import { useOwnedItems } from '../../hooks/useOwnedItems';
import { findPostingRestriction } from '../../utils/itemQuota';

/** `isMoving` is set when the business already has an active popup. */
export default function ImHereScreen({ route }) {
  const { businessId, isMoving } = route.params;
  const query = useOwnedItems('popups', businessId);
  const [isDirty, setIsDirty] = useState(false);

  function renderContent({ business, city, items }) {
    const restriction = findPostingRestriction(business, 'popups', items);
    if (restriction) return <EmptyState isCompact icon="lock-closed" {...restriction} />;
    return <ImHereForm business={business} city={city} popups={items} onDirtyChange={setIsDirty} />;
  }

  return (
    <Sheet title={isMoving ? 'I’ve moved' : 'I’m here'} subtitle={query.data?.business.name} isDirty={isDirty}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />} isCompact>
        {renderContent}
      </QueryView>
    </Sheet>
  );
}
