import DateTimeField from '../ui/DateTimeField';
import FieldPair from '../ui/FieldPair';

/** The `start` and `end` times of a special or a popup. An earlier end is on the next day. */
export default function TimeRangeFields({ form, hint }) {
  const { values, errors, changeValues } = form;
  return (
    <FieldPair error={errors.end} hint={values.end < values.start ? 'Ends the next day' : hint}>
      <DateTimeField
        mode="time"
        label="Start time"
        value={values.start}
        onChange={(start) => changeValues({ start })}
      />
      <DateTimeField
        mode="time"
        label="End time"
        hasError={Boolean(errors.end)}
        value={values.end}
        onChange={(end) => changeValues({ end })}
      />
    </FieldPair>
  );
}
