import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import Touchable from './Touchable';

/** A surface, pressable when given `onPress`. `isList` trims the padding for rows that have their own. */
export default function Card({ isList, style, ...viewProps }) {
  const { colors } = useTheme();
  const Container = viewProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        isList && styles.list,
        { backgroundColor: colors.surface, boxShadow: colors.cardShadow },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.medium, padding: 16 },
  list: { paddingVertical: 6, paddingHorizontal: 14 },
});
