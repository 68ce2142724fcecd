import { View } from 'react-native';
import BusinessRow from '../../components/business/BusinessRow';
import Button from '../../components/ui/Button';
import Icon from '../../components/ui/Icon';
import Sheet from '../../components/ui/Sheet';
import { useNowMs } from '../../contexts/ClockContext';
import { isBusinessLive } from '../../functions/shared/businesses';
import { describeBusiness } from '../../functions/shared/descriptions';
import { useOwnedBusinesses } from '../../hooks/useBusinesses';
import { sortByName } from '../../utils/sorting';
import { getBusinessStatus } from '../../utils/statusLabels';

const HIDDEN_STATUS = { label: 'Hidden', color: 'error' };

export default function BusinessSwitcherSheet({ navigation, route }) {
  const nowMs = useNowMs();
  const businesses = sortByName(useOwnedBusinesses().data ?? []);

  function renderBusiness(business) {
    const isSelected = business.id === route.params.businessId;
    return (
      <BusinessRow
        key={business.id}
        category={business.category}
        photoPath={business.photoUrls[0]}
        title={business.name}
        subtitle={describeBusiness(business)}
        status={business.hidden ? HIDDEN_STATUS : getBusinessStatus(business, nowMs)}
        isLive={isBusinessLive(business, nowMs)}
        aria-selected={isSelected}
        accessory={isSelected && <Icon name="checkmark-circle" size={24} color="link" />}
        onPress={() => navigation.popTo('Dashboard', { businessId: business.id })}
      />
    );
  }

  return (
    <Sheet title="Your businesses">
      <View>{businesses.map(renderBusiness)}</View>
      <Button
        variant="secondary"
        icon="add"
        label="Add or claim a business"
        onPress={() => navigation.replace('FindBusiness')}
      />
    </Sheet>
  );
}
