import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useActiveLeadMinutes } from '../../hooks/useReminders';
import { useRemoveSavedEventWithUndo } from '../../hooks/useSavedEvents';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ListHeading from '../ui/ListHeading';
import ListRow from '../ui/ListRow';
import RowList from '../ui/RowList';
import SavedEventRow from './SavedEventRow';

/** `rows` is a `buildScheduleRows` result. */
export default function ScheduleList({ rows, header, contentContainerStyle }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const leadMinutesById = useActiveLeadMinutes();
  const removeWithUndo = useRemoveSavedEventWithUndo();
  const removeEvent = useCallback(
    (savedEvent) => removeWithUndo(savedEvent, `Removed ${savedEvent.title}`),
    [removeWithUndo],
  );

  function renderRow(row) {
    switch (row.type) {
      case 'day':
        return <ListHeading title={row.title} color={row.isPast ? 'textMuted' : 'text'} />;
      case 'emptyDay':
        return (
          <Card isList style={styles.emptyDay}>
            <ListRow
              icon="map"
              title="Nothing saved"
              subtitle="See what’s on"
              onPress={() => navigation.navigate('Map')}
            />
          </Card>
        );
      case 'pastDivider':
        return (
          <View style={styles.divider}>
            <AppText role="heading" variant="overline" color="textMuted">
              Past events
            </AppText>
            <View style={[styles.line, { backgroundColor: colors.fieldBorder }]} />
          </View>
        );
      default:
        return (
          <SavedEventRow savedEvent={row.savedEvent} leadMinutes={leadMinutesById?.[row.key]} onRemove={removeEvent} />
        );
    }
  }

  return <RowList rows={rows} renderRow={renderRow} header={header} contentContainerStyle={contentContainerStyle} />;
}

const styles = StyleSheet.create({
  emptyDay: { marginBottom: 10 },
  divider: {
    paddingTop: 18,
    paddingBottom: 4,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  line: { flex: 1, height: StyleSheet.hairlineWidth },
});
