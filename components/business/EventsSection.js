import { useNavigation } from '@react-navigation/native';
import { useUpcomingItems } from '../../hooks/useDetailPages';
import { listSeriesEntries } from '../../utils/businessPage';
import ExpandableList from '../ui/ExpandableList';
import Section from '../ui/Section';
import EmptySectionCard from './EmptySectionCard';
import SavableEventRow from './SavableEventRow';

export default function EventsSection({ business }) {
  const navigation = useNavigation();
  const entries = listSeriesEntries(useUpcomingItems('events', business), business);
  return (
    <Section title="Upcoming events">
      {entries.length === 0 && <EmptySectionCard icon="calendar" title="No events posted" />}
      <ExpandableList
        items={entries}
        initialCount={4}
        noun="events"
        renderItem={({ item, notice }) => (
          <SavableEventRow
            key={item.id}
            event={item}
            business={business}
            notice={notice}
            onPress={() => navigation.navigate('Event', { eventId: item.id })}
          />
        )}
      />
    </Section>
  );
}
