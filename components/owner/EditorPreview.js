import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText';

/** Labels `children` as the public rendering of an editor's current values. */
export default function EditorPreview({ children }) {
  return (
    <View style={styles.preview}>
      <AppText role="heading" variant="overline" color="textMuted">
        What people will see
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 8 },
});
