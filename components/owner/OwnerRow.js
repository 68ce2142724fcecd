import { StyleSheet } from 'react-native';
import { useConfirmation } from '../../contexts/DialogContext';
import { joinDetails } from '../../functions/shared/formatting';
import useIsOnline from '../../hooks/useIsOnline';
import { useRemoveOwner } from '../../hooks/useOwners';
import { useUserId } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errors';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';
import ListRow from '../ui/ListRow';

export default function OwnerRow({ owner, business }) {
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const isCurrentUser = owner.id === useUserId();
  const mutation = useRemoveOwner(business.id);
  const isPrimary = owner.id === business.ownerIds[0];
  const name = owner.displayName ?? owner.email ?? 'Co-owner';

  async function confirmAndRemove() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: 'They lose access right away, and any open invitation codes stop working. What they posted stays.',
      confirmLabel: 'Remove co-owner',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(owner.id);
  }

  const removeButton = (
    <Button
      isCompact
      variant="dangerText"
      label="Remove"
      aria-label={`Remove ${name}`}
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      onPress={confirmAndRemove}
      style={styles.remove}
    />
  );

  return (
    <>
      <ListRow
        icon={isPrimary ? 'key' : 'person'}
        title={name}
        subtitle={joinDetails(
          isCurrentUser && 'You',
          isPrimary && 'Primary owner',
          !isCurrentUser && owner.displayName && owner.email,
        )}
        accessory={!isCurrentUser && !isPrimary && removeButton}
      />
      <InlineError message={getErrorMessage(mutation.error)} />
    </>
  );
}

const styles = StyleSheet.create({
  remove: { paddingHorizontal: 4 },
});
