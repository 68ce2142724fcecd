import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SearchField from '../../components/search/SearchField';
import SearchResults from '../../components/search/SearchResults';
import SearchSuggestions from '../../components/search/SearchSuggestions';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import QueryView from '../../components/ui/QueryView';
import { SCREEN_PADDING } from '../../constants/layout';
import { isSearchable } from '../../functions/shared/searchQuery';
import { useCities, useCurrentCity } from '../../hooks/useCities';
import { useSearch } from '../../hooks/useSearch';
import { setMapFocus } from '../../stores/mapFocusStore';
import { addRecentSearch } from '../../stores/recentSearchesStore';
import { getEnclosingBounds } from '../../utils/map/viewport';

/** Searches the city of the optional `cityId` param, which is the one on the map, or else the user's. */
export default function SearchScreen({ navigation, route }) {
  const insets = useSafeAreaInsets();
  const cityQuery = useCurrentCity();
  const city = useCities().data?.find(({ id }) => id === route.params?.cityId) ?? cityQuery.data;
  const [text, setText] = useState('');
  const query = text.trim();
  const search = useSearch(city?.id, query);

  function commitQuery() {
    Keyboard.dismiss();
    if (isSearchable(query)) addRecentSearch(query);
  }

  function selectQuery(suggestedQuery) {
    Keyboard.dismiss();
    setText(suggestedQuery);
  }

  function openBusiness(businessId) {
    commitQuery();
    navigation.navigate('Business', { businessId });
  }

  function showNeighborhood({ polygon }) {
    commitQuery();
    setMapFocus({ bounds: getEnclosingBounds(polygon) });
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  function renderContent() {
    if (!city) return <EmptyState icon="search" title="Nothing to search yet" message="Check back soon." />;
    if (!isSearchable(query)) {
      return <SearchSuggestions city={city} onSelectQuery={selectQuery} onSelectNeighborhood={showNeighborhood} />;
    }
    return (
      <SearchResults
        city={city}
        query={query}
        search={search}
        onSelectBusiness={openBusiness}
        onSelectNeighborhood={showNeighborhood}
      />
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top + 8 }]}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
        <SearchField
          autoFocus
          label="Search the city"
          placeholder="Place, deal or area"
          value={text}
          onChangeText={setText}
          onSubmitEditing={commitQuery}
          isLoading={search.isLoading}
          style={styles.field}
        />
      </View>
      <KeyboardAwareScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}
      >
        <QueryView query={cityQuery}>{renderContent}</QueryView>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    paddingLeft: 4,
    paddingRight: SCREEN_PADDING,
    paddingBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  field: { flex: 1 },
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: 10, gap: 20 },
});
