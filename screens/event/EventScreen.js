import CoverQueryView from '../../components/business/CoverQueryView';
import EventPage from '../../components/event/EventPage';
import { useEventPage } from '../../hooks/useDetailPages';

export default function EventScreen({ route }) {
  const query = useEventPage(route.params?.eventId);
  return (
    <CoverQueryView query={query} title="Event" unavailableMessage="This event was removed, or the link is incomplete.">
      {({ event, business }) => (
        <EventPage key={event.id} event={event} business={business} isShowingSavedData={query.isShowingSavedData} />
      )}
    </CoverQueryView>
  );
}
