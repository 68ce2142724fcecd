import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useTabBarInset from '../useTabBarInset';

export const CONTROL_GAP = 8;
export const SEARCH_BAR_HEIGHT = 48;
export const HALF_SHEET_INDEX = 1;
export const FULL_SHEET_INDEX = 2;

// The time windows and the chips, each with the gap above it.
const FILTER_ROWS_HEIGHT = 44 + 36 + 2 * CONTROL_GAP;
const SHEET_HEADER_HEIGHT = 64;
const SHEET_HEIGHT_RATIO = 0.42;
const MIN_HALF_SHEET_HEIGHT = 172;
const SHORT_SCREEN_HEIGHT = 700;
const MIN_VISIBLE_HEIGHT = 80;

/** Divides the screen between the controls, the visible map, and the sheet or the preview card. */
export default function useMapLayout(hasPreviewCard) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const [sheetIndex, setSheetIndex] = useState(HALF_SHEET_INDEX);
  const [controlsHeight, setControlsHeight] = useState(SEARCH_BAR_HEIGHT + FILTER_ROWS_HEIGHT);
  const [cardHeight, setCardHeight] = useState(null);

  const isShortScreen = height < SHORT_SCREEN_HEIGHT;
  const hasFilterRows = !(isShortScreen && hasPreviewCard);
  const controlsTop = insets.top + CONTROL_GAP;
  const top = controlsTop + SEARCH_BAR_HEIGHT + (hasFilterRows ? FILTER_ROWS_HEIGHT : 0);

  // The raised sheet stops under the banners and the day picker, which leave the map's padding as it is.
  const snapPoints = useMemo(() => {
    const halfHeight = Math.max(Math.round(height * SHEET_HEIGHT_RATIO), tabBarInset + MIN_HALF_SHEET_HEIGHT);
    const fullHeight = height - controlsTop - controlsHeight - CONTROL_GAP;
    return [tabBarInset + SHEET_HEADER_HEIGHT, halfHeight, Math.max(fullHeight, halfHeight + MIN_VISIBLE_HEIGHT)];
  }, [height, controlsTop, controlsHeight, tabBarInset]);
  if (hasPreviewCard && sheetIndex > HALF_SHEET_INDEX) setSheetIndex(HALF_SHEET_INDEX);

  const cardBottom = tabBarInset + CONTROL_GAP;
  // The padding keeps Google's logo above the sheet. A fully raised sheet covers the map without resizing it.
  const bottom =
    hasPreviewCard && cardHeight ? cardBottom + cardHeight : snapPoints[Math.min(sheetIndex, HALF_SHEET_INDEX)];
  const padding = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);

  return {
    padding,
    visibleSize: { width, height: Math.max(height - top - bottom, MIN_VISIBLE_HEIGHT) },
    controls: { top: controlsTop, hasFilterRows, onHeightChange: setControlsHeight },
    sheet: { snapPoints, index: sheetIndex, onChange: (index) => setSheetIndex(Math.max(index, 0)) },
    card: {
      bottom: cardBottom,
      maxHeight: height - top - cardBottom - MIN_VISIBLE_HEIGHT,
      isCompact: isShortScreen,
      onHeightChange: setCardHeight,
    },
  };
}
