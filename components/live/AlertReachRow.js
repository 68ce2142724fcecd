import { formatCount, formatTime } from '../../functions/shared/formatting';
import { GO_LIVE } from '../../functions/shared/limits';
import ListRow from '../ui/ListRow';

/** Says who the next `goLive` will alert. `status` comes from `useGoLiveStatus`. */
export default function AlertReachRow({ status: { isLive, nextAlertMs, followerCount }, timezone }) {
  const nextAlertText = nextAlertMs && `Alerts can go out again at ${formatTime(nextAlertMs, timezone)}`;
  if (isLive) {
    return <ListRow icon="notifications-off" title="Extending sends no new alert" subtitle={nextAlertText} />;
  }
  if (nextAlertMs) {
    return (
      <ListRow icon="notifications-off" title="Only people you haven’t alerted get one" subtitle={nextAlertText} />
    );
  }
  return (
    <ListRow
      icon="people"
      title={
        followerCount > 0
          ? `Alerts ${formatCount(followerCount, 'follower')} and people nearby`
          : 'Alerts people nearby'
      }
      subtitle={`At most one from you every ${GO_LIVE.alertIntervalHours} hours`}
    />
  );
}
