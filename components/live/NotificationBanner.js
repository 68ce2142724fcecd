import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIVE_ICON } from '../../constants/categories';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { SECOND_MS } from '../../functions/shared/durations';
import AppText from '../ui/AppText';
import Gradient from '../ui/Gradient';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Touchable from '../ui/Touchable';

const VISIBLE_DURATION_MS = 10 * SECOND_MS;

export default function NotificationBanner({ notification, onOpen, onDismiss }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLive = notification.data?.type === 'live';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notification.title);
    const timer = setTimeout(onDismiss, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, onDismiss]);

  return (
    <Animated.View entering={FadeInUp} style={[styles.frame, { top: insets.top + 6, boxShadow: colors.raisedShadow }]}>
      <Gradient colors={isLive ? colors.liveGradient : colors.brandGradient} style={styles.banner}>
        <Touchable onPress={onOpen} style={styles.content}>
          <Icon name={isLive ? LIVE_ICON : 'notifications'} size={24} color="onBrand" />
          <View style={styles.text}>
            <AppText variant="rowTitle" color="onBrand" numberOfLines={2}>
              {notification.title}
            </AppText>
            <AppText color="onBrand" numberOfLines={2}>
              {notification.body}
            </AppText>
          </View>
        </Touchable>
        <IconButton icon="close" label="Dismiss" color="onBrand" onPress={onDismiss} />
      </Gradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 12, right: 12, borderRadius: RADIUS.large },
  banner: { paddingRight: 6, borderRadius: RADIUS.large, flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, paddingVertical: 14, paddingLeft: 16, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
