import { StyleSheet, View } from 'react-native';
import Chip from './Chip';

/** Wrapping chips. `options` is `[{ value, label, icon, iconColor }]`, and `onToggle` receives a value. */
export default function ChipGroup({ options, selectedValues, onToggle }) {
  return (
    <View style={styles.group}>
      {options.map(({ value, ...chipProps }) => (
        <Chip key={value} isSelected={selectedValues.includes(value)} onPress={() => onToggle(value)} {...chipProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
