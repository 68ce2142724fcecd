import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

/** Holds the main actions at the bottom of a screen or a sheet, clear of the home bar. */
export default function FooterBar({ style, ...viewProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const barStyle = { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom + 12 };
  return <View style={[styles.bar, barStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_PADDING, paddingTop: 12, borderTopWidth: 1, gap: 8 },
});
