import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../constants/layout';

const MIN_BOTTOM_MARGIN = 12;

/** Returns the distance from the bottom of the screen to the top of the floating tab bar. */
export default function useTabBarInset() {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN) + TAB_BAR_HEIGHT;
}
