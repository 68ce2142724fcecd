import { useWindowDimensions } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/layout';
import { WINDOW_LABELS } from '../../utils/map/filters';
import SegmentedControl from '../ui/SegmentedControl';

const SHORT_LABELS = { now: 'Now', later_tonight: 'Tonight', this_weekend: 'Weekend' };
const MIN_WIDTH_FOR_FULL_LABELS = 350;

/** The three time windows. None is selected while `value` is a date. */
export default function WindowControl(controlProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / Math.min(fontScale, MAX_CONTROL_FONT_SCALE) < MIN_WIDTH_FOR_FULL_LABELS;
  const options = Object.entries(isNarrow ? SHORT_LABELS : WINDOW_LABELS).map(([value, label]) => ({ value, label }));
  return <SegmentedControl label="When" options={options} {...controlProps} />;
}
