import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useAddressSearch } from '../../hooks/useGeocoding';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import QueryView from '../ui/QueryView';
import SkeletonRows from '../ui/SkeletonRows';

/** Covers the map while the user types. `onDropPin` is the way on for an address that the index lacks. */
export default function AddressResults({ city, query, onSelect, onDropPin }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const searchQuery = useAddressSearch(city.id, query);

  function renderResults(results) {
    if (results.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="search"
          title="No address found"
          message={`Check the number and the street, or show us where it is in ${city.name}.`}
        />
      );
    }
    return (
      <Card isList>
        {results.map((result) => (
          <ListRow
            key={`${result.kind} ${result.label}`}
            aria-label={result.label}
            icon={result.kind === 'neighborhood' ? 'map' : 'location'}
            title={result.label}
            subtitle={result.kind === 'neighborhood' ? 'Neighborhood' : (result.neighborhood ?? city.name)}
            onPress={() => onSelect(result)}
          />
        ))}
      </Card>
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_PADDING }]}
      >
        <QueryView query={searchQuery} skeleton={<SkeletonRows rowCount={2} />} isCompact>
          {renderResults}
        </QueryView>
        {!searchQuery.isLoading && (
          <Card isList>
            <ListRow
              icon="pin"
              title="Drop a pin instead"
              subtitle={`Keep “${query}” as its name`}
              onPress={onDropPin}
            />
          </Card>
        )}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING, gap: 12 },
});
