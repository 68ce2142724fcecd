import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import useTabBarInset from '../../hooks/useTabBarInset';
import FooterBar from './FooterBar';
import HeroHeader from './HeroHeader';
import TabBarBackdrop from './TabBarBackdrop';

const FOCUSED_FIELD_MARGIN = 48;

/**
 * The frame of a screen: a HeroHeader (large in a tab, compact with Back elsewhere), content that
 * scrolls clear of the keyboard and the tab bar, and a `footer` that stays above the keyboard.
 * For a FlashList, pass a function as `children`: it receives the list's `contentContainerStyle`.
 */
export default function Screen({ footer, scrollRef, children, ...headerProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? tabBarInset : insets.bottom;
  const contentPadding = { padding: SCREEN_PADDING, paddingBottom: 24 + (footer ? 0 : bottomInset) };

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <HeroHeader hasBackButton={!isTab} isCompact={!isTab} {...headerProps} />
      {typeof children === 'function' ? (
        children(contentPadding)
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentPadding]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {isTab && <TabBarBackdrop color={colors.background} />}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <FooterBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</FooterBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: 20 },
});
