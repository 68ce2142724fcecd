import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

export default function Section({ title, accessory, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
