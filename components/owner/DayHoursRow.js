import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { formatPeriod } from '../../utils/hoursForm';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import InlineError from '../ui/InlineError';
import Touchable from '../ui/Touchable';

/** A weekday's hours as people will read them. It shows `children` while `isExpanded`. */
export default function DayHoursRow({ dayLabel, periods, error, hasDivider, isExpanded, onToggle, children }) {
  const { colors } = useTheme();
  const lines = periods.length > 0 ? periods.map(formatPeriod) : ['Closed'];
  return (
    <View style={hasDivider && [styles.divider, { borderColor: colors.border }]}>
      <Touchable
        aria-label={[dayLabel, ...lines].join(', ')}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText variant="rowTitle" color={isExpanded ? 'link' : 'text'}>
            {dayLabel}
          </AppText>
          <AppText color={periods.length > 0 ? 'text' : 'textMuted'} style={styles.summary}>
            {lines.join('\n')}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
      <InlineError message={error} style={styles.error} />
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1 },
  row: { minHeight: 52, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  summary: { flexGrow: 1, textAlign: 'right' },
  error: { marginBottom: 10 },
});
