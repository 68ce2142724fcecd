import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';
import FocusedStatusBar from '../ui/FocusedStatusBar';
import FooterBar from '../ui/FooterBar';
import Gradient from '../ui/Gradient';
import IconButton from '../ui/IconButton';
import CoverHero from './CoverHero';

const BAR_PADDING_TOP = 6;
const BAR_PADDING_BOTTOM = 14;
const BAR_FADE_DISTANCE = 48;

// The distance from the top of the hero's title to the hero's lower edge, at the default text size.
const HERO_TEXT_HEIGHT = 104;

/**
 * The frame of the business and event pages: a CoverHero with `heroDetails`, under Back and Share
 * buttons that gain a title bar as the hero scrolls away. Remaining props go to CoverHero.
 */
export default function CoverScreen({ heroDetails, onShare, footer, children, ...heroProps }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [heroHeight, setHeroHeight] = useState(0);
  const barHeight = insets.top + BAR_PADDING_TOP + MIN_TOUCH_SIZE + BAR_PADDING_BOTTOM;
  const fadeEndOffset = Math.max(BAR_FADE_DISTANCE, heroHeight - barHeight - HERO_TEXT_HEIGHT + BAR_FADE_DISTANCE);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(contentOffset.y));
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [fadeEndOffset - BAR_FADE_DISTANCE, fadeEndOffset], [0, 1], 'clamp'),
  }));

  return (
    <View style={styles.screen}>
      <FocusedStatusBar />
      <View style={[styles.bar, { height: barHeight }]}>
        {/* These darken the photo behind each button, until the title bar covers them. */}
        <View style={[styles.buttonScrim, { left: SCREEN_PADDING, backgroundColor: colors.scrim }]} />
        {onShare && <View style={[styles.buttonScrim, { right: SCREEN_PADDING, backgroundColor: colors.scrim }]} />}
        <Animated.View aria-hidden style={[styles.barBackground, barStyle]}>
          <Gradient
            colors={colors.brandGradient}
            style={[styles.barTitle, { paddingTop: insets.top + BAR_PADDING_TOP }]}
          >
            <AppText
              variant="rowTitle"
              color="onBrand"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {heroProps.title}
            </AppText>
          </Gradient>
        </Animated.View>
        <IconButton variant="translucent" icon="chevron-back" label="Back" onPress={navigation.goBack} />
        {onShare && <IconButton variant="translucent" icon="share-outline" label="Share" onPress={onShare} />}
      </View>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        {/* Fills the gap under the light status bar when iOS overscrolls. */}
        <View style={[styles.overscroll, { backgroundColor: colors.brand }]} />
        <CoverHero
          topInset={barHeight}
          onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}
          {...heroProps}
        >
          {heroDetails}
        </CoverHero>
        <View style={[styles.content, { paddingBottom: 24 + (footer ? 0 : insets.bottom) }]}>{children}</View>
      </Animated.ScrollView>
      {footer && <FooterBar>{footer}</FooterBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: BAR_PADDING_BOTTOM,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  buttonScrim: {
    position: 'absolute',
    bottom: BAR_PADDING_BOTTOM,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
  },
  barBackground: { position: 'absolute', inset: 0 },
  barTitle: {
    flex: 1,
    paddingHorizontal: 72,
    paddingBottom: BAR_PADDING_BOTTOM,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  overscroll: { position: 'absolute', top: -1000, left: 0, right: 0, height: 1000 },
  content: { padding: SCREEN_PADDING, gap: 20 },
});
