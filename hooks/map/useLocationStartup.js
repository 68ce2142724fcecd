import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { useLocationPermission, useUserPosition } from '../useLocation';

const POSITION_TIMEOUT_MS = 1000;

/** Opens the screen that explains location, once per device, before the system has asked. */
export function useLocationIntro() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { permission } = useLocationPermission();
  const hasSeenIntro = usePreferencesStore((state) => state.hasSeenLocationIntro);

  useEffect(() => {
    if (!isFocused || hasSeenIntro || permission !== 'undetermined') return;
    updatePreferences({ hasSeenLocationIntro: true });
    navigation.navigate('LocationIntro');
  }, [navigation, isFocused, hasSeenIntro, permission]);
}

/** True while the first position may be about to arrive, so that the map does not load an area only to leave it. */
export function useIsAwaitingPosition() {
  const { permission } = useLocationPermission();
  const position = useUserPosition();
  const [isAwaiting, setIsAwaiting] = useState(true);
  if (isAwaiting && permission !== null && (permission !== 'granted' || position)) setIsAwaiting(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsAwaiting(false), POSITION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isAwaiting;
}
