import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

/** Replaces the library's handle, which a screen reader announces as adjustable although it has no actions. */
export default function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.fieldBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { paddingTop: 8, paddingBottom: 6, alignItems: 'center' },
  indicator: { width: 40, height: 4, borderRadius: RADIUS.pill },
});
