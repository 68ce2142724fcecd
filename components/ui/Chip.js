import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { playSelectionHaptic } from '../../utils/haptics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// Extends the 36-point chip to the 44-point touch target.
const HIT_SLOP = { top: 4, bottom: 4 };

/** `isRaised` is for a chip over the map. */
export default function Chip({
  label,
  icon,
  iconColor = 'link',
  isSelected,
  isRaised,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const restingStyle = isRaised
    ? { backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaisedBorder, boxShadow: colors.cardShadow }
    : { backgroundColor: colors.surfaceTinted };

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={handlePress}
      style={[styles.chip, isSelected ? { backgroundColor: colors.brand } : restingStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={15} color={isSelected ? 'onBrand' : iconColor} />}
      <AppText
        variant="status"
        color={isSelected ? 'onBrand' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
