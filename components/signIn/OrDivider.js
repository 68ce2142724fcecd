import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';

export default function OrDivider({ label = 'or' }) {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.border }]} />;
  return (
    <View style={styles.divider}>
      {line}
      <AppText variant="detail" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: -4, flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1, height: 1 },
  label: { flexShrink: 1 },
});
