import { useTheme } from '../../contexts/ThemeContext';
import { toggleMapChip, useMapFilterStore } from '../../stores/mapFilterStore';
import Chip from '../ui/Chip';

/** Takes the fields of one entry of constants/mapChips.js. */
export default function FilterChip({ field, value, iconColor, darkIconColor = iconColor, ...chipProps }) {
  const { isDark } = useTheme();
  const isSelected = useMapFilterStore((filters) => filters[field].includes(value));
  return (
    <Chip
      iconColor={isDark ? darkIconColor : iconColor}
      isSelected={isSelected}
      onPress={() => toggleMapChip(field, value)}
      {...chipProps}
    />
  );
}
