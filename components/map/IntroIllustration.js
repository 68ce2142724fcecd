import { Image, StyleSheet, View } from 'react-native';
import { MARKER_IMAGES } from '../../assets/markers';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import Icon from '../ui/Icon';

const RING_SCALES = [1, 0.7, 0.42];

// Below this size, markers at full scale overlap the center.
const MIN_FULL_SCALE_SIZE = 220;

// `x` and `y` are fractions of the illustration's size, from its center.
const MARKERS = [
  { name: 'bar_live_selected', x: 0.27, y: -0.25 },
  { name: 'venue_active', x: -0.33, y: -0.19 },
  { name: 'food_truck_active', x: -0.2, y: 0.31 },
  { name: 'restaurant_scheduled', x: 0.39, y: 0.27 },
];

/** The user's position among markers, for a violet background. */
export default function IntroIllustration({ size }) {
  const { colors } = useTheme();
  const markerScale = Math.min(size / MIN_FULL_SCALE_SIZE, 1);
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      {RING_SCALES.map((scale) => (
        <View key={scale} style={[styles.ring, { width: size * scale, height: size * scale }]} />
      ))}
      <View
        style={[styles.centered, styles.user, { backgroundColor: colors.onBrand, transform: [{ scale: markerScale }] }]}
      >
        <Icon name="navigate" size={24} color="brand" />
      </View>
      {MARKERS.map(({ name, x, y }) => (
        <Image
          key={name}
          source={MARKER_IMAGES[name]}
          style={[
            styles.marker,
            { transform: [{ translateX: x * size }, { translateY: y * size }, { scale: markerScale }] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: 'rgba(255, 255, 255, 0.08)' },
  user: { width: 52, height: 52, borderRadius: RADIUS.pill },
  marker: { position: 'absolute' },
});
