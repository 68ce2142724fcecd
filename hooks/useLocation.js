import { useEffect } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { setLocationPermission, setUserPosition, useLocationStore } from '../stores/locationStore';
import useIsForeground from './useIsForeground';

/** Returns `{ lat, lng }`, or null while the position is unknown or not permitted. */
export function useUserPosition() {
  return useLocationStore((state) => state.position);
}

export function useLocationPermission() {
  const { location } = useDependencies();
  const permission = useLocationStore((state) => state.permission);

  async function requestPermission() {
    const newPermission = await location.requestPermission();
    setLocationPermission(newPermission);
    return newPermission;
  }

  return { permission, requestPermission };
}

/** Keeps the location store current, in the foreground only. */
export function useLocationUpdates() {
  const { location } = useDependencies();
  const isForeground = useIsForeground();
  const isGranted = useLocationStore((state) => state.permission === 'granted');

  useEffect(() => {
    if (isForeground) location.getPermission().then(setLocationPermission);
  }, [location, isForeground]);

  useEffect(() => {
    if (!isForeground || !isGranted) return undefined;
    // The watch is rejected when the device's location service is off, which users fix in Settings too.
    const watchPromise = location.watchPosition(setUserPosition).catch(() => setLocationPermission('denied'));
    return () => {
      watchPromise.then((stopWatching) => stopWatching?.());
    };
  }, [location, isForeground, isGranted]);
}
