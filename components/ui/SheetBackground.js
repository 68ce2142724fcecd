import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

/** Replaces the library's background, which a screen reader announces as an adjustable control. */
export default function SheetBackground({ style }) {
  const { colors } = useTheme();
  return (
    <View style={[style, styles.background, { backgroundColor: colors.surface, boxShadow: colors.raisedShadow }]} />
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, pointerEvents: 'none' },
});
