import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MONDAY_FIRST_DAYS, formatCount } from '../../functions/shared/formatting';
import { WEEKDAY_LABELS } from '../../functions/shared/labels';
import Button from '../ui/Button';
import ChipGroup from '../ui/ChipGroup';
import Dialog from '../ui/Dialog';

/** `onCopy` receives the weekdays that should get the hours of `sourceDay`. */
export default function CopyHoursDialog({ sourceDay, onCopy, onDismiss }) {
  const [targetDays, setTargetDays] = useState([]);
  const otherDays = MONDAY_FIRST_DAYS.filter((day) => day !== sourceDay);

  function toggleDay(day) {
    setTargetDays(targetDays.includes(day) ? targetDays.filter((other) => other !== day) : [...targetDays, day]);
  }

  return (
    <Dialog title={`Copy ${WEEKDAY_LABELS[sourceDay]}’s hours`} onDismiss={onDismiss}>
      <View style={styles.days}>
        <ChipGroup
          options={otherDays.map((day) => ({ value: day, label: WEEKDAY_LABELS[day], style: styles.chip }))}
          selectedValues={targetDays}
          onToggle={toggleDay}
        />
      </View>
      {targetDays.length > 0 ? (
        <Button label={`Copy to ${formatCount(targetDays.length, 'day')}`} onPress={() => onCopy(targetDays)} />
      ) : (
        <Button label="Copy to every day" onPress={() => onCopy(otherDays)} />
      )}
      <Button label="Cancel" variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  days: { marginVertical: 8 },
  chip: { flexGrow: 1, flexBasis: '40%' },
});
