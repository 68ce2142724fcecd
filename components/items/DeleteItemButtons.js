import { View } from 'react-native';
import { ITEM_COLLECTION_DETAILS } from '../../constants/itemCollections';
import { useConfirmation } from '../../contexts/DialogContext';
import { formatCount } from '../../functions/shared/formatting';
import useIsOnline from '../../hooks/useIsOnline';
import { dismissSeries } from '../../stores/dismissedSeriesStore';
import { getErrorMessage } from '../../utils/errors';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';

const CONFIRMATION_MESSAGES = {
  specials: 'It comes off the map and your page. This can’t be undone.',
  events: 'People who saved it will see “Event removed”. This can’t be undone.',
  popups: 'It comes off the map and your page. This can’t be undone.',
};

/** `mutation` comes from `useDeleteItems`. */
export default function DeleteItemButtons({ editor, mutation, isDisabled }) {
  const { collectionName, item, followingItems } = editor;
  const { noun } = ITEM_COLLECTION_DETAILS[collectionName];
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();

  async function deleteItems(items) {
    const isConfirmed = await requestConfirmation({
      title: items.length > 1 ? `Delete ${formatCount(items.length, noun)}?` : `Delete this ${noun}?`,
      message:
        items.length > 1
          ? 'This date and every later one in the series will be deleted. This can’t be undone.'
          : CONFIRMATION_MESSAGES[collectionName],
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // An owner who deletes the rest of a series does not want an offer to extend it.
    const isEndingSeries = item.seriesId && items.length > followingItems.length;
    mutation.mutate(items, { onSuccess: () => isEndingSeries && dismissSeries(item.seriesId) });
  }

  function renderButton(label, items) {
    return (
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={label}
        isLoading={mutation.isPending && mutation.variables.length === items.length}
        isDisabled={isDisabled || mutation.isPending || !isOnline}
        onPress={() => deleteItems(items)}
      />
    );
  }

  return (
    <View>
      <InlineError message={getErrorMessage(mutation.error)} />
      {renderButton(`Delete ${noun}`, [item])}
      {followingItems.length > 0 && renderButton('Delete this and following', [item, ...followingItems])}
    </View>
  );
}
