import { StyleSheet, View } from 'react-native';
import { MAX_DAILY_PERIOD_COUNT } from '../../functions/shared/schemas/business';
import { appendPeriod, getDayMode, getModePeriods } from '../../utils/hoursForm';
import Button from '../ui/Button';
import SegmentedControl from '../ui/SegmentedControl';
import PeriodFields from './PeriodFields';

const MODE_OPTIONS = [
  { value: 'closed', label: 'Closed' },
  { value: 'custom', label: 'Set hours' },
  { value: 'all_day', label: '24 hours' },
];

/** Edits the `periods` of one weekday. Switching back to Set hours restores `lastCustomPeriods`. */
export default function DayHoursFields({ dayLabel, periods, lastCustomPeriods, onChange, onCopy }) {
  const mode = getDayMode(periods);
  const isCustom = mode === 'custom';

  function changeMode(newMode) {
    if (newMode !== mode) onChange(getModePeriods(newMode, lastCustomPeriods));
  }

  return (
    <View style={styles.fields}>
      <SegmentedControl label={`${dayLabel} hours`} options={MODE_OPTIONS} value={mode} onChange={changeMode} />
      {isCustom &&
        periods.map((period, index) => (
          <PeriodFields
            key={index}
            period={period}
            index={index}
            onChange={(newPeriod) =>
              onChange(periods.map((other, otherIndex) => (otherIndex === index ? newPeriod : other)))
            }
            onRemove={periods.length > 1 && (() => onChange(periods.filter((_, otherIndex) => otherIndex !== index)))}
          />
        ))}
      <View style={styles.actions}>
        {isCustom && periods.length < MAX_DAILY_PERIOD_COUNT && (
          <Button
            isCompact
            variant="secondary"
            icon="add"
            label="Add hours"
            onPress={() => onChange(appendPeriod(periods))}
            style={styles.action}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="copy-outline"
          label="Copy to other days"
          onPress={onCopy}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: 14, gap: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
