import maplibre from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserPosition } from '../../hooks/useLocation';
import { buildBaseMapStyle, loadBaseMap } from './map/baseMapStyle';
import PreviewMarker, { MapContext } from './map/PreviewMarker';

function toLngLatBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return [
    [longitude - longitudeDelta / 2, latitude - latitudeDelta / 2],
    [longitude + longitudeDelta / 2, latitude + latitudeDelta / 2],
  ];
}

// Google reports the region inside the padding.
function getRegion(map) {
  const { top, right, bottom, left } = map.getPadding();
  const { clientWidth, clientHeight } = map.getContainer();
  const northWest = map.unproject([left, top]);
  const southEast = map.unproject([clientWidth - right, clientHeight - bottom]);
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: (northWest.lng + southEast.lng) / 2,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

function UserLocationDot() {
  const position = useUserPosition();
  if (!position) return null;
  return (
    <PreviewMarker coordinate={{ latitude: position.lat, longitude: position.lng }}>
      <View style={styles.userLocation} />
    </PreviewMarker>
  );
}

/** The part of react-native-maps' MapView that the app uses, drawn by MapLibre from local GeoJSON. */
function PreviewMapView({ ref, customMapStyle, mapPadding, showsUserLocation, style, children, ...props }) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const { top = 0, right = 0, bottom = 0, left = 0 } = mapPadding ?? {};

  const reportMove = useEffectEvent((handlerName, { target, originalEvent }) => {
    // A map on a hidden screen has no size, and so no region.
    if (target.getContainer().clientWidth > 0) {
      props[handlerName]?.(getRegion(target), { isGesture: Boolean(originalEvent) });
    }
  });

  const reportPress = useEffectEvent(({ target, lngLat, originalEvent }) => {
    if (originalEvent.target !== target.getCanvas()) return;
    props.onPress?.({ nativeEvent: { coordinate: { latitude: lngLat.lat, longitude: lngLat.lng } } });
  });

  const createMap = useEffectEvent(() => {
    const newMap = new maplibre.Map({
      container: containerRef.current,
      style: buildBaseMapStyle(customMapStyle),
      interactive: props.scrollEnabled !== false,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
    });
    newMap.setPadding({ top, right, bottom, left });
    newMap.fitBounds(toLngLatBounds(props.initialRegion), { animate: false });
    newMap.on('movestart', (event) => reportMove('onRegionChangeStart', event));
    newMap.on('moveend', (event) => reportMove('onRegionChangeComplete', event));
    newMap.on('click', (event) => reportPress(event));
    return newMap;
  });

  const reportReady = useEffectEvent(() => props.onMapReady?.());

  useEffect(() => {
    const newMap = createMap();
    const frameId = requestAnimationFrame(() => setMap(newMap));
    return () => {
      cancelAnimationFrame(frameId);
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    if (map) loadBaseMap().then((baseMap) => map.setStyle(buildBaseMapStyle(customMapStyle, baseMap)));
  }, [map, customMapStyle]);

  useEffect(() => {
    if (!map) return undefined;
    // Setting the padding would stop a camera animation.
    const applyPadding = () => map.setPadding({ top, right, bottom, left });
    if (map.isMoving()) map.once('moveend', applyPadding);
    else applyPadding();
    return () => map.off('moveend', applyPadding);
  }, [map, top, right, bottom, left]);

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: (region, duration = 500) => map?.fitBounds(toLngLatBounds(region), { duration, linear: true }),
      // MapLibre's tiles are twice the size of Google's, so its zoom levels are one lower.
      animateCamera: ({ center, zoom }, { duration = 500 } = {}) =>
        map?.easeTo({ center: [center.longitude, center.latitude], duration, ...(zoom && { zoom: zoom - 1 }) }),
      pointForCoordinate: async ({ latitude, longitude }) => map.project([longitude, latitude]),
    }),
    [map],
  );

  useEffect(() => {
    if (map) reportReady();
  }, [map]);

  return (
    <View style={style}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      {map && (
        <MapContext value={map}>
          {showsUserLocation && <UserLocationDot />}
          {children}
        </MapContext>
      )}
    </View>
  );
}

export const previewMaps = { MapView: PreviewMapView, Marker: PreviewMarker, provider: 'google' };

const styles = StyleSheet.create({
  userLocation: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#2F80F5',
    boxShadow: '0 0 0 9px rgba(47, 128, 245, 0.2)',
  },
});
