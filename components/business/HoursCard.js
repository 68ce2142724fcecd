import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { listWeeklyHours } from '../../utils/businessPage';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** The next 7 days, today first and in bold. */
export default function HoursCard({ business }) {
  const nowMs = useNowMs();
  return (
    <Card style={styles.card}>
      {listWeeklyHours(business, nowMs).map(({ dayLabel, periodLabels }, index) => {
        const textProps = index === 0 ? { variant: 'label' } : { color: 'textMuted' };
        return (
          <View key={dayLabel} accessible style={styles.row}>
            <AppText {...textProps}>{dayLabel}</AppText>
            <AppText {...textProps} style={styles.periods}>
              {periodLabels.join('\n')}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', gap: 12 },
  periods: { flex: 1, textAlign: 'right' },
});
