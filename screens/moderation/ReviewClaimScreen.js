import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import ClaimDecisionButtons from '../../components/moderation/ClaimDecisionButtons';
import ClaimDetails from '../../components/moderation/ClaimDetails';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import { useClaim } from '../../hooks/useClaims';

export default function ReviewClaimScreen({ navigation, route }) {
  const claimQuery = useClaim(route.params.claimId);
  const claim = claimQuery.data;
  const isFocused = useIsFocused();
  const isDecided = Boolean(claim) && claim.status !== 'pending';

  // A rejection is made in a sheet above this screen, which closes first.
  useEffect(() => {
    if (isDecided && isFocused) navigation.goBack();
  }, [isDecided, isFocused, navigation]);

  return (
    <Screen overline="Moderation" title="Review claim" footer={claim && <ClaimDecisionButtons claim={claim} />}>
      <QueryView query={claimQuery}>
        {() =>
          claim ? (
            <ClaimDetails claim={claim} />
          ) : (
            <EmptyState
              icon="document-text"
              title="This claim was withdrawn"
              hasMarkers={false}
              action={{ label: 'Back to the queue', onPress: navigation.goBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
