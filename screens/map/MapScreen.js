import { StyleSheet, View } from 'react-native';
import CityMap from '../../components/map/CityMap';
import MapSkeleton from '../../components/map/MapSkeleton';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsAwaitingPosition, useLocationIntro } from '../../hooks/map/useLocationStartup';
import { useCurrentCity } from '../../hooks/useCities';

export default function MapScreen() {
  const { colors } = useTheme();
  const cityQuery = useCurrentCity();
  const isAwaitingPosition = useIsAwaitingPosition();
  useLocationIntro();

  function renderCity(city) {
    if (!city)
      return <EmptyState icon="map" title="No cities yet" message="Flambeau is on its way. Check back soon." />;
    return isAwaitingPosition ? <MapSkeleton /> : <CityMap currentCity={city} />;
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.mapLand }]}>
      <QueryView query={cityQuery} skeleton={<MapSkeleton />}>
        {renderCity}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
