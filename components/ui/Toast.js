import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import useTabBarInset from '../../hooks/useTabBarInset';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

export default function Toast({
  message,
  isError,
  icon = isError ? 'alert-circle' : 'checkmark-circle',
  actionLabel,
  onAction,
}) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The library's container already applies the safe area, on iOS only.
  const marginBottom = useTabBarInset() + 12 - (Platform.OS === 'ios' ? insets.bottom : 0);
  const surfaceStyle = {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.fieldBorder,
    boxShadow: colors.raisedShadow,
  };

  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.toast, surfaceStyle, { marginBottom, width: width - 2 * SCREEN_PADDING }]}
    >
      <Icon name={icon} color={isError ? 'error' : 'link'} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {actionLabel && <Button isCompact variant="text" label={actionLabel} onPress={onAction} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 52,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1, paddingVertical: 12 },
});
