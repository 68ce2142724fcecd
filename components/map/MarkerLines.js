import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

/** Shows the first `maxLineCount` of the `lines` from `listMarkerLines`, and counts the rest. */
export default function MarkerLines({ lines, maxLineCount }) {
  const { colors } = useTheme();
  if (lines.length === 0) return null;
  return (
    <View style={[styles.lines, { borderColor: colors.fieldBorder }]}>
      {lines.slice(0, maxLineCount).map(({ icon, iconColor, text, status }, index) => (
        <View key={index} style={styles.line}>
          <Icon name={icon} size={15} color={iconColor} style={styles.icon} />
          <AppText numberOfLines={2} style={styles.text}>
            {text}
          </AppText>
          <AppText variant="status" color={status.color} style={styles.status}>
            {status.label}
          </AppText>
        </View>
      ))}
      {lines.length > maxLineCount && (
        <AppText variant="status" color="link">
          {`See ${lines.length - maxLineCount} more`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: 12, paddingTop: 12, borderTopWidth: StyleSheet.hairlineWidth, gap: 8 },
  line: { flexDirection: 'row', gap: 8 },
  icon: { marginTop: 2 },
  text: { flex: 1 },
  status: { maxWidth: '45%', marginTop: 1, textAlign: 'right' },
});
