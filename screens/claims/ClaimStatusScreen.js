import ClaimStatusView from '../../components/claims/ClaimStatusView';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import SavedDataBanner from '../../components/ui/SavedDataBanner';
import Screen from '../../components/ui/Screen';
import { useClaim } from '../../hooks/useClaims';

export default function ClaimStatusScreen({ navigation, route }) {
  const claimQuery = useClaim(route.params.claimId);
  if (claimQuery.data)
    return <ClaimStatusView claim={claimQuery.data} banner={<SavedDataBanner query={claimQuery} />} />;
  return (
    <Screen title="Your claim">
      <QueryView query={claimQuery}>
        {() => (
          <EmptyState
            icon="document-text"
            title="We can’t find this claim"
            hasMarkers={false}
            action={{ label: 'Find your business', onPress: () => navigation.replace('FindBusiness') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
