import { useNowMs } from '../../contexts/ClockContext';
import { getEffectiveStatus } from '../../functions/shared/savedEvents';
import useAddToCalendar from '../../hooks/useAddToCalendar';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import ReminderRow from './ReminderRow';

/** The card with Remind me and Add to calendar. Renders nothing for an event that nobody can attend. */
export default function EventPlanningRows({ event, business }) {
  const nowMs = useNowMs();
  const calendarMutation = useAddToCalendar(event, business);
  if (getEffectiveStatus(event, business) !== 'scheduled' || event.endMs <= nowMs) return null;

  return (
    <Card isList>
      <ReminderRow event={event} business={business} />
      <ListRow
        icon="calendar"
        title="Add to calendar"
        aria-label="Add to calendar"
        isDisabled={calendarMutation.isPending}
        onPress={() => calendarMutation.mutate()}
      />
    </Card>
  );
}
