import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { ALL_CHIPS } from '../../constants/mapChips';
import { useTheme } from '../../contexts/ThemeContext';
import { CONTROL_GAP } from '../../hooks/map/useMapLayout';
import useBackButton from '../../hooks/useBackButton';
import { updateMapFilters } from '../../stores/mapFilterStore';
import { isDateWindow } from '../../utils/map/filters';
import Chip from '../ui/Chip';
import { getRaisedStyle } from '../ui/raisedStyle';
import DayButton from './DayButton';
import DayPicker from './DayPicker';
import FilterChip from './FilterChip';
import WindowControl from './WindowControl';

// The filter sheet turns these on. Over the map they appear only while on, so that they are not forgotten.
const SWITCH_CHIPS = [
  { field: 'isFreeOnly', label: 'Free entry', icon: 'ticket' },
  { field: 'isFollowingOnly', label: 'Following only', icon: 'heart' },
];

/** The time windows and, under them, the chips or the day picker. */
function MapFilterRows({ filters, timezone }) {
  const { colors } = useTheme();
  const [isPickingDay, setIsPickingDay] = useState(false);
  const { windowKey } = filters;
  useBackButton(isPickingDay, () => setIsPickingDay(false));

  function selectWindow(newWindowKey) {
    updateMapFilters({ windowKey: newWindowKey });
    setIsPickingDay(false);
  }

  return (
    <>
      <View style={styles.windowRow}>
        <WindowControl isRaised value={windowKey} onChange={selectWindow} style={styles.windows} />
        <DayButton
          date={isDateWindow(windowKey) ? windowKey : null}
          isExpanded={isPickingDay}
          onPress={() => setIsPickingDay(!isPickingDay)}
        />
      </View>
      {isPickingDay ? (
        <View style={[styles.dayCard, getRaisedStyle(colors)]}>
          <DayPicker timezone={timezone} value={windowKey} onChange={selectWindow} />
        </View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          {SWITCH_CHIPS.filter(({ field }) => filters[field]).map(({ field, ...chipProps }) => (
            <Chip key={field} isSelected onPress={() => updateMapFilters({ [field]: false })} {...chipProps} />
          ))}
          {ALL_CHIPS.map((chip) => (
            <FilterChip key={chip.label} isRaised {...chip} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

export default memo(MapFilterRows);

const styles = StyleSheet.create({
  windowRow: { flexDirection: 'row', gap: CONTROL_GAP },
  windows: { flex: 1 },
  dayCard: { padding: 8, borderRadius: RADIUS.medium + 4 },
  // The scroller extends past its row, so that it clips neither the chips' shadows nor their touch targets.
  chipScroller: { marginHorizontal: -SCREEN_PADDING, marginTop: -4, marginBottom: -CONTROL_GAP },
  chips: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: CONTROL_GAP, gap: CONTROL_GAP },
});
