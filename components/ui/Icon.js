import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../contexts/ThemeContext';

/** A decorative Ionicon. `color` is a theme color's name or a color value. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
}
