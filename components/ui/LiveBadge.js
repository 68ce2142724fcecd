import { StyleSheet } from 'react-native';
import Badge from './Badge';

/** `isOverImage` centers the badge on its parent's lower edge, as on a map marker. */
export default function LiveBadge({ isOverImage, style }) {
  return (
    <Badge label="LIVE" color="onBrand" backgroundColor="liveBadge" style={[isOverImage && styles.overImage, style]} />
  );
}

const styles = StyleSheet.create({
  overImage: { position: 'absolute', bottom: -6, alignSelf: 'center' },
});
