import { StyleSheet, View } from 'react-native';
import { darkColors } from '../../constants/colors';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

// Extends one line of text to the 44-point touch target.
const HIT_SLOP = 12;

/** A `{ label, color }` status on a CoverHero. With `onPress`, it expands and collapses something below. */
export default function HeroStatus({ status, isExpanded, onPress, ...touchableProps }) {
  const color = darkColors[status.color];
  const label = (
    <AppText variant="label" style={[styles.label, { color }]}>
      {status.label}
    </AppText>
  );
  if (!onPress) return <View style={styles.row}>{label}</View>;
  return (
    <Touchable aria-expanded={isExpanded} hitSlop={HIT_SLOP} onPress={onPress} style={styles.row} {...touchableProps}>
      {label}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
