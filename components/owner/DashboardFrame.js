import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import HeroHeader from '../ui/HeroHeader';

/** Unlike Screen, scrolls its header too: a fixed header with a card would fill most of a small phone. */
export default function DashboardFrame({ children, ...headerProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView
        bounces={false}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
      >
        <HeroHeader hasBackButton isCompact {...headerProps} />
        <View style={[styles.content, { paddingBottom: insets.bottom + 24 }]}>{children}</View>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBar, { height: insets.top, backgroundColor: colors.brand }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingTop: 20, paddingHorizontal: SCREEN_PADDING, gap: 20 },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
});
