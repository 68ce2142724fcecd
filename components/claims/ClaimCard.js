import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useOpenClaims } from '../../hooks/useClaims';
import { useRequireSignIn, useUserId } from '../../hooks/useSession';
import { CLAIM_STATUSES } from '../../utils/claims';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

/** The business page's way to claim `business`, to follow one's claim, or to manage it as an owner. */
export default function ClaimCard({ business }) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const userId = useUserId();
  const claim = useOpenClaims().find(({ businessId }) => businessId === business.id);
  const params = { businessId: business.id };

  if (business.ownerIds?.includes(userId)) {
    return (
      <Card isList>
        <ListRow
          icon="storefront"
          title="Manage your business"
          subtitle="Edit this page, post and Go Live"
          onPress={() => navigation.navigate('Dashboard', params, { pop: true })}
        />
      </Card>
    );
  }
  if (business.claimed) return null;
  if (claim) {
    const { icon, color } = CLAIM_STATUSES[claim.status];
    const isPending = claim.status === 'pending';
    return (
      <Card isList>
        <ListRow
          icon={icon}
          iconColor={color}
          title={isPending ? 'Your claim is in review' : 'Your claim wasn’t approved'}
          subtitle={isPending ? 'See where it stands' : 'See why, and try again'}
          onPress={() => navigation.navigate('ClaimStatus', { claimId: claim.id })}
        />
      </Card>
    );
  }
  return (
    <Card isList>
      <ListRow
        icon="storefront"
        title="Is this your business?"
        subtitle="Post specials and events, and Go Live. It’s free."
      />
      <Button
        variant="secondary"
        label="Claim this business"
        onPress={() => requireSignIn('claim', () => navigation.navigate('Claim', params))}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 4, marginBottom: 8 },
});
