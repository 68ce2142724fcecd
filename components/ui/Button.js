import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'brand', foreground: 'onBrand' },
  secondary: { background: 'surfaceTinted', foreground: 'link' },
  live: { foreground: 'onBrand' },
  danger: { background: 'danger', foreground: 'onBrand' },
  text: { foreground: 'link' },
  dangerText: { foreground: 'error' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {variant === 'live' && <Gradient colors={colors.liveGradient} style={StyleSheet.absoluteFill} />}
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 16 : 19} color={foreground} />}
      <AppText variant={isCompact ? 'label' : 'rowTitle'} color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.medium,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: RADIUS.pill, gap: 6 },
  label: { flexShrink: 1 },
});
