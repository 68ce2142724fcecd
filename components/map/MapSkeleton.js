import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import useMapLayout, { CONTROL_GAP, SEARCH_BAR_HEIGHT } from '../../hooks/map/useMapLayout';
import Skeleton from '../ui/Skeleton';
import SkeletonRows from '../ui/SkeletonRows';
import TabBarBackdrop from '../ui/TabBarBackdrop';

export default function MapSkeleton() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { padding } = useMapLayout(false);
  return (
    <>
      <View style={[styles.controls, { paddingTop: insets.top + CONTROL_GAP }]}>
        <Skeleton height={SEARCH_BAR_HEIGHT} radius={RADIUS.pill} />
        <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.pill} />
      </View>
      <View style={[styles.sheet, { height: padding.bottom, backgroundColor: colors.surface }]}>
        <Skeleton width="45%" height={22} />
        <SkeletonRows />
      </View>
      <TabBarBackdrop color={colors.surface} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, paddingHorizontal: SCREEN_PADDING, gap: CONTROL_GAP },
  sheet: {
    padding: SCREEN_PADDING,
    paddingTop: 24,
    gap: 14,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
});
