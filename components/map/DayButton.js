import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatDate } from '../../functions/shared/cityTime';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Touchable from '../ui/Touchable';

/** Opens the day picker, and shows the picked `date` if there is one. */
export default function DayButton({ date, isExpanded, onPress }) {
  const { colors } = useTheme();
  if (!date) {
    return (
      <IconButton
        variant="raised"
        icon={isExpanded ? 'close' : 'calendar-clear-outline'}
        label="Pick a day"
        aria-expanded={isExpanded}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable
      aria-label={`Pick a day, ${formatDate(date, 'dddd, MMMM D')} selected`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.brand, boxShadow: colors.raisedShadow }]}
    >
      <AppText variant="label" color="onBrand" maxFontSizeMultiplier={1}>
        {formatDate(date, 'ddd')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
