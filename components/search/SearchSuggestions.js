import { StyleSheet } from 'react-native';
import { CATEGORY_STYLES, EVENT_TYPE_ICONS, SPECIAL_ICON } from '../../constants/categories';
import { getCenter, getDistanceMeters } from '../../functions/shared/geo';
import { CATEGORY_LABELS, EVENT_TYPE_LABELS, SPECIAL_KIND_LABELS } from '../../functions/shared/labels';
import { clearRecentSearches, useRecentSearchesStore } from '../../stores/recentSearchesStore';
import Button from '../ui/Button';
import ChipGroup from '../ui/ChipGroup';
import Section from '../ui/Section';

const NEIGHBORHOOD_COUNT = 8;

const TOPICS = [
  { label: SPECIAL_KIND_LABELS.happy_hour, icon: SPECIAL_ICON },
  ...['live_music', 'trivia', 'karaoke', 'comedy', 'watch_party'].map((type) => ({
    label: EVENT_TYPE_LABELS[type],
    icon: EVENT_TYPE_ICONS[type],
  })),
  ...['food_truck', 'coffee'].map((category) => ({
    label: CATEGORY_LABELS[category],
    icon: CATEGORY_STYLES[category].icon,
  })),
];

/** Lists the neighborhoods closest to the city's center, each by its first and largest part. */
function listCentralNeighborhoods(city) {
  const getCenterDistance = (neighborhood) => getDistanceMeters(getCenter(city), getCenter(neighborhood));
  return city.neighborhoods
    .filter(({ name }, index, neighborhoods) => neighborhoods.findIndex((other) => other.name === name) === index)
    .sort((first, second) => getCenterDistance(first) - getCenterDistance(second))
    .slice(0, NEIGHBORHOOD_COUNT);
}

function SuggestionChips({ options, onSelect }) {
  return (
    <ChipGroup
      options={options.map((option) => ({ value: option.label, isRaised: true, ...option }))}
      selectedValues={[]}
      onToggle={onSelect}
    />
  );
}

/** What the search screen offers before there is a query. */
export default function SearchSuggestions({ city, onSelectQuery, onSelectNeighborhood }) {
  const recentQueries = useRecentSearchesStore((state) => state.queries);
  const neighborhoods = listCentralNeighborhoods(city);
  const clearButton = (
    <Button
      isCompact
      variant="text"
      label="Clear"
      aria-label="Clear recent searches"
      onPress={clearRecentSearches}
      style={styles.clearButton}
    />
  );

  return (
    <>
      {recentQueries.length > 0 && (
        <Section title="Recent" accessory={clearButton}>
          <SuggestionChips
            options={recentQueries.map((label) => ({ label, icon: 'time-outline' }))}
            onSelect={onSelectQuery}
          />
        </Section>
      )}
      <Section title="What are you in the mood for?">
        <SuggestionChips options={TOPICS} onSelect={onSelectQuery} />
      </Section>
      {neighborhoods.length > 0 && (
        <Section title={`Around ${city.name}`}>
          <SuggestionChips
            options={neighborhoods.map(({ name }) => ({ label: name, icon: 'map' }))}
            onSelect={(name) => onSelectNeighborhood(neighborhoods.find((neighborhood) => neighborhood.name === name))}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginVertical: -10, marginRight: -14 },
});
