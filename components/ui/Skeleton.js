import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

/** A shimmering placeholder. Reanimated holds it still when the system asks for reduced motion. */
export default function Skeleton({ width = '100%', height = 14, radius = RADIUS.small, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.7);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.3, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.fieldBorder }, animatedStyle, style]}
    />
  );
}
