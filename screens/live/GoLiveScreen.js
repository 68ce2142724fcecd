import { useState } from 'react';
import GoLiveSheet from '../../components/live/GoLiveSheet';
import ChipGroup from '../../components/ui/ChipGroup';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import Sheet from '../../components/ui/Sheet';
import { useNowMs } from '../../contexts/ClockContext';
import { isBusinessLive } from '../../functions/shared/businesses';
import { useOwnedBusinesses } from '../../hooks/useBusinesses';
import { sortByName } from '../../utils/sorting';

export default function GoLiveScreen({ route }) {
  const nowMs = useNowMs();
  const businessesQuery = useOwnedBusinesses();
  const businesses = businessesQuery.data ?? [];
  const [selectedId, setSelectedId] = useState(
    () => route.params?.businessId ?? businesses.find((owned) => isBusinessLive(owned, nowMs))?.id,
  );
  const business = selectedId ? businesses.find(({ id }) => id === selectedId) : businesses[0];

  if (!business) {
    return (
      <Sheet title="Go Live">
        <QueryView isCompact query={businessesQuery}>
          {() => (
            <EmptyState
              isCompact
              icon="storefront"
              title="Only owners can go live"
              message="Claim your business from Profile."
            />
          )}
        </QueryView>
      </Sheet>
    );
  }

  return (
    <GoLiveSheet business={business}>
      {businesses.length > 1 && (
        <ChipGroup
          options={sortByName(businesses).map(({ id, name }) => ({ value: id, label: name }))}
          selectedValues={[business.id]}
          onToggle={setSelectedId}
        />
      )}
    </GoLiveSheet>
  );
}
