import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useTabBarInset from '../useTabBarInset';

export const CONTROL_GAP = 8;
export const SEARCH_BAR_HEIGHT = 48;

// The time windows and the chips, each with the gap above it.
const FILTER_ROWS_HEIGHT = 44 + 36 + 2 * CONTROL_GAP;
const SHEET_HEADER_HEIGHT = 64;
const SHEET_HEIGHT_RATIO = 0.42;
const SHORT_SCREEN_HEIGHT = 700;
const MIN_VISIBLE_HEIGHT = 80;

/** Divides the screen between the controls, the visible map, and the sheet or the preview card. */
export default function useMapLayout(hasPreviewCard) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const [sheetIndex, setSheetIndex] = useState(1);
  const [cardHeight, setCardHeight] = useState(null);

  const isShortScreen = height < SHORT_SCREEN_HEIGHT;
  const hasFilterRows = !(isShortScreen && hasPreviewCard);
  const searchBarBottom = insets.top + CONTROL_GAP + SEARCH_BAR_HEIGHT;
  const top = searchBarBottom + (hasFilterRows ? FILTER_ROWS_HEIGHT : 0);

  const snapPoints = useMemo(
    () => [
      tabBarInset + SHEET_HEADER_HEIGHT,
      Math.round(height * SHEET_HEIGHT_RATIO),
      height - searchBarBottom - FILTER_ROWS_HEIGHT - CONTROL_GAP,
    ],
    [height, searchBarBottom, tabBarInset],
  );

  const cardBottom = tabBarInset + CONTROL_GAP;
  // The padding keeps Google's logo above the sheet. A fully raised sheet covers the map without resizing it.
  const bottom = hasPreviewCard && cardHeight ? cardBottom + cardHeight : snapPoints[Math.min(sheetIndex, 1)];
  const padding = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);

  return {
    padding,
    visibleSize: { width, height: Math.max(height - top - bottom, MIN_VISIBLE_HEIGHT) },
    hasFilterRows,
    sheet: { snapPoints, index: sheetIndex, onChange: (index) => setSheetIndex(Math.max(index, 0)) },
    card: {
      bottom: cardBottom,
      maxHeight: height - top - cardBottom - MIN_VISIBLE_HEIGHT,
      maxLineCount: isShortScreen ? 2 : 3,
      onHeightChange: setCardHeight,
    },
  };
}
