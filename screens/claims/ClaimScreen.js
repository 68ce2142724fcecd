import ClaimForm from '../../components/claims/ClaimForm';
import ClaimStatusView from '../../components/claims/ClaimStatusView';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import { useBusiness } from '../../hooks/useBusinesses';
import { useOpenClaims } from '../../hooks/useClaims';
import { useReport } from '../../hooks/useReport';
import { useUserId } from '../../hooks/useSession';

/** `previousClaim` prefills the form after a rejection. */
export default function ClaimScreen({ navigation, route }) {
  const { businessId, previousClaim } = route.params;
  const userId = useUserId();
  const openReport = useReport();
  const businessQuery = useBusiness(businessId);
  const pendingClaim = useOpenClaims().find((claim) => claim.businessId === businessId && claim.status === 'pending');
  const business = businessQuery.data;

  function describeUnclaimable() {
    if (!business) {
      return {
        icon: 'eye-off',
        title: 'No longer available',
        message: 'This listing has been taken off Flambeau.',
        action: { label: 'Go back', onPress: navigation.goBack },
      };
    }
    if (business.ownerIds.includes(userId)) {
      return {
        icon: 'storefront',
        title: `You already manage ${business.name}`,
        action: { label: 'Open your dashboard', onPress: () => navigation.replace('Dashboard', { businessId }) },
      };
    }
    return {
      icon: 'shield-checkmark',
      title: `${business.name} is already claimed`,
      message: 'If you work there, ask the owner for an invitation. If the wrong person has it, tell our moderators.',
      action: { label: 'Join with an invitation', icon: 'people', onPress: () => navigation.replace('JoinBusiness') },
    };
  }

  if (pendingClaim) return <ClaimStatusView claim={pendingClaim} />;
  if (business && !business.claimed) return <ClaimForm business={business} previousClaim={previousClaim} />;

  const reportButton = business && !business.ownerIds.includes(userId) && (
    <Button
      variant="secondary"
      icon="flag"
      label="Report"
      onPress={() => openReport({ businessId, targetType: 'business', targetId: businessId, reason: 'wrong_owner' })}
    />
  );
  return (
    <Screen title="Claim your listing" footer={reportButton}>
      <QueryView query={businessQuery}>{() => <EmptyState hasMarkers={false} {...describeUnclaimable()} />}</QueryView>
    </Screen>
  );
}
