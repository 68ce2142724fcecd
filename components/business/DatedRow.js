import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { countDaysBetween, formatDate, getCalendarDate } from '../../functions/shared/cityTime';
import { formatTimeRange, joinDetails } from '../../functions/shared/formatting';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import DateTile from '../ui/DateTile';
import Touchable from '../ui/Touchable';

// Beyond this, a weekday and a day number no longer imply the month.
const MAX_DAYS_WITHOUT_MONTH = 13;

/**
 * The card of an event or a popup. `details` follow its times, and `notice` is a warning under them.
 * `accessory` is a sibling of the pressable area, so that a screen reader reaches it separately.
 */
export default function DatedRow({ occurrence, timezone, title, details, status, notice, accessory, onPress }) {
  const nowMs = useNowMs();
  const date = getCalendarDate(occurrence.startMs, timezone);
  const isDistant = countDaysBetween(getCalendarDate(nowMs, timezone), date) > MAX_DAYS_WITHOUT_MONTH;
  const Container = onPress ? Touchable : View;

  return (
    <Card isList style={styles.row}>
      <Container onPress={onPress} style={[styles.row, styles.content]}>
        <DateTile date={date} />
        <View style={styles.text}>
          <AppText
            variant="rowTitle"
            color={status?.isException ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={status?.isException && styles.struck}
          >
            {title}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails(isDistant && formatDate(date, 'MMM D'), formatTimeRange(occurrence, timezone), ...details)}
          </AppText>
          {status && (
            <AppText variant="status" color={status.color}>
              {status.label}
            </AppText>
          )}
          {Boolean(notice) && (
            <AppText variant="status" color="warning">
              {notice}
            </AppText>
          )}
        </View>
      </Container>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, paddingVertical: 6, gap: 12 },
  text: { flex: 1, gap: 1 },
  struck: { textDecorationLine: 'line-through' },
  accessory: { marginLeft: 4, marginRight: -4 },
});
