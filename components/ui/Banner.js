import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** A notice. `detail` trails the title, or wraps under it, and `action` holds Button props. */
export default function Banner({ icon, color = 'warning', title, message, detail, action, style }) {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.surfaceRaised, boxShadow: colors.cardShadow }, style]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="detail" color="textMuted">
              {detail}
            </AppText>
          )}
        </View>
        {Boolean(message) && (
          <AppText variant="detail" color="textMuted">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button isCompact variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: RADIUS.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1, paddingVertical: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  title: { flexShrink: 1 },
  action: { marginRight: -12 },
});
