import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../../constants/layout';
import useMapCamera from '../../hooks/map/useMapCamera';
import useMapContent from '../../hooks/map/useMapContent';
import useMapLayout, { CONTROL_GAP } from '../../hooks/map/useMapLayout';
import useMarkerSelection from '../../hooks/map/useMarkerSelection';
import { countActiveFilters } from '../../utils/map/filters';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import MapBanners from './MapBanners';
import MapFilterRows from './MapFilterRows';
import MapSearchBar from './MapSearchBar';
import MarkerMap from './MarkerMap';
import NoResults from './NoResults';
import PreviewCard from './PreviewCard';
import ResultsSheet from './ResultsSheet';

/** The map, its controls, and the results sheet or the selected marker's card. It starts in `currentCity`. */
export default function CityMap({ currentCity }) {
  const mapRef = useRef(null);
  const selection = useMarkerSelection();
  const layout = useMapLayout(selection.hasSelection);
  const camera = useMapCamera(mapRef, currentCity, layout);
  const content = useMapContent(currentCity, camera);
  const { city, timezone, filters, markers, userPosition } = content;

  const selectedMarkers = selection.selectedIds.flatMap((selectedId) => markers.filter(({ id }) => id === selectedId));
  const pageIndex = selection.pageIndex % selectedMarkers.length;
  const selectedMarker = selectedMarkers[pageIndex];
  if (selection.hasSelection && !selectedMarker) selection.clearSelection();

  return (
    <>
      <MarkerMap
        mapRef={mapRef}
        camera={camera}
        layout={layout}
        markers={markers}
        selectedId={selectedMarker?.id}
        onSelect={selection.selectMarkerIds}
        onDeselect={selection.clearSelection}
      />
      <View
        onLayout={({ nativeEvent }) => layout.controls.onHeightChange(Math.round(nativeEvent.layout.height))}
        style={[styles.controls, { top: layout.controls.top }]}
      >
        <MapSearchBar
          cityId={(city ?? currentCity).id}
          timezone={timezone}
          activeFilterCount={countActiveFilters(filters)}
        />
        {layout.controls.hasFilterRows && <MapFilterRows filters={filters} timezone={timezone} />}
        {layout.controls.hasFilterRows && <MapBanners query={content.query} />}
      </View>
      {selectedMarker ? (
        <PreviewCard
          marker={selectedMarker}
          userPosition={userPosition}
          layout={layout.card}
          onClose={selection.clearSelection}
          pager={
            selectedMarkers.length > 1 && (
              <Chip
                isRaised
                icon="layers"
                label={`Next · ${pageIndex + 1}/${selectedMarkers.length}`}
                aria-label={`Next place here, showing ${pageIndex + 1} of ${selectedMarkers.length}`}
                onPress={selection.showNextPage}
              />
            )
          }
        />
      ) : (
        <ResultsSheet
          content={content}
          layout={layout.sheet}
          accessory={<IconButton variant="raised" icon="navigate" label="Recenter" onPress={camera.moveHome} />}
          emptyState={<NoResults content={content} homeCityName={currentCity.name} onMoveHome={camera.moveHome} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    paddingHorizontal: SCREEN_PADDING,
    gap: CONTROL_GAP,
    pointerEvents: 'box-none',
  },
});
