import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { LIVE_ICON } from '../../constants/categories';
import { RADIUS } from '../../constants/layout';
import { formatCount } from '../../functions/shared/formatting';
import { useEndLive, useGoLiveStatus } from '../../hooks/useGoLive';
import useIsOnline from '../../hooks/useIsOnline';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ColumnRow from '../ui/ColumnRow';
import WriteStatus from '../ui/WriteStatus';
import BroadcastCountdown from './BroadcastCountdown';
import EndBroadcastButton from './EndBroadcastButton';

export default function GoLiveCard({ business }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isLive, followerCount, remainingUseCount, remainingUsesLabel } = useGoLiveStatus(business);
  const endLive = useEndLive(business);
  const sheetButtonProps = {
    variant: 'live',
    isDisabled: !isOnline || remainingUseCount === 0,
    onPress: () => navigation.navigate('GoLive', { businessId: business.id }),
  };

  return (
    <Card style={styles.card}>
      {isLive ? (
        <>
          <BroadcastCountdown business={business} />
          <ColumnRow>
            <Button label="Extend" icon="add" {...sheetButtonProps} />
            <EndBroadcastButton mutation={endLive} />
          </ColumnRow>
        </>
      ) : (
        <>
          <View>
            <AppText variant="rowTitle">Something on right now?</AppText>
            <AppText variant="detail" color="textMuted">
              Light up your pin and tell {followerCount > 0 ? formatCount(followerCount, 'follower') : 'people nearby'}.
            </AppText>
          </View>
          <Button label="Go Live" icon={LIVE_ICON} {...sheetButtonProps} />
        </>
      )}
      <WriteStatus error={endLive.error} style={styles.status} />
      {isOnline && (
        <AppText variant="detail" color="textMuted" isCentered style={styles.uses}>
          {remainingUsesLabel}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 12, borderRadius: RADIUS.large },
  status: { alignSelf: 'center' },
  uses: { minHeight: 18 },
});
