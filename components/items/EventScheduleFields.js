import { useState } from 'react';
import { MINUTE_MS } from '../../functions/shared/durations';
import { formatDuration } from '../../functions/shared/formatting';
import { getDurationMs, inferEndDate, moveScheduleStart } from '../../utils/schedules';
import DateTimeField from '../ui/DateTimeField';
import FieldPair from '../ui/FieldPair';

/** The end moves with the start, and its date follows from its time until the owner picks one. */
export default function EventScheduleFields({ form, minDate, timezone }) {
  const { values, errors, changeValues } = form;
  const [hasPickedEndDate, setHasPickedEndDate] = useState(values.endDate !== inferEndDate(values));
  const durationMinutes = getDurationMs(values, timezone) / MINUTE_MS;

  function changeEndDate(endDate) {
    setHasPickedEndDate(true);
    changeValues({ endDate });
  }

  function changeEndTime(endTime) {
    changeValues({ endTime, endDate: hasPickedEndDate ? values.endDate : inferEndDate({ ...values, endTime }) });
  }

  return (
    <>
      <FieldPair>
        <DateTimeField
          mode="date"
          label="Start date"
          value={values.startDate}
          minDate={minDate}
          onChange={(startDate) => changeValues(moveScheduleStart(values, { startDate }))}
        />
        <DateTimeField
          mode="time"
          label="Start time"
          value={values.startTime}
          onChange={(startTime) => changeValues(moveScheduleStart(values, { startTime }))}
        />
      </FieldPair>
      <FieldPair error={errors.endTime} hint={durationMinutes > 0 && `Lasts ${formatDuration(durationMinutes)}`}>
        <DateTimeField mode="date" label="End date" value={values.endDate} minDate={minDate} onChange={changeEndDate} />
        <DateTimeField
          mode="time"
          label="End time"
          hasError={Boolean(errors.endTime)}
          value={values.endTime}
          onChange={changeEndTime}
        />
      </FieldPair>
    </>
  );
}
