import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** A one-line notice. `detail` is trailing text, and `action` holds Button props. */
export default function Banner({ icon, color = 'warning', title, message, detail, action, style }) {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.surfaceRaised, boxShadow: colors.cardShadow }, style]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {Boolean(message) && (
          <AppText variant="detail" color="textMuted">
            {message}
          </AppText>
        )}
      </View>
      {Boolean(detail) && (
        <AppText variant="detail" color="textMuted" style={styles.detail}>
          {detail}
        </AppText>
      )}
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
  detail: { maxWidth: '45%', textAlign: 'right' },
  action: { marginRight: -12 },
});
