import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { useNowMs } from '../../contexts/ClockContext';
import { formatDate } from '../../functions/shared/cityTime';
import { playSelectionHaptic } from '../../utils/haptics';
import { listPickableDates } from '../../utils/map/filters';
import DateTile from '../ui/DateTile';
import Touchable from '../ui/Touchable';

export default function DayPicker({ timezone, value, onChange }) {
  const dates = listPickableDates(useNowMs(), timezone);

  function selectDate(date) {
    playSelectionHaptic();
    onChange(date);
  }

  // On Android, only the gesture handler's ScrollView scrolls inside a bottom sheet.
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.days}>
      {dates.map((date) => (
        <Touchable
          key={date}
          role="radio"
          aria-label={formatDate(date, 'dddd, MMMM D')}
          aria-checked={date === value}
          onPress={() => selectDate(date)}
          style={styles.day}
        >
          <DateTile date={date} isSelected={date === value} style={styles.tile} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  days: { flexGrow: 1, gap: 5 },
  day: { flexGrow: 1 },
  tile: { minWidth: MIN_TOUCH_SIZE },
});
