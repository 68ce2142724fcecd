import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { isInBounds } from '../../functions/shared/geo';
import { useLocationPermission } from '../../hooks/useLocation';
import { playSelectionHaptic } from '../../utils/haptics';
import { getExpansionZoom, listMarkerIdsAt, selectAnnotations } from '../../utils/map/annotations';
import LivePulses from './LivePulses';
import MapMarker from './MapMarker';
import ThemedMap from './ThemedMap';

const MIN_ZOOM = 3;
const MAX_ZOOM = 20;

/** The map with its markers, clusters and pulses. `onSelect` receives the IDs of the markers at one position. */
export default function MarkerMap({ mapRef, camera, layout, markers, selectedId, onSelect, onDeselect }) {
  const { width, height } = useWindowDimensions();
  const { permission } = useLocationPermission();
  const { bounds, zoom, moveTo } = camera;

  const annotations = useMemo(
    () => selectAnnotations(markers, { bounds, zoom, screenSize: { width, height }, selectedId }),
    [markers, bounds, zoom, width, height, selectedId],
  );
  const liveMarkers = useMemo(
    () => markers.filter((marker) => marker.state === 'live' && isInBounds(marker, bounds)),
    [markers, bounds],
  );

  // A ref keeps the press handler the same while the camera moves, so that no marker renders again.
  const viewRef = useRef(null);
  useLayoutEffect(() => {
    viewRef.current = { zoom, size: layout.visibleSize, markers };
  });

  const handleMarkerPress = useCallback(
    (annotation) => {
      const expansionZoom = getExpansionZoom(annotation.markers, viewRef.current);
      playSelectionHaptic();
      moveTo(annotation, expansionZoom);
      onSelect(expansionZoom === null ? listMarkerIdsAt(annotation, viewRef.current.markers) : []);
    },
    [moveTo, onSelect],
  );

  return (
    <>
      <ThemedMap
        ref={mapRef}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        moveOnMarkerPress={false}
        showsUserLocation={permission === 'granted'}
        onPress={onDeselect}
        style={StyleSheet.absoluteFill}
        {...camera.mapProps}
      >
        {annotations.map((annotation) => (
          <MapMarker key={annotation.id} annotation={annotation} onPress={handleMarkerPress} />
        ))}
      </ThemedMap>
      <LivePulses
        mapRef={mapRef}
        isIdle={camera.isIdle}
        markers={liveMarkers}
        selectedId={selectedId}
        bounds={bounds}
        padding={layout.padding}
      />
    </>
  );
}
