import { StyleSheet, View } from 'react-native';
import Button from '../ui/Button';
import DateTimeField from '../ui/DateTimeField';
import FieldPair from '../ui/FieldPair';

function getHint({ open, close }) {
  if (open === close) return 'Open 24 hours';
  return close < open && close !== '00:00' ? 'Closes the next day' : null;
}

/** One opening period. Without `onRemove` it cannot be removed. */
export default function PeriodFields({ period, index, onChange, onRemove }) {
  const [openLabel, closeLabel] = index === 0 ? ['Opens', 'Closes'] : ['Reopens', 'Closes again'];
  return (
    <View>
      <FieldPair hint={getHint(period)}>
        <DateTimeField
          mode="time"
          label={openLabel}
          value={period.open}
          onChange={(open) => onChange({ ...period, open })}
        />
        <DateTimeField
          mode="time"
          label={closeLabel}
          value={period.close}
          onChange={(close) => onChange({ ...period, close })}
        />
      </FieldPair>
      {onRemove && (
        <Button isCompact variant="dangerText" label="Remove these hours" onPress={onRemove} style={styles.remove} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  remove: { alignSelf: 'flex-start', marginLeft: -14, marginBottom: -8 },
});
