import ItemEditorLoader from '../../components/items/ItemEditorLoader';
import EventForm from '../../components/items/EventForm';

export default function EventEditorScreen({ route }) {
  const { businessId, eventId } = route.params;
  return (
    <ItemEditorLoader key={eventId} collectionName="events" businessId={businessId} itemId={eventId}>
      {(editor) => <EventForm editor={editor} />}
    </ItemEditorLoader>
  );
}
