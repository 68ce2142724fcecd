import { StyleSheet, View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import { clearMapFilters, updateMapFilters } from '../../stores/mapFilterStore';
import { describeLoadFailure } from '../../utils/loadFailure';
import { countActiveFilters } from '../../utils/map/filters';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconTile from '../ui/IconTile';
import SkeletonRows from '../ui/SkeletonRows';

const NEXT_WINDOWS = {
  now: { label: 'See later tonight', windowKey: 'later_tonight' },
  later_tonight: { label: 'See this weekend', windowKey: 'this_weekend' },
};

function getSuggestion(filters) {
  if (countActiveFilters(filters) > 0) return { label: 'Clear filters', onPress: clearMapFilters };
  const next = NEXT_WINDOWS[filters.windowKey];
  return next && { label: next.label, onPress: () => updateMapFilters({ windowKey: next.windowKey }) };
}

// Laid out as a row, since the half-raised sheet of a small phone has no room for an EmptyState.
function Notice({ icon, title, message, action }) {
  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <IconTile icon={icon} size={48} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          {Boolean(message) && (
            <AppText variant="detail" color="textMuted">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button isCompact variant="secondary" {...action} />}
    </View>
  );
}

/** Says why the sheet has no rows, and what to do next. `content` comes from `useMapContent`. */
export default function NoResults({ content: { city, filters, query }, homeCityName, onMoveHome }) {
  const isOnline = useIsOnline();
  if (!city) {
    const action = { label: `Back to ${homeCityName}`, onPress: onMoveHome };
    return <Notice icon="compass" title="Flambeau isn’t in this area yet" action={action} />;
  }
  if (query.isLoading) return <SkeletonRows style={styles.skeleton} />;
  if (!query.hasAreaData) {
    return (
      <Notice
        {...describeLoadFailure(isOnline)}
        action={{ label: 'Try again', icon: 'refresh', onPress: query.retry }}
      />
    );
  }
  return (
    <Notice icon="moon" title="Nothing on here yet — try another time or filter" action={getSuggestion(filters)} />
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: 2, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  skeleton: { paddingTop: 7 },
});
