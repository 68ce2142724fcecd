import useIsOnline from '../../hooks/useIsOnline';
import { useModeratorAction } from '../../hooks/useModeration';
import useToast from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errors';
import Button from '../ui/Button';

/** Performs an `action` that needs no reason. A row has no space for an error, so a toast shows it. */
export default function InstantActionButton({ action, target, label, ...buttonProps }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const mutation = useModeratorAction(action, target, {
    onError: (error) => showToast(getErrorMessage(error), { isError: true }),
  });
  return (
    <Button
      isCompact
      variant="secondary"
      label={label}
      aria-label={`${label} ${target.targetSummary}`}
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      onPress={() => mutation.mutate()}
      {...buttonProps}
    />
  );
}
