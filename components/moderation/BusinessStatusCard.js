import { useNavigation } from '@react-navigation/native';
import { LIVE_ICON } from '../../constants/categories';
import { useNowMs } from '../../contexts/ClockContext';
import { isBusinessLive } from '../../functions/shared/businesses';
import { formatTime } from '../../functions/shared/formatting';
import { isAwaitingApproval } from '../../functions/shared/moderation';
import ListingRow from '../claims/ListingRow';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import ActionButton from './ActionButton';
import InstantActionButton from './InstantActionButton';

function describeVisibility(business) {
  const target = {
    businessId: business.id,
    targetType: 'business',
    targetId: business.id,
    targetSummary: business.name,
  };
  if (isAwaitingApproval(business)) {
    return {
      icon: 'hourglass',
      iconColor: 'warning',
      title: 'Not public yet',
      subtitle: 'Hidden until its claim is approved',
    };
  }
  if (business.hidden) {
    return {
      icon: 'eye-off',
      iconColor: 'warning',
      title: 'Hidden, with all its content',
      subtitle: business.hiddenReason,
      accessory: <InstantActionButton action="unhide" label="Unhide" target={target} />,
    };
  }
  return {
    icon: 'eye',
    iconColor: 'success',
    title: 'Visible to everyone',
    accessory: <ActionButton action="hide" label="Hide" variant="dangerText" target={target} />,
  };
}

export default function BusinessStatusCard({ business }) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { id: businessId, liveMessage } = business;
  const broadcast = { businessId, targetType: 'live_message', targetId: businessId, targetSummary: liveMessage };
  return (
    <Card isList>
      <ListingRow business={business} onPress={() => navigation.navigate('Business', { businessId })} />
      <ListRow {...describeVisibility(business)} />
      {isBusinessLive(business, nowMs) && (
        <ListRow
          icon={LIVE_ICON}
          iconColor="error"
          title={`Live until ${formatTime(business.liveUntilMs, business.timezone)}`}
          subtitle={liveMessage}
          accessory={<ActionButton action="end_broadcast" label="End" variant="dangerText" target={broadcast} />}
        />
      )}
    </Card>
  );
}
