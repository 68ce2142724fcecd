import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatDate } from '../../functions/shared/cityTime';
import { formatClockTime } from '../../functions/shared/formatting';
import DateTimeDialog from './DateTimeDialog';
import PickerField from './PickerField';

/** `mode` is 'date' or 'time', and `value` a 'YYYY-MM-DD' or 'HH:mm' string on the city's wall clock. */
export default function DateTimeField({ mode, value, minDate, maxDate, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handlePick(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerField
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={mode === 'date' ? formatDate(value, 'ddd, MMM D') : formatClockTime(value)}
        onPress={openPicker}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimeDialog
          title={fieldProps.label}
          mode={mode}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onPick={handlePick}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
