import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ITEM_COLLECTION_DETAILS } from '../../constants/itemCollections';
import { useOwnedItems } from '../../hooks/useOwnedItems';
import { findPostingRestriction } from '../../utils/itemQuota';
import { getMaxWeekCount, listFollowingItems } from '../../utils/weeklySeries';
import EmptyState from '../ui/EmptyState';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';

/** Returns `{ title, message }` when the form cannot open, or else null. */
function findRestriction({ business, items }, collectionName, itemId) {
  if (!itemId) return findPostingRestriction(business, collectionName, items);
  if (items.some(({ id }) => id === itemId)) return null;
  const { noun } = ITEM_COLLECTION_DETAILS[collectionName];
  return { title: `This ${noun} is gone`, message: 'It has ended, or another owner deleted it.' };
}

/**
 * Calls `children(editor)` once the item has loaded. Listeners show a write before the server has
 * accepted it, so `editor` keeps the data as first loaded, and only `currentItems` stays live.
 */
export default function ItemEditorLoader({ collectionName, businessId, itemId, children }) {
  const navigation = useNavigation();
  const itemsQuery = useOwnedItems(collectionName, businessId);
  const [loadedData, setLoadedData] = useState(null);
  const { noun, icon } = ITEM_COLLECTION_DETAILS[collectionName];
  const title = `${itemId ? 'Edit' : 'New'} ${noun}`;

  if (!loadedData) {
    const restriction = itemsQuery.data && findRestriction(itemsQuery.data, collectionName, itemId);
    if (itemsQuery.data && !restriction) setLoadedData(itemsQuery.data);
    const action = { label: 'Go back', onPress: navigation.goBack };
    return (
      <Screen title={title} overline={itemsQuery.data?.business.name}>
        <QueryView query={itemsQuery}>
          {() => <EmptyState icon={icon} hasMarkers={false} action={action} {...restriction} />}
        </QueryView>
      </Screen>
    );
  }

  const { business, city, items } = loadedData;
  const item = items.find(({ id }) => id === itemId) ?? null;
  return children({
    title,
    collectionName,
    business,
    city,
    item,
    followingItems: listFollowingItems(items, item),
    maxWeekCount: getMaxWeekCount(collectionName, items, item),
    currentItems: itemsQuery.data?.items ?? items,
  });
}
