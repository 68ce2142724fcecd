import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { FULL_SHEET_INDEX, HALF_SHEET_INDEX } from '../../hooks/map/useMapLayout';
import useBackButton from '../../hooks/useBackButton';
import useTabBarInset from '../../hooks/useTabBarInset';
import { formatResultCount } from '../../utils/map/markerText';
import AppText from '../ui/AppText';
import SheetBackground from '../ui/SheetBackground';
import SheetHandle from '../ui/SheetHandle';
import TabBarBackdrop from '../ui/TabBarBackdrop';
import Touchable from '../ui/Touchable';
import MarkerRow from './MarkerRow';

// The rows are sorted by distance, so the list stays at its top instead of following a row that moves.
const KEEP_SCROLL_OFFSET = { disabled: true };

/** The list of what is in view. `accessory` floats above the sheet, and `emptyState` replaces the rows. */
export default function ResultsSheet({ content, layout: { snapPoints, index, onChange }, accessory, emptyState }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const tabBarInset = useTabBarInset();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const sheetRef = useRef(null);
  const listRef = useRef(null);
  const sheetTop = useSharedValue(height);
  const { rows, filters, areaName, query, userPosition } = content;
  const isRaised = index === FULL_SHEET_INDEX;
  useBackButton(isRaised, () => sheetRef.current.snapToIndex(HALF_SHEET_INDEX));

  const minAccessoryBottom = height - snapPoints[HALF_SHEET_INDEX];
  const accessoryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), minAccessoryBottom) }],
  }));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <>
      <Animated.View aria-hidden={isRaised} style={[styles.accessory, accessoryStyle]}>
        {accessory}
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        animatedPosition={sheetTop}
        enableDynamicSizing={false}
        index={index}
        snapPoints={snapPoints}
        onChange={onChange}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <Touchable
          aria-expanded={isRaised}
          accessibilityHint={isRaised ? 'Shows the map' : 'Shows the whole list'}
          hitSlop={{ top: 8 }}
          onPress={() => sheetRef.current.snapToIndex(index === HALF_SHEET_INDEX ? FULL_SHEET_INDEX : HALF_SHEET_INDEX)}
          style={styles.header}
        >
          <AppText variant="sheetTitle" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {rows.length > 0 ? formatResultCount(rows, filters.windowKey) : 'What’s on'}
          </AppText>
          {query.isLoading && rows.length > 0 && <ActivityIndicator color={colors.link} />}
          <AppText
            variant="detail"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.areaName}
          >
            {areaName}
          </AppText>
        </Touchable>
        <View style={styles.list}>
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={({ marker }) => marker.id}
            renderItem={({ item }) => (
              <MarkerRow marker={item.marker} distanceMeters={userPosition && item.distanceMeters} />
            )}
            renderScrollComponent={renderScrollComponent}
            maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
            ListEmptyComponent={emptyState}
            contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: tabBarInset + 16 }}
          />
        </View>
      </BottomSheet>
      <TabBarBackdrop color={colors.surface} />
    </>
  );
}

const styles = StyleSheet.create({
  accessory: { position: 'absolute', top: -MIN_TOUCH_SIZE - 12, right: SCREEN_PADDING },
  header: { minHeight: 36, paddingHorizontal: SCREEN_PADDING, flexDirection: 'row', alignItems: 'center', gap: 12 },
  areaName: { flex: 1, textAlign: 'right' },
  list: { flex: 1 },
});
