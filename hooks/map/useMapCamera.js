import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getCenter, isInBounds } from '../../functions/shared/geo';
import { useMapFocusStore } from '../../stores/mapFocusStore';
import {
  getBoundsAtZoom,
  getBoundsCenter,
  getZoom,
  getZoomToFit,
  toBounds,
  toCoordinate,
  toRegion,
} from '../../utils/map/viewport';
import useIsOnline from '../useIsOnline';
import { useUserPosition } from '../useLocation';
import { useSavedMapArea } from './useMapBusinesses';

const DEFAULT_ZOOM = 15.5;
const MAX_FOCUS_ZOOM = 17;
const ANIMATION_DURATION_MS = 400;

// react-native-maps replaces a duration of 0 with its default.
const REDUCED_MOTION_DURATION_MS = 1;

/**
 * Points the camera at the user, or else at the center of `currentCity`, until a gesture or a request
 * moves it. An offline start shows the saved area instead. `layout` comes from `useMapLayout`.
 */
export default function useMapCamera(mapRef, currentCity, { padding, visibleSize }) {
  const position = useUserPosition();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const savedBounds = useSavedMapArea().data?.bounds;
  const focus = useMapFocusStore((state) => state.focus);

  // `mode` is 'start', 'home', 'free' (after a gesture), or 'fixed' with a `target` of `{ lat, lng, zoom }`.
  const [request, setRequest] = useState({ mode: 'start' });
  const moveTo = useCallback(({ lat, lng }, zoom) => setRequest({ mode: 'fixed', target: { lat, lng, zoom } }), []);

  const [handled, setHandled] = useState({ cityId: currentCity.id, focus: null });
  if (handled.cityId !== currentCity.id || handled.focus !== focus) {
    setHandled({ cityId: currentCity.id, focus });
    if (focus && focus !== handled.focus) {
      moveTo(getBoundsCenter(focus.bounds), Math.min(getZoomToFit(focus.bounds, visibleSize), MAX_FOCUS_ZOOM));
    } else if (request.mode !== 'start') {
      setRequest({ mode: 'home' });
    }
  }

  function getTarget() {
    if (request.mode === 'free') return {};
    if (request.mode === 'fixed') return request.target;
    if (request.mode === 'start' && !isOnline && savedBounds) {
      return { ...getBoundsCenter(savedBounds), zoom: getZoom(savedBounds, visibleSize.width) };
    }
    const isInCity = position && isInBounds(position, currentCity.bounds);
    return { ...(isInCity ? position : getCenter(currentCity)), zoom: DEFAULT_ZOOM };
  }

  const { lat, lng, zoom } = getTarget();
  const [initialBounds] = useState(() => getBoundsAtZoom({ lat, lng }, zoom, visibleSize));
  const [bounds, setBounds] = useState(initialBounds);
  const [isReady, setIsReady] = useState(false);
  const [isMoving, setIsMoving] = useState(false);

  // Android cancels a camera animation when the padding changes, so a new padding repeats the request.
  useEffect(() => {
    if (!isReady || !isFocused || lat === undefined) return;
    mapRef.current.animateCamera(
      { center: toCoordinate({ lat, lng }), ...(zoom && { zoom }) },
      { duration: isMotionReduced ? REDUCED_MOTION_DURATION_MS : ANIMATION_DURATION_MS },
    );
  }, [mapRef, isReady, isFocused, isMotionReduced, lat, lng, zoom, padding]);

  return {
    bounds,
    zoom: getZoom(bounds, visibleSize.width),
    isIdle: isReady && isFocused && !isMoving,
    moveTo,
    moveHome: () => setRequest({ mode: 'home' }),
    mapProps: {
      initialRegion: toRegion(initialBounds),
      mapPadding: padding,
      onMapReady: () => setIsReady(true),
      onRegionChangeStart(_region, { isGesture }) {
        setIsMoving(true);
        if (isGesture) setRequest({ mode: 'free' });
      },
      onRegionChangeComplete(region) {
        setIsMoving(false);
        // A map that has not been laid out reports an empty region.
        if (region.latitudeDelta > 0 && region.longitudeDelta > 0) setBounds(toBounds(region));
      },
    },
  };
}
