import { useNavigation } from '@react-navigation/native';
import { MAX_QUEUE_LENGTH } from '../../constants/moderation';
import { useNowMs } from '../../contexts/ClockContext';
import { describeBusiness } from '../../functions/shared/descriptions';
import { formatAge, joinDetails } from '../../functions/shared/formatting';
import ListingRow from '../claims/ListingRow';
import Card from '../ui/Card';
import ModerationList from './ModerationList';

const EMPTY_STATE = {
  icon: 'checkmark-done',
  title: 'No claims waiting',
  message: 'New claims appear here as owners send them.',
};

export default function ClaimQueue({ query }) {
  const navigation = useNavigation();
  const nowMs = useNowMs();

  function renderClaim({ id, businessName, listing, role, createdAtMs }) {
    const claimDetails = joinDetails(listing.isNew && 'New listing', role, formatAge(createdAtMs, nowMs));
    return (
      <ListingRow
        key={id}
        business={{ ...listing, name: businessName }}
        subtitle={`${describeBusiness(listing)}\n${claimDetails}`}
        onPress={() => navigation.navigate('ReviewClaim', { claimId: id })}
      />
    );
  }

  return (
    <ModerationList
      query={query}
      emptyState={EMPTY_STATE}
      limitNotice={query.data?.length === MAX_QUEUE_LENGTH && 'Newer claims appear as you decide these.'}
    >
      {(claims) => <Card isList>{claims.map(renderClaim)}</Card>}
    </ModerationList>
  );
}
