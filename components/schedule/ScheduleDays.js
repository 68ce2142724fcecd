import { useMemo, useState } from 'react';
import { useNowMs } from '../../contexts/ClockContext';
import { useCurrentCity } from '../../hooks/useCities';
import {
  buildScheduleRows,
  findShareableDay,
  groupSavedEvents,
  listStripDays,
  summarizeSchedule,
} from '../../utils/savedEventDays';
import Screen from '../ui/Screen';
import DayStrip from './DayStrip';
import ScheduleList from './ScheduleList';
import ShareDayButton from './ShareDayButton';

/** The Schedule of a member with at least one saved event. `notices` goes above the first day. */
export default function ScheduleDays({ savedEvents, notices }) {
  const nowMs = useNowMs();
  const timezone = useCurrentCity().data?.timezone ?? savedEvents[0].timezone;
  const [pickedDate, setPickedDate] = useState(null);
  const schedule = useMemo(() => groupSavedEvents(savedEvents, nowMs, timezone), [savedEvents, nowMs, timezone]);
  const stripDays = listStripDays(schedule);
  // The picked day leaves the strip when it passes, or when its last event is removed.
  const selectedDate = stripDays.some(({ date }) => date === pickedDate) ? pickedDate : schedule.today;
  const rows = useMemo(
    () => buildScheduleRows(schedule, selectedDate, nowMs, timezone),
    [schedule, selectedDate, nowMs, timezone],
  );
  const shareableDay = findShareableDay(schedule, selectedDate, nowMs);

  return (
    <Screen
      title="Schedule"
      overline={summarizeSchedule(schedule)}
      actions={shareableDay && <ShareDayButton day={shareableDay} />}
      card={<DayStrip days={stripDays} selectedDate={selectedDate} onSelect={setPickedDate} />}
    >
      {(contentContainerStyle) => (
        <ScheduleList key={selectedDate} rows={rows} header={notices} contentContainerStyle={contentContainerStyle} />
      )}
    </Screen>
  );
}
