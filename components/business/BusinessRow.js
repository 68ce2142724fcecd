import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../functions/shared/formatting';
import useIsNarrowScreen from '../../hooks/useIsNarrowScreen';
import AppText from '../ui/AppText';
import LiveBadge from '../ui/LiveBadge';
import Touchable from '../ui/Touchable';
import BusinessThumbnail from './BusinessThumbnail';

/**
 * The row that answers what, how much, until when and how far. `status` is `{ label, color }`.
 * `accessory` is a sibling of the pressable area, so that a screen reader reaches it separately.
 */
export default function BusinessRow({
  category,
  photoPath,
  icon,
  title,
  subtitle,
  status,
  distanceMeters,
  isLive,
  accessory,
  onPress,
  ...touchableProps
}) {
  const isNarrow = useIsNarrowScreen();
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container onPress={onPress} style={[styles.row, styles.content]} {...touchableProps}>
        <View>
          <BusinessThumbnail category={category} photoPath={photoPath} icon={icon} />
          {isLive && isNarrow && <LiveBadge isOverImage />}
        </View>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {isLive && !isNarrow && <LiveBadge style={styles.badge} />}
            {Number.isFinite(distanceMeters) && (
              <AppText variant="detail" color="textMuted" style={styles.distance}>
                {formatDistance(distanceMeters)}
              </AppText>
            )}
          </View>
          {Boolean(subtitle) && <AppText numberOfLines={2}>{subtitle}</AppText>}
          {status && (
            <AppText variant="status" color={status.color}>
              {status.label}
            </AppText>
          )}
        </View>
      </Container>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, paddingVertical: 7, gap: 12 },
  text: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  title: { flexShrink: 1 },
  badge: { marginTop: 2 },
  distance: { marginTop: 2, marginLeft: 'auto', flexShrink: 0 },
});
