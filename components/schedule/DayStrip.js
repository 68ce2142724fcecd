import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatDate } from '../../functions/shared/cityTime';
import { formatCount } from '../../functions/shared/formatting';
import { playSelectionHaptic } from '../../utils/haptics';
import { formatDayTitle } from '../../utils/savedEventDays';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import DateTile from '../ui/DateTile';
import Touchable from '../ui/Touchable';

const STRIP_PADDING = 12;
const TILE_GAP = 8;
// The fraction leaves part of a tile at the edge, which shows that the strip scrolls.
const VISIBLE_TILE_COUNT = 5.4;

/** `days` is a `listStripDays` result. */
export default function DayStrip({ days, selectedDate, onSelect }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const tileWidth = (width - 2 * SCREEN_PADDING - STRIP_PADDING) / VISIBLE_TILE_COUNT - TILE_GAP;

  function selectDate(date) {
    playSelectionHaptic();
    onSelect(date);
  }

  function renderDay({ item: { date, eventCount }, index }) {
    const isSelected = date === selectedDate;
    const month = formatDate(date, 'MMM');
    const startsNewMonth = index > 0 && month !== formatDate(days[index - 1].date, 'MMM');
    return (
      <View style={styles.day}>
        {startsNewMonth && (
          <AppText aria-hidden variant="overline" color="textMuted">
            {month}
          </AppText>
        )}
        <Touchable
          aria-label={`${formatDayTitle(date)}, ${formatCount(eventCount, 'event')}`}
          aria-selected={isSelected}
          onPress={() => selectDate(date)}
        >
          <DateTile date={date} isSelected={isSelected} style={[styles.tile, { minWidth: Math.max(tileWidth, 44) }]}>
            <View style={[styles.dot, eventCount > 0 && { backgroundColor: colors.glow }]} />
          </DateTile>
        </Touchable>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <FlatList
        horizontal
        data={days}
        keyExtractor={({ date }) => date}
        renderItem={renderDay}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: RADIUS.large, overflow: 'hidden' },
  strip: { padding: STRIP_PADDING, gap: TILE_GAP },
  day: { flexDirection: 'row', alignItems: 'center', gap: TILE_GAP },
  tile: { paddingVertical: 9, borderRadius: RADIUS.medium },
  dot: { width: 6, height: 6, marginTop: 3, borderRadius: 3 },
});
