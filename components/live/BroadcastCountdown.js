import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { MINUTE_MS } from '../../functions/shared/durations';
import { formatDuration, formatTime } from '../../functions/shared/formatting';
import AppText from '../ui/AppText';
import LiveBadge from '../ui/LiveBadge';

export default function BroadcastCountdown({ business }) {
  const remainingMinutes = Math.max(1, Math.round((business.liveUntilMs - useNowMs()) / MINUTE_MS));
  return (
    <View accessible style={styles.container}>
      <View style={styles.row}>
        <LiveBadge />
        <AppText variant="rowTitle" style={styles.remaining}>
          {formatDuration(remainingMinutes)} left
        </AppText>
        <AppText variant="detail" color="textMuted">
          until {formatTime(business.liveUntilMs, business.timezone)}
        </AppText>
      </View>
      {Boolean(business.liveMessage) && (
        <AppText color="textMuted" numberOfLines={2}>
          {business.liveMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  remaining: { flexGrow: 1 },
});
