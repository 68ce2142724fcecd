import moment from 'moment';
import TextField from '../../components/ui/TextField';
import { useState } from 'react';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Takes typed text and, like the native picker, reports a Date in the device's timezone. */
export default function FakeDateTimePicker({ mode, value, onValueChange }) {
  const [text, setText] = useState(() => moment(value).format(PATTERNS[mode]));

  function handleChangeText(newText) {
    setText(newText);
    const picked = moment(newText, PATTERNS[mode], true);
    if (!picked.isValid()) return;
    const unchangedFields =
      mode === 'date'
        ? { hour: value.getHours() }
        : { year: value.getFullYear(), month: value.getMonth(), date: value.getDate() };
    onValueChange({}, picked.set(unchangedFields).toDate());
  }

  return <TextField label="System picker" value={text} onChangeText={handleChangeText} />;
}
