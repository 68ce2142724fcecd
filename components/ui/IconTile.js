import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import Icon from './Icon';

const TINT_ALPHA = '24';

/** An icon on a tint of its own color. `color` is a theme color's name or a six-digit hex value. */
export default function IconTile({ icon, color = 'link', size = 40 }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: `${colors[color] ?? color}${TINT_ALPHA}` }]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.small, alignItems: 'center', justifyContent: 'center' },
});
