import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import FieldMessage from '../ui/FieldMessage';

/** Two fields side by side, with one `error` or `hint` across their full width. */
export default function FieldPair({ hint, error, children }) {
  return (
    <View style={styles.pair}>
      <View style={styles.row}>
        {Children.map(children, (field) => (
          <View style={styles.column}>{field}</View>
        ))}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 6 },
  row: { flexDirection: 'row', gap: 10 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
