import { useNavigation } from '@react-navigation/native';
import { useUpcomingItems } from '../../hooks/useDetailPages';
import SavableEventRow from '../business/SavableEventRow';
import ExpandableList from '../ui/ExpandableList';
import Section from '../ui/Section';

/** The rest of the series of `event`, which the business page shows only once. */
export default function OtherDatesSection({ event, business }) {
  const navigation = useNavigation();
  const otherEvents = useUpcomingItems('events', business).filter(
    ({ id, seriesId }) => seriesId === event.seriesId && id !== event.id,
  );
  if (otherEvents.length === 0) return null;

  return (
    <Section title="Other dates">
      <ExpandableList
        items={otherEvents}
        initialCount={3}
        noun="dates"
        renderItem={(otherEvent) => (
          <SavableEventRow
            key={otherEvent.id}
            event={otherEvent}
            business={business}
            onPress={() => navigation.replace('Event', { eventId: otherEvent.id })}
          />
        )}
      />
    </Section>
  );
}
