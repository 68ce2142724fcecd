import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { useNowMs } from '../../contexts/ClockContext';
import { useTheme } from '../../contexts/ThemeContext';
import { describeBusiness } from '../../functions/shared/descriptions';
import { formatDistance, joinDetails } from '../../functions/shared/formatting';
import { getDistanceMeters } from '../../functions/shared/geo';
import useExternalActions from '../../hooks/useExternalActions';
import useIsNarrowScreen from '../../hooks/useIsNarrowScreen';
import { listMarkerLines } from '../../utils/map/markerText';
import { getBusinessStatus } from '../../utils/statusLabels';
import BusinessThumbnail from '../business/BusinessThumbnail';
import FollowButton from '../following/FollowButton';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import LiveBadge from '../ui/LiveBadge';
import { getRaisedStyle } from '../ui/raisedStyle';
import Touchable from '../ui/Touchable';
import MarkerLines from './MarkerLines';

/** The card of the selected marker. `pager` sits above it when several markers share the position. */
export default function PreviewCard({ marker, userPosition, layout, pager, onClose }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { openDirections } = useExternalActions();
  const isNarrow = useIsNarrowScreen();
  const { business } = marker;
  const isLive = marker.state === 'live';
  const status = getBusinessStatus(business, nowMs);
  const distance = userPosition && formatDistance(getDistanceMeters(userPosition, marker));
  // A stop or an off-site event can be outside the business's own neighborhood.
  const neighborhood = marker.id === business.id && !layout.isCompact ? business.neighborhood : null;

  return (
    <View style={[styles.frame, { bottom: layout.bottom }]}>
      <View style={styles.controls}>
        {pager}
        <IconButton variant="raised" icon="close" label="Close preview" onPress={onClose} style={styles.closeButton} />
      </View>
      <View
        aria-live="polite"
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) => layout.onHeightChange(Math.round(nativeEvent.layout.height))}
        style={[styles.card, getRaisedStyle(colors), { backgroundColor: colors.surface, maxHeight: layout.maxHeight }]}
      >
        <ScrollView alwaysBounceVertical={false}>
          <Touchable
            accessibilityHint="Opens this place’s page"
            onPress={() => navigation.navigate('Business', { businessId: business.id })}
          >
            <View style={styles.header}>
              <View>
                <BusinessThumbnail
                  category={business.category}
                  photoPath={business.photoUrls[0]}
                  size={layout.isCompact ? 52 : 68}
                />
                {isLive && isNarrow && <LiveBadge isOverImage />}
              </View>
              <View style={styles.titles}>
                <View style={styles.nameRow}>
                  <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
                    {business.name}
                  </AppText>
                  {isLive && !isNarrow && <LiveBadge />}
                </View>
                <AppText variant="detail" color="textMuted">
                  {joinDetails(describeBusiness({ category: business.category, neighborhood }), distance)}
                </AppText>
                <AppText variant="status" color={status.color}>
                  {status.label}
                </AppText>
              </View>
              <Icon name="chevron-forward" color="textMuted" />
            </View>
            <MarkerLines lines={listMarkerLines(marker, nowMs)} maxLineCount={layout.isCompact ? 2 : 3} />
          </Touchable>
        </ScrollView>
        <View style={styles.actions}>
          <View style={styles.action}>
            <Button label="Directions" icon="navigate" onPress={() => openDirections(marker, business.name)} />
          </View>
          <FollowButton key={business.id} business={business} variant="secondary" style={styles.action} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: SCREEN_PADDING, right: SCREEN_PADDING, gap: 8, pointerEvents: 'box-none' },
  controls: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  closeButton: { marginLeft: 'auto' },
  card: { padding: 14, borderRadius: RADIUS.large, gap: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
