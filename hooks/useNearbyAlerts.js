import { useEffect } from 'react';
import { useNowMs } from '../contexts/ClockContext';
import { HOUR_MS } from '../functions/shared/durations';
import { updateLastLocation } from '../services/profileService';
import useIsForeground from './useIsForeground';
import useIsOnline from './useIsOnline';
import { useLocationPermission, useUserPosition } from './useLocation';
import useNotificationPermission from './useNotificationPermission';
import { useProfile, useUpdateProfile } from './useProfile';
import { useUserId } from './useSession';
import useWrite from './useWrite';

// Three decimals are about 100 m.
function roundCoordinate(degrees) {
  return Math.round(degrees * 1000) / 1000;
}

/** Stores an opted-in member's rounded position when it changes, and hourly, in the foreground only. */
export function useNearbyLocationSync() {
  const userId = useUserId();
  const position = useUserPosition();
  const isOptedIn = useProfile().data?.notifyNearby === true;
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const hourIndex = Math.floor(useNowMs() / HOUR_MS);
  const { mutate: storeLocation } = useWrite((firebase, location) => updateLastLocation(firebase, userId, location));

  const shouldStore = isOptedIn && isForeground && isOnline && position !== null;
  const lat = position && roundCoordinate(position.lat);
  const lng = position && roundCoordinate(position.lng);
  useEffect(() => {
    if (shouldStore) storeLocation({ lat, lng });
  }, [shouldStore, lat, lng, hourIndex, storeLocation]);
}

/** Opting in asks for the two permissions that alerts need. Opting out deletes the stored position. */
export function useNearbyAlertsSetting() {
  const isOptedIn = useProfile().data?.notifyNearby === true;
  const location = useLocationPermission();
  const notifications = useNotificationPermission();
  const { mutate: updateProfile, error } = useUpdateProfile();

  async function setOptedIn(shouldOptIn) {
    updateProfile(shouldOptIn ? { notifyNearby: true } : { notifyNearby: false, lastLocation: null });
    if (!shouldOptIn) return;
    await location.requestPermission();
    await notifications.requestPermission();
  }

  return { isOptedIn, setOptedIn, error, isLocationMissing: isOptedIn && location.permission === 'denied' };
}
