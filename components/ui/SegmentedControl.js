import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { playSelectionHaptic } from '../../utils/haptics';
import AppText from './AppText';
import { getRaisedStyle } from './raisedStyle';
import Touchable from './Touchable';

const HIT_SLOP = { top: 4, bottom: 4 };

/** `options` is `[{ value, label }]`. `isRaised` is for a control over the map. */
export default function SegmentedControl({ label, options, value, onChange, isRaised, style }) {
  const { colors } = useTheme();
  const trackStyle = isRaised ? getRaisedStyle(colors) : { backgroundColor: colors.surfaceTinted };

  function selectValue(newValue) {
    playSelectionHaptic();
    onChange(newValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, trackStyle, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.brand }]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onBrand' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: 'transparent' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
