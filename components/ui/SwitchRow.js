import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { playSelectionHaptic } from '../../utils/haptics';
import ListRow from './ListRow';

/** A ListRow that is one switch, so that the whole row is the touch target and a single accessible element. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors } = useTheme();

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      onPress={toggleValue}
      accessory={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            { backgroundColor: value ? colors.brand : colors.fieldBorder },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.onBrand }]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
