import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';

export default function Badge({ label, color = 'link', backgroundColor = 'surfaceTinted', style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[backgroundColor] }, style]}>
      <AppText variant="overline" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.pill },
});
