import { StyleSheet, View } from 'react-native';
import { clearMapFilters, updateMapFilters } from '../../stores/mapFilterStore';
import { countActiveFilters } from '../../utils/map/filters';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorState from '../ui/ErrorState';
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
function Notice({ icon, title, action }) {
  return (
    <View style={styles.notice}>
      <View style={styles.message}>
        <IconTile icon={icon} size={48} />
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      {action && <Button isCompact variant="secondary" {...action} />}
    </View>
  );
}

/** Says why the sheet has no rows, and what to do next. `content` comes from `useMapContent`. */
export default function NoResults({ content: { city, filters, query }, homeCityName, onMoveHome }) {
  if (!city) {
    const action = { label: `Back to ${homeCityName}`, onPress: onMoveHome };
    return <Notice icon="compass" title="Flambeau isn’t in this area yet" action={action} />;
  }
  if (query.isLoading) return <SkeletonRows style={styles.skeleton} />;
  if (!query.hasAreaData) return <ErrorState isCompact onRetry={query.retry} />;
  return (
    <Notice icon="moon" title="Nothing on here yet — try another time or filter" action={getSuggestion(filters)} />
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: 4, gap: 12 },
  message: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  skeleton: { paddingTop: 7 },
});
