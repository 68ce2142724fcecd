import { StyleSheet, View } from 'react-native';
import ColumnRow from './ColumnRow';
import FieldMessage from './FieldMessage';

/** Two fields side by side, with one `error` or `hint` across their full width. */
export default function FieldPair({ hint, error, children }) {
  return (
    <View style={styles.pair}>
      <ColumnRow>{children}</ColumnRow>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 6 },
});
