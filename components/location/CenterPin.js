import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import Icon from '../ui/Icon';

const HEAD_SIZE = 44;
const STEM_HEIGHT = 16;

/** A pin whose tip is at the center of its parent, the map. */
export default function CenterPin() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={[styles.halo, { backgroundColor: `${colors.brand}38` }]} />
      <View style={styles.pin}>
        <View
          style={[
            styles.head,
            { backgroundColor: colors.brand, borderColor: colors.onBrand, boxShadow: colors.raisedShadow },
          ]}
        >
          <Icon name="flame" color="onBrand" />
        </View>
        <View style={[styles.stem, { backgroundColor: colors.link }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  halo: { position: 'absolute', width: 26, height: 26, borderRadius: 13 },
  pin: { alignItems: 'center', marginBottom: HEAD_SIZE + STEM_HEIGHT },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderRadius: HEAD_SIZE / 2,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stem: { width: 3, height: STEM_HEIGHT, borderBottomLeftRadius: 2, borderBottomRightRadius: 2 },
});
