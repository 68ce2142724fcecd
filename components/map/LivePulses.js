import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { MARKER_RADIUS } from '../../constants/markers';
import { useTheme } from '../../contexts/ThemeContext';
import { toCoordinate } from '../../utils/map/viewport';

const MAX_PULSE_COUNT = 20;
const PULSE_DURATION_MS = 1800;
const PULSE_GROWTH = 0.9;
const RING_WIDTH = 8;

function Pulse({ x, y, radius, progress }) {
  const { colors } = useTheme();
  const outerRadius = radius + RING_WIDTH;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - progress.get()),
    transform: [{ scale: 1 + PULSE_GROWTH * progress.get() }],
  }));
  const frame = { left: x - outerRadius, top: y - outerRadius, width: 2 * outerRadius, height: 2 * outerRadius };
  return (
    <Animated.View
      style={[styles.ring, frame, { borderRadius: outerRadius, borderColor: colors.glow }, animatedStyle]}
    />
  );
}

function PulseOverlay({ mapRef, markers, selectedId, bounds, padding }) {
  const [pulses, setPulses] = useState([]);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) }), -1));
  }, [progress]);

  useEffect(() => {
    let isCurrent = true;
    const locateMarker = async (marker) => ({
      id: marker.id,
      ...(await mapRef.current.pointForCoordinate(toCoordinate(marker))),
    });
    Promise.all(markers.slice(0, MAX_PULSE_COUNT).map(locateMarker))
      // The call is rejected while the native map is detached. The markers still show that they are live.
      .catch(() => [])
      .then((newPulses) => isCurrent && setPulses(newPulses));
    return () => {
      isCurrent = false;
    };
  }, [mapRef, markers, bounds, padding]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {pulses.map(({ id, x, y }) => (
        <Pulse
          key={id}
          x={x}
          y={y}
          radius={MARKER_RADIUS[id === selectedId ? 'selected' : 'regular']}
          progress={progress}
        />
      ))}
    </View>
  );
}

/** Google draws a marker as a still bitmap, so the pulses of live `markers` are views over an idle map. */
export default function LivePulses({ isIdle, ...overlayProps }) {
  const isMotionReduced = useReducedMotion();
  return isIdle && !isMotionReduced && overlayProps.markers.length > 0 ? <PulseOverlay {...overlayProps} /> : null;
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
  ring: { position: 'absolute', borderWidth: RING_WIDTH },
});
