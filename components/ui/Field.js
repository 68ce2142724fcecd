import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import FieldMessage from './FieldMessage';

/** A label above any control, with its error, or else its hint, below. */
export default function Field({ label, hint, error, accessory, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.header}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {accessory}
      </View>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
