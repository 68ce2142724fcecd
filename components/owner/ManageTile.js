import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';

// Below this window width, divided by the font scale, the text does not fit beside the icon.
const MIN_INLINE_WIDTH = 355;
const MIN_TILE_WIDTH = 110;

/** Half of a row in the dashboard's grid, or a whole row at a large font scale. */
export default function ManageTile({ icon, color, title, summary, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  return (
    <Card
      aria-label={`${title}, ${summary}`}
      onPress={onPress}
      style={[styles.tile, isInline && styles.inline, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="detail" color="textMuted">
          {summary}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', padding: 12, paddingRight: 8, gap: 10 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
