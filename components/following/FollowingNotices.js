import { Linking, StyleSheet, View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import Banner from '../ui/Banner';
import SavedDataBanner from '../ui/SavedDataBanner';

/** The offline banner of `query`, and a notice when this device cannot show live alerts. */
export default function FollowingNotices({ query }) {
  const isOnline = useIsOnline();
  const { permission, requestPermission } = useNotificationPermission();
  const actionsByPermission = {
    denied: { label: 'Settings', onPress: () => Linking.openSettings() },
    undetermined: { label: 'Turn on', onPress: requestPermission },
  };
  const action = actionsByPermission[permission];

  return (
    <View>
      <SavedDataBanner
        query={query}
        message={isOnline ? undefined : 'You’re offline, so you can’t unfollow.'}
        style={styles.notice}
      />
      {action && (
        <Banner
          icon="notifications-off"
          title="Alerts are off"
          message="You won’t hear when they go live."
          action={action}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 10 },
});
