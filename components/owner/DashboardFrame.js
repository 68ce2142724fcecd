import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import useTabBarInset from '../../hooks/useTabBarInset';
import MainTabBar from '../MainTabBar';
import HeroHeader from '../ui/HeroHeader';
import TabBarBackdrop from '../ui/TabBarBackdrop';

/**
 * Presents the dashboard, a stack route, as part of the Profile tab. Unlike Screen, it scrolls its
 * header too: a fixed header with a card would fill most of a small phone.
 */
export default function DashboardFrame({ businessId, children, ...headerProps }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.scrollContent}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
      >
        <HeroHeader {...headerProps} />
        <View style={[styles.content, { paddingBottom: tabBarInset + 32 }]}>{children}</View>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBar, { height: insets.top, backgroundColor: colors.brand }]} />}
      <TabBarBackdrop color={colors.background} />
      <MainTabBar
        selectedName="Profile"
        businessId={businessId}
        onSelect={(name) => navigation.popTo('Tabs', { screen: name })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: 20, paddingHorizontal: SCREEN_PADDING, gap: 20 },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
});
