import useIsOnline from '../../hooks/useIsOnline';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import { useUpdateProfile } from '../../hooks/useProfile';
import { OFFLINE_MESSAGE, getErrorMessage } from '../../utils/errors';
import NearbyAlertsRow from '../live/NearbyAlertsRow';
import Card from '../ui/Card';
import InlineError from '../ui/InlineError';
import Section from '../ui/Section';
import SwitchRow from '../ui/SwitchRow';
import PermissionRow from './PermissionRow';

const PERMISSION_SUBTITLES = {
  granted: 'Allowed on this phone',
  denied: 'Alerts are off on this phone',
  undetermined: 'Alerts are off until you allow them',
};

export default function AlertsSection({ profile }) {
  const isOnline = useIsOnline();
  const { permission, requestPermission } = useNotificationPermission();
  const updateProfile = useUpdateProfile();

  function setFollowerAlerts(notifyLive) {
    updateProfile.mutate({ notifyLive });
    if (notifyLive) requestPermission();
  }

  return (
    <Section title="Alerts">
      <Card isList>
        <PermissionRow
          icon={permission === 'granted' ? 'notifications' : 'notifications-off'}
          title="Notifications"
          subtitles={PERMISSION_SUBTITLES}
          permission={permission}
          requestPermission={requestPermission}
        />
        <SwitchRow
          icon="heart"
          title="Follower alerts"
          subtitle={isOnline ? 'When a place you follow goes live' : OFFLINE_MESSAGE}
          value={profile.notifyLive}
          isDisabled={!isOnline}
          onChange={setFollowerAlerts}
        />
        <NearbyAlertsRow />
      </Card>
      <InlineError message={getErrorMessage(updateProfile.error)} />
    </Section>
  );
}
