import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { formatSpecialSchedule } from '../../functions/shared/formatting';
import { getFreshness, getSpecialStatus } from '../../utils/itemStatus';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

// Extends one line of text to the 44-point touch target.
const REPORT_HIT_SLOP = 13;

/** Shows freshness when `special` has `confirmedAtMs`, and "This is wrong" when given `onReport`. */
export default function SpecialCard({ special, business, onReport, children, ...cardProps }) {
  const nowMs = useNowMs();
  const status = getSpecialStatus(special, business, nowMs);
  const freshness = special.confirmedAtMs ? getFreshness(special.confirmedAtMs, nowMs) : null;

  return (
    <Card {...cardProps}>
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText variant="rowTitle" style={styles.title}>
            {special.title}
          </AppText>
          <AppText variant="status" color={status.color}>
            {status.label}
          </AppText>
        </View>
        <AppText color={status.isException ? 'textMuted' : 'text'} style={status.isException && styles.struck}>
          {special.deal}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {formatSpecialSchedule(special)}
        </AppText>
        {freshness && (
          <View style={styles.footer}>
            <Icon
              name={freshness.isStale ? 'alert-circle' : 'checkmark-circle'}
              size={15}
              color={freshness.isStale ? 'warning' : 'success'}
            />
            <AppText variant="detail" color={freshness.isStale ? 'warning' : 'textMuted'} style={styles.freshness}>
              {freshness.label}
            </AppText>
            {onReport && (
              <Touchable aria-label={`This is wrong: ${special.title}`} hitSlop={REPORT_HIT_SLOP} onPress={onReport}>
                <AppText variant="status" color="link">
                  This is wrong
                </AppText>
              </Touchable>
            )}
          </View>
        )}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  footer: { marginTop: 4, flexDirection: 'row', alignItems: 'center', gap: 6 },
  freshness: { flex: 1 },
});
