import * as Location from 'expo-location';

const UPDATE_DISTANCE_METERS = 50;

function toPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** A permission is 'undetermined', 'granted' or 'denied'. A position is `{ lat, lng }`. */
export const location = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getPosition: async () => toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),

  /** Resolves to a function that stops the updates. */
  async watchPosition(onPosition) {
    const lastKnown = await Location.getLastKnownPositionAsync();
    if (lastKnown) onPosition(toPosition(lastKnown));
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.Balanced, distanceInterval: UPDATE_DISTANCE_METERS },
      (update) => onPosition(toPosition(update)),
    );
    return () => subscription.remove();
  },
};
