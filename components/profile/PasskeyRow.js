import moment from 'moment';
import { StyleSheet } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { useConfirmation } from '../../contexts/DialogContext';
import { formatAge } from '../../functions/shared/formatting';
import useIsOnline from '../../hooks/useIsOnline';
import { useRemovePasskey } from '../../hooks/usePasskeys';
import { getErrorMessage } from '../../utils/errors';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';
import ListRow from '../ui/ListRow';

const PLATFORMS = {
  ios: { icon: 'logo-apple', name: 'iPhone' },
  android: { icon: 'logo-android', name: 'Android' },
};

const REMOVAL_DIALOG = {
  title: 'Remove this passkey?',
  message: 'It will stop working on every device that has it. You can still sign in with an e-mail code.',
  confirmLabel: 'Remove passkey',
  isDestructive: true,
};

export default function PasskeyRow({ passkey }) {
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const removal = useRemovePasskey();
  const { icon, name } = PLATFORMS[passkey.platform];
  const addedDate = moment(passkey.createdAtMs).format('MMM D, YYYY');
  const usage = passkey.lastUsedAtMs ? `Used ${formatAge(passkey.lastUsedAtMs, nowMs)}` : 'Not used yet';

  async function confirmRemoval() {
    if (await requestConfirmation(REMOVAL_DIALOG)) removal.mutate(passkey.id);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={name}
        subtitle={`Added ${addedDate}\n${usage}`}
        accessory={
          <Button
            isCompact
            variant="dangerText"
            label="Remove"
            aria-label={`Remove the ${name} passkey added ${addedDate}`}
            isLoading={removal.isPending}
            isDisabled={!isOnline}
            onPress={confirmRemoval}
            style={styles.removeButton}
          />
        }
      />
      <InlineError message={getErrorMessage(removal.error)} />
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -12 },
});
