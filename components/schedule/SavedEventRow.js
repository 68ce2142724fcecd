import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { EVENT_TYPE_ICONS } from '../../constants/categories';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/layout';
import { useNowMs } from '../../contexts/ClockContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatCover, formatTime, joinDetails } from '../../functions/shared/formatting';
import useIsNarrowScreen from '../../hooks/useIsNarrowScreen';
import { getSavedEventStatus } from '../../utils/savedEventStatus';
import BusinessThumbnail from '../business/BusinessThumbnail';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import SwipeToRemove from './SwipeToRemove';

const REMOVE_ACTIONS = [{ name: 'remove', label: 'Remove from Schedule' }];
const TIME_COLUMN_WIDTH = 82;

function SavedEventRow({ savedEvent, leadMinutes, onRemove }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const navigation = useNavigation();
  const status = getSavedEventStatus(savedEvent, leadMinutes, useNowMs());
  const { id, eventId, title, businessName, category, type, photoUrl, timezone } = savedEvent;
  const startTime = formatTime(savedEvent.startMs, timezone);
  const endTime = `to ${formatTime(savedEvent.endMs, timezone)}`;
  const cover = status.isInactive ? null : formatCover(savedEvent.cover);
  const textColor = status.isInactive ? 'textMuted' : 'text';
  const removeEvent = useCallback(() => onRemove(savedEvent), [onRemove, savedEvent]);

  return (
    <View style={styles.row}>
      <View aria-hidden style={{ width: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_CONTROL_FONT_SCALE) }}>
        <AppText variant="label" color={textColor} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {startTime}
        </AppText>
        <AppText variant="detail" color="textMuted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {endTime}
        </AppText>
      </View>
      <View style={styles.fill}>
        <SwipeToRemove itemId={id} onRemove={removeEvent}>
          <Card
            aria-label={[title, businessName, `${startTime} ${endTime}`, cover, status.label]
              .filter(Boolean)
              .join(', ')}
            accessibilityActions={REMOVE_ACTIONS}
            onAccessibilityAction={removeEvent}
            onPress={() => navigation.navigate('Event', { eventId })}
            style={[
              styles.card,
              status.isInactive && {
                backgroundColor: colors.background,
                borderColor: colors.border,
                boxShadow: 'none',
              },
            ]}
          >
            {!isNarrow && (
              <View style={status.isInactive && styles.faded}>
                <BusinessThumbnail category={category} photoPath={photoUrl} icon={EVENT_TYPE_ICONS[type]} size={52} />
              </View>
            )}
            <View style={styles.fill}>
              <AppText variant="rowTitle" color={textColor} numberOfLines={2}>
                {title}
              </AppText>
              <AppText variant="detail" color="textMuted" numberOfLines={2}>
                {joinDetails(businessName, cover)}
              </AppText>
              {status.label && (
                <View style={styles.status}>
                  {status.icon && <Icon name={status.icon} size={13} color={status.color} />}
                  <AppText variant="status" color={status.color} style={styles.fill}>
                    {status.label}
                  </AppText>
                </View>
              )}
            </View>
          </Card>
        </SwipeToRemove>
      </View>
    </View>
  );
}

export default memo(SavedEventRow);

const styles = StyleSheet.create({
  row: { paddingLeft: 4, paddingBottom: 10, flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  card: {
    padding: 11,
    borderWidth: 1,
    borderColor: 'transparent',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  faded: { opacity: 0.4 },
  status: { marginTop: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
