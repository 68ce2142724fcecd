import moment from 'moment';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';
import Button from './Button';
import Dialog from './Dialog';

// The native picker works in the phone's timezone, and only its wall-clock fields are read back.
// A fixed day for times and noon for dates keep the phone's own DST changes out of the result.
const MODES = {
  date: { pattern: 'YYYY-MM-DD', toDate: (date) => moment(`${date}T12:00`).toDate(), iosDisplay: 'inline' },
  time: { pattern: 'HH:mm', toDate: (time) => moment(`2001-01-15T${time}`).toDate(), iosDisplay: 'spinner' },
};

/**
 * Android's picker resets to `value` whenever a callback's identity changes, which a re-render by
 * the clock or a listener would cause. It therefore keeps the props of its first render.
 */
function AndroidPicker(props) {
  const { DateTimePicker } = useDependencies();
  const [initialProps] = useState(props);
  return <DateTimePicker {...initialProps} />;
}

/** Picks a 'YYYY-MM-DD' date or an 'HH:mm' time, according to `mode`, with the system's picker. */
export default function DateTimeDialog({ title, mode, value, minDate, maxDate, onPick, onDismiss }) {
  const { DateTimePicker } = useDependencies();
  const { colors, isDark } = useTheme();
  const { pattern, toDate, iosDisplay } = MODES[mode];
  // iOS displays `minDate` in place of an earlier `value` without reporting a change.
  const [draft, setDraft] = useState(() => toDate(minDate && value < minDate ? minDate : value));
  const pickDate = (date) => onPick(moment(date).format(pattern));
  const pickerProps = {
    mode,
    value: draft,
    minimumDate: minDate && moment(minDate).toDate(),
    maximumDate: maxDate && moment(maxDate).endOf('day').toDate(),
  };

  // Android's picker is a dialog with its own buttons. On iOS it is a view that needs them.
  if (Platform.OS === 'android') {
    return <AndroidPicker {...pickerProps} onValueChange={(event, date) => pickDate(date)} onDismiss={onDismiss} />;
  }
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        display={iosDisplay}
        accentColor={colors.link}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(event, date) => setDraft(date)}
        style={styles.iosPicker}
      />
      <Button label="Done" onPress={() => pickDate(draft)} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The system's calendar has its own margins, and needs the dialog's padding for its seven columns.
  iosPicker: { marginHorizontal: -12 },
});
