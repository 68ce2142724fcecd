import { useNavigation } from '@react-navigation/native';
import { useNowMs } from '../../contexts/ClockContext';
import { isBusinessLive } from '../../functions/shared/businesses';
import { describeBusiness } from '../../functions/shared/descriptions';
import { useOwnedBusinesses } from '../../hooks/useBusinesses';
import { useOpenClaims } from '../../hooks/useClaims';
import { useRequireSignIn } from '../../hooks/useSession';
import { CLAIM_STATUSES } from '../../utils/claims';
import BusinessThumbnail from '../business/BusinessThumbnail';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import LiveBadge from '../ui/LiveBadge';
import Section from '../ui/Section';

const THUMBNAIL_SIZE = 40;

export default function MyBusinessesSection() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const nowMs = useNowMs();
  const businesses = useOwnedBusinesses().data ?? [];
  const claims = useOpenClaims().filter(({ businessId }) => !businesses.some(({ id }) => id === businessId));

  function renderBusiness(business) {
    return (
      <ListRow
        key={business.id}
        leading={
          <BusinessThumbnail category={business.category} photoPath={business.photoUrls[0]} size={THUMBNAIL_SIZE} />
        }
        title={business.name}
        subtitle={business.hidden ? 'Hidden by a moderator' : describeBusiness(business)}
        accessory={isBusinessLive(business, nowMs) ? <LiveBadge /> : undefined}
        onPress={() => navigation.navigate('Dashboard', { businessId: business.id })}
      />
    );
  }

  function renderClaim(claim) {
    const { label, icon, color } = CLAIM_STATUSES[claim.status];
    return (
      <ListRow
        key={claim.id}
        icon={icon}
        iconColor={color}
        title={claim.businessName}
        subtitle={
          <AppText variant="status" color={color}>
            Claim {label.toLowerCase()}
          </AppText>
        }
        onPress={() => navigation.navigate('ClaimStatus', { claimId: claim.id })}
      />
    );
  }

  return (
    <Section title={businesses.length + claims.length > 0 ? 'Your businesses' : 'Run a business?'}>
      <Card isList>
        {businesses.map(renderBusiness)}
        {claims.map(renderClaim)}
        <ListRow
          icon="add"
          title="Add or claim a business"
          subtitle="Post specials and Go Live, for free"
          onPress={() => requireSignIn('claim', () => navigation.navigate('FindBusiness'))}
        />
        <ListRow
          icon="people"
          title="Join with an invitation"
          subtitle="Use a code from the owner"
          onPress={() => requireSignIn('join', () => navigation.navigate('JoinBusiness'))}
        />
      </Card>
    </Section>
  );
}
