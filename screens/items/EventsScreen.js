import DatedItemList from '../../components/items/DatedItemList';
import { useOwnedItems } from '../../hooks/useOwnedItems';

const EMPTY_CONTENT = {
  title: 'No events coming up',
  message: 'Post a show, a trivia night or a watch party. Set it to repeat if it’s every week.',
};

export default function EventsScreen({ route }) {
  const query = useOwnedItems('events', route.params.businessId);
  return <DatedItemList title="Events" collectionName="events" query={query} emptyContent={EMPTY_CONTENT} />;
}
