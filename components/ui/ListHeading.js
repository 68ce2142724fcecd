import { StyleSheet } from 'react-native';
import AppText from './AppText';

/** A section's heading as a row of a FlashList, which has no `gap`. */
export default function ListHeading({ title, color }) {
  return (
    <AppText role="heading" variant="section" color={color} style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 10, paddingHorizontal: 4 },
});
