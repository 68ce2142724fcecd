import { StyleSheet, View } from 'react-native';
import { LIVE_ICON } from '../../constants/categories';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatTime } from '../../functions/shared/formatting';
import { useReport } from '../../hooks/useReport';
import AppText from '../ui/AppText';
import Gradient from '../ui/Gradient';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';

export default function LiveBanner({ business }) {
  const { colors } = useTheme();
  const openReport = useReport();
  return (
    <Gradient colors={colors.liveGradient} style={styles.banner}>
      <View style={styles.header}>
        <Icon name={LIVE_ICON} size={16} color="onBrand" />
        <AppText variant="overline" color="onBrand" style={styles.title}>
          Live now
        </AppText>
        <AppText variant="status" color="onBrand">
          until {formatTime(business.liveUntilMs, business.timezone)}
        </AppText>
      </View>
      {Boolean(business.liveMessage) && (
        <View style={styles.body}>
          <AppText variant="rowTitle" color="onBrand" style={styles.title}>
            {business.liveMessage}
          </AppText>
          <IconButton
            icon="flag-outline"
            label="Report this live message"
            color="onBrand"
            onPress={() => openReport({ businessId: business.id, targetType: 'live_message', targetId: business.id })}
            style={styles.reportButton}
          />
        </View>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 16, borderRadius: RADIUS.medium, gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  body: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  reportButton: { margin: -11 },
});
