import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import TodaySection from '../../components/items/TodaySection';
import GoLiveCard from '../../components/live/GoLiveCard';
import ClosedTodayCard from '../../components/owner/ClosedTodayCard';
import DashboardFrame from '../../components/owner/DashboardFrame';
import DashboardSkeleton from '../../components/owner/DashboardSkeleton';
import HiddenBusinessBanner from '../../components/owner/HiddenBusinessBanner';
import HiddenPhotosBanner from '../../components/owner/HiddenPhotosBanner';
import ManageSection from '../../components/owner/ManageSection';
import OwnedBusinessGate from '../../components/owner/OwnedBusinessGate';
import IconButton from '../../components/ui/IconButton';
import SavedDataBanner from '../../components/ui/SavedDataBanner';
import { useOwnedBusinesses } from '../../hooks/useBusinesses';

export default function DashboardScreen({ navigation, route }) {
  const businessesQuery = useOwnedBusinesses();
  const businesses = businessesQuery.data ?? [];
  const businessId = route.params?.businessId ?? businesses[0]?.id;
  const hasSeveralBusinesses = businesses.length > 1;

  // Records the default, so that losing that business cannot silently show another in its place.
  useEffect(() => {
    if (businessId) navigation.setParams({ businessId });
  }, [businessId, navigation]);

  const switchAction = {
    label: 'Switch business',
    onPress: () => navigation.navigate('BusinessSwitcher', { businessId }),
  };
  const publicPageButton = (
    <IconButton
      variant="translucent"
      icon="eye-outline"
      label="View public page"
      onPress={() => navigation.push('Business', { businessId })}
    />
  );

  return (
    <OwnedBusinessGate
      businessId={businessId}
      title="Your business"
      skeleton={<DashboardSkeleton />}
      Frame={DashboardFrame}
    >
      {(business) => (
        <DashboardFrame
          key={business.id}
          businessId={business.id}
          title={business.name}
          overline={hasSeveralBusinesses ? `1 of your ${businesses.length} businesses` : 'Your business'}
          titleAction={hasSeveralBusinesses ? switchAction : undefined}
          actions={publicPageButton}
          card={business.hidden ? <HiddenBusinessBanner business={business} /> : <GoLiveCard business={business} />}
        >
          <SavedDataBanner query={businessesQuery} />
          <HiddenPhotosBanner business={business} />
          <View style={styles.today}>
            <TodaySection business={business} />
            <ClosedTodayCard business={business} />
          </View>
          <ManageSection business={business} />
        </DashboardFrame>
      )}
    </OwnedBusinessGate>
  );
}

const styles = StyleSheet.create({
  today: { gap: 10 },
});
