import { StyleSheet, View } from 'react-native';
import { CATEGORY_STYLES } from '../../constants/categories';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import Icon from './Icon';

const RINGS = [
  { size: 168, alpha: '10' },
  { size: 132, alpha: '16' },
  { size: 92, alpha: '24' },
];

const MARKERS = [
  { category: 'venue', position: { left: 4, top: 24 } },
  { category: 'bar', position: { right: 0, top: 44 }, isGlowing: true },
  { category: 'food_truck', position: { right: 32, bottom: 0 } },
];

export default function EmptyIllustration({ icon, hasMarkers }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      {RINGS.map(({ size, alpha }) => (
        <View
          key={size}
          style={[styles.ring, { width: size, height: size, backgroundColor: `${colors.brand}${alpha}` }]}
        />
      ))}
      <Icon name={icon} size={42} color="link" />
      {hasMarkers &&
        MARKERS.map(({ category, position, isGlowing }) => (
          <View
            key={category}
            style={[
              styles.marker,
              position,
              { backgroundColor: CATEGORY_STYLES[category].color, borderColor: colors.onBrand },
              isGlowing && { boxShadow: `0 0 12px 3px ${colors.glow}` },
            ]}
          >
            <Icon name={CATEGORY_STYLES[category].icon} size={16} color="onBrand" />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 172, height: 172, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADIUS.pill },
  marker: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
