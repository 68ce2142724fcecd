import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Dimensions, Pressable, View } from 'react-native';
import { getZoom, toBounds } from '../../utils/map/viewport';

const TEST_ID = 'map';

/** Called with the accessibility label each time a marker renders. */
export const recordMarkerRender = jest.fn();

function applyCamera(region, { center, zoom }) {
  const scale = zoom ? 2 ** (getZoom(toBounds(region), Dimensions.get('window').width) - zoom) : 1;
  return { ...center, latitudeDelta: region.latitudeDelta * scale, longitudeDelta: region.longitudeDelta * scale };
}

/** The part of react-native-maps' MapView that the app uses. The camera moves without animation. */
function TestMapView({
  ref,
  initialRegion,
  onMapReady,
  onPress,
  onRegionChangeStart,
  onRegionChangeComplete,
  children,
}) {
  const [region, setRegion] = useState(initialRegion);

  function moveCamera(newRegion, isGesture) {
    onRegionChangeStart?.(region, { isGesture });
    setRegion(newRegion);
    onRegionChangeComplete?.(newRegion, { isGesture });
  }

  useImperativeHandle(ref, () => ({
    animateToRegion: (newRegion) => moveCamera(newRegion, false),
    animateCamera: (camera) => moveCamera(applyCamera(region, camera), false),
    pointForCoordinate: async () => ({ x: 0, y: 0 }),
  }));

  const reportReady = useEffectEvent(() => onMapReady?.());
  useEffect(() => {
    reportReady();
  }, []);

  return (
    <View
      testID={TEST_ID}
      region={region}
      onPan={(changes) => moveCamera({ ...region, ...changes }, true)}
      onMapPress={onPress}
    >
      {children}
    </View>
  );
}

function TestMarker({ accessibilityLabel, accessibilityRole, coordinate, onPress }) {
  recordMarkerRender(accessibilityLabel);
  return (
    <Pressable role={accessibilityRole} aria-label={accessibilityLabel} coordinate={coordinate} onPress={onPress} />
  );
}

export const testMaps = { MapView: TestMapView, Marker: TestMarker, provider: 'google' };

// The last map is on the topmost screen.
async function findMap() {
  return (await screen.findAllByTestId(TEST_ID)).at(-1);
}

/** Resolves to the `{ lat, lng }` at the center of the map. */
export async function findMapCenter() {
  const { latitude, longitude } = (await findMap()).props.region;
  return { lat: latitude, lng: longitude };
}

/** Drags the map to a position. `deltas` (`latitudeDelta`, `longitudeDelta`) also zooms it. */
export async function panMap({ lat, lng }, deltas) {
  const map = await findMap();
  act(() => map.props.onPan({ latitude: lat, longitude: lng, ...deltas }));
}

export async function pressMap({ lat, lng }) {
  fireEvent(await findMap(), 'mapPress', { nativeEvent: { coordinate: { latitude: lat, longitude: lng } } });
}
