import { StyleSheet } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { formatTimeRange } from '../../functions/shared/formatting';
import { isActive } from '../../functions/shared/timeWindows';
import { getClosureException, getEventStatus, getSpecialStatus } from '../../utils/itemStatus';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Touchable from '../ui/Touchable';
import ItemActionButton from './ItemActionButton';

const STATUS_GETTERS = { specials: getSpecialStatus, events: getEventStatus, popups: getClosureException };

function findStatus({ collectionName, item, occurrence }, business, nowMs) {
  const status = STATUS_GETTERS[collectionName](item, business, nowMs);
  if (status?.isException) return status;
  if (!isActive(occurrence, nowMs)) return null;
  return { label: collectionName === 'popups' ? 'Here now' : 'On now', color: 'success' };
}

/** `entry` comes from `listTodayEntries`. */
export default function TodayRow({ entry, business, actions, onPress }) {
  const { collectionName, item, occurrence } = entry;
  const status = findStatus(entry, business, useNowMs());
  const isAllDay = collectionName === 'specials' && item.start === item.end;

  return (
    <Card isList style={styles.row}>
      <Touchable accessibilityHint="Opens the editor" onPress={onPress} style={styles.text}>
        <AppText variant="rowTitle" color={status?.isException ? 'textMuted' : 'text'} numberOfLines={2}>
          {item.title ?? item.label}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {isAllDay ? 'All day' : formatTimeRange(occurrence, business.timezone)}
          {status && ' · '}
          {status && (
            <AppText variant="status" color={status.color}>
              {status.label}
            </AppText>
          )}
        </AppText>
      </Touchable>
      <ItemActionButton collectionName={collectionName} item={item} business={business} actions={actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 16, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, paddingVertical: 8 },
});
