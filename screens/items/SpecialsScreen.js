import ItemList from '../../components/items/ItemList';
import OwnedSpecialCard from '../../components/items/OwnedSpecialCard';
import { useNowMs } from '../../contexts/ClockContext';
import useItemActions from '../../hooks/useItemActions';
import useOpenItemEditor from '../../hooks/useOpenItemEditor';
import { useOwnedItems } from '../../hooks/useOwnedItems';
import { sortByNextOccurrence } from '../../utils/todayItems';

const EMPTY_CONTENT = {
  title: 'No specials posted',
  message: 'Add your happy hour or a daily deal. Your pin glows while it’s on.',
};

export default function SpecialsScreen({ route }) {
  const { businessId } = route.params;
  const nowMs = useNowMs();
  const query = useOwnedItems('specials', businessId);
  const { business, items = [] } = query.data ?? {};
  const actions = useItemActions(business);
  const openEditor = useOpenItemEditor(businessId);

  return (
    <ItemList
      title="Specials"
      collectionName="specials"
      query={query}
      emptyContent={EMPTY_CONTENT}
      rows={sortByNextOccurrence(items, nowMs, business?.timezone).map((special) => ({ key: special.id, special }))}
      renderRow={({ special }) => (
        <OwnedSpecialCard
          special={special}
          business={business}
          actions={actions}
          onEdit={() => openEditor('specials', special)}
        />
      )}
    />
  );
}
