import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { joinDetails } from '../../functions/shared/formatting';
import useIsOnline from '../../hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '../../utils/errors';
import BusinessRow from '../business/BusinessRow';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';

/** `row` is a 'follow' row of `buildFollowingRows`. `onUnfollow` receives the follow and the name to show for it. */
export default function FollowRow({ row: { follow, state, text, status }, onUnfollow }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { business, businessId, isMuted } = follow;
  const name = state === 'unavailable' ? 'unavailable place' : business.name;

  const unfollowButton = (
    <IconButton
      icon="heart"
      color="link"
      label={`Unfollow ${name}`}
      accessibilityHint={isOnline ? undefined : OFFLINE_MESSAGE}
      isDisabled={!isOnline}
      onPress={() => onUnfollow(follow, name)}
    />
  );

  return (
    <Card style={[styles.card, state === 'live' && { borderColor: colors.glow }]}>
      {state === 'unavailable' ? (
        <ListRow
          icon="eye-off"
          iconColor="textMuted"
          title="No longer available"
          titleColor="textMuted"
          subtitle="This place isn’t listed right now"
          accessory={unfollowButton}
        />
      ) : (
        <BusinessRow
          category={business.category}
          photoPath={business.photoUrls[0]}
          title={name}
          subtitle={text}
          status={{ ...status, label: joinDetails(status.label, isMuted && 'Muted') }}
          isLive={state === 'live'}
          accessory={unfollowButton}
          onPress={() => navigation.navigate('Business', { businessId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: 10,
    paddingVertical: 4,
    paddingLeft: 11,
    paddingRight: 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
