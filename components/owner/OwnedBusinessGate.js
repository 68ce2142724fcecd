import { useNavigation } from '@react-navigation/native';
import { useOwnedBusinesses } from '../../hooks/useBusinesses';
import { useUserId } from '../../hooks/useSession';
import EmptyState from '../ui/EmptyState';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';

/**
 * Renders `children(business)` for as long as the user owns `businessId`. Otherwise it renders a
 * `Frame` titled `title` with the loading, error or no-access state.
 */
export default function OwnedBusinessGate({ businessId, title, skeleton, Frame = Screen, children }) {
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const businessesQuery = useOwnedBusinesses();
  const business = businessesQuery.data?.find(({ id }) => id === businessId);
  if (business) return children(business);

  const noAccessState = (
    <EmptyState
      icon="lock-closed"
      hasMarkers={false}
      title={businessId ? 'You no longer manage this business' : 'You don’t manage a business yet'}
      message="To get access, claim a listing from your profile or ask one of its owners for an invitation."
      action={{ label: 'Go to Profile', onPress: () => navigation.popTo('Tabs', { screen: 'Profile' }) }}
    />
  );
  return (
    <Frame title={title}>
      {isGuest ? (
        noAccessState
      ) : (
        <QueryView query={businessesQuery} skeleton={skeleton}>
          {() => noAccessState}
        </QueryView>
      )}
    </Frame>
  );
}
