import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { MONDAY_FIRST_DAYS, formatWeekdays } from '../../functions/shared/formatting';
import { WEEKDAY_LABELS } from '../../functions/shared/labels';
import { playSelectionHaptic } from '../../utils/haptics';
import AppText from '../ui/AppText';
import Field from '../ui/Field';
import Touchable from '../ui/Touchable';

const HIT_SLOP = { left: 3, right: 3 };

/** `value` lists weekdays, where 0 is Sunday. */
export default function WeekdayField({ value, error, onChange }) {
  const { colors } = useTheme();

  function toggleDay(day) {
    playSelectionHaptic();
    onChange(value.includes(day) ? value.filter((other) => other !== day) : [...value, day].sort());
  }

  const summary = (
    <AppText variant="detail" color="textMuted">
      {formatWeekdays(value)}
    </AppText>
  );

  return (
    <Field label="Days" accessory={summary} error={error}>
      <View style={styles.row}>
        {MONDAY_FIRST_DAYS.map((day) => {
          const isChecked = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={WEEKDAY_LABELS[day]}
              aria-checked={isChecked}
              hitSlop={HIT_SLOP}
              onPress={() => toggleDay(day)}
              style={[styles.day, { backgroundColor: isChecked ? colors.brand : colors.surfaceTinted }]}
            >
              <AppText
                variant="status"
                color={isChecked ? 'onBrand' : 'textMuted'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {WEEKDAY_LABELS[day].slice(0, 2)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
