import { StyleSheet, View } from 'react-native';
import useExternalActions from '../../hooks/useExternalActions';
import Button from '../ui/Button';

/** A page's main action, `children`, beside Directions to `position`, which is left out when that is null. */
export default function ActionPair({ position, label, children }) {
  const { openDirections } = useExternalActions();
  return (
    <View style={styles.row}>
      <View style={styles.action}>{children}</View>
      {position && (
        <View style={styles.action}>
          <Button
            variant="secondary"
            icon="navigate"
            label="Directions"
            onPress={() => openDirections(position, label)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1, flexBasis: 130 },
});
