import { useNavigation } from '@react-navigation/native';
import { useNowMs } from '../../contexts/ClockContext';
import { formatAge, formatCount } from '../../functions/shared/formatting';
import { useSimilarListings } from '../../hooks/useClaims';
import useExternalActions from '../../hooks/useExternalActions';
import { usePendingClaims } from '../../hooks/useModeration';
import ListingRow from '../claims/ListingRow';
import SimilarListings from '../claims/SimilarListings';
import Badge from '../ui/Badge';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import ProofPhoto from './ProofPhoto';

/** What a moderator needs in order to decide `claim`. */
export default function ClaimDetails({ claim }) {
  const navigation = useNavigation();
  const { callPhone } = useExternalActions();
  const nowMs = useNowMs();
  const { businessId, businessName, listing, phone } = claim;
  const similar = useSimilarListings({
    cityId: listing.cityId,
    name: businessName,
    position: listing.isNew ? listing : null,
  });
  const competingClaims = (usePendingClaims().data ?? []).filter(
    (other) => other.businessId === businessId && other.id !== claim.id,
  );
  const openBusiness = (id) => navigation.navigate('ModerateBusiness', { businessId: id });

  return (
    <>
      <Card isList>
        <ListingRow
          business={{ ...listing, name: businessName }}
          accessory={listing.isNew ? <Badge label="New" /> : undefined}
          onPress={() => openBusiness(businessId)}
        />
      </Card>
      <Card isList>
        <ListRow icon="person" title={claim.role} subtitle={`Sent ${formatAge(claim.createdAtMs, nowMs)}`} />
        {Boolean(phone) && (
          <ListRow icon="call" title={phone} subtitle="Call to confirm" onPress={() => callPhone(phone)} />
        )}
      </Card>
      {competingClaims.length > 0 && (
        <Banner
          icon="people"
          title={`${formatCount(competingClaims.length, 'other claim')} for this business`}
          message="Approving one rejects the rest."
        />
      )}
      <SimilarListings
        query={similar}
        message="Check that the new listing isn’t a duplicate."
        onSelect={({ id }) => openBusiness(id)}
      />
      <Section title="Proof">
        <ProofPhoto proofUrl={claim.proofUrl} />
      </Section>
    </>
  );
}
