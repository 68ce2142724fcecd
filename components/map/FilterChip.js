import { toggleMapChip, useMapFilterStore } from '../../stores/mapFilterStore';
import Chip from '../ui/Chip';

/** Takes the fields of one entry of constants/mapChips.js. */
export default function FilterChip({ field, value, ...chipProps }) {
  const isSelected = useMapFilterStore((filters) => filters[field].includes(value));
  return <Chip isSelected={isSelected} onPress={() => toggleMapChip(field, value)} {...chipProps} />;
}
