import { StyleSheet } from 'react-native';
import { useConfirmation } from '../../contexts/DialogContext';
import { useBlockToggle } from '../../hooks/useBlocks';
import { useFollow, useMuteToggle } from '../../hooks/useFollows';
import useIsOnline from '../../hooks/useIsOnline';
import { useUserId } from '../../hooks/useSession';
import { OFFLINE_MESSAGE, getErrorMessage } from '../../utils/errors';
import InlineError from '../ui/InlineError';
import ListRow from '../ui/ListRow';
import SwitchRow from '../ui/SwitchRow';

/** The Mute and Block rows of a `<Card isList>`. */
export default function BusinessPreferenceRows({ business }) {
  const isOnline = useIsOnline();
  const isGuest = useUserId() === null;
  const requestConfirmation = useConfirmation();
  const isFollowed = Boolean(useFollow(business.id));
  const mute = useMuteToggle(business.id);
  const block = useBlockToggle(business);
  const offlineProps = !isOnline && { isDisabled: true, subtitle: OFFLINE_MESSAGE };

  async function confirmBlock() {
    const isConfirmed = await requestConfirmation({
      title: `Block ${business.name}?`,
      message: `It will leave your map and search${isFollowed ? ', and you’ll stop following it' : ''}. You can undo this in Profile.`,
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) block.toggle();
  }

  const blockRowProps = block.isOn
    ? {
        icon: 'eye',
        title: 'Unblock this place',
        subtitle: 'It’s hidden from your map and search',
        onPress: block.toggle,
      }
    : {
        icon: 'eye-off',
        title: 'Block this place',
        subtitle: 'Hide it from your map and search',
        // The sign-in sheet is a guest's confirmation: iOS cannot present it while a dialog is closing.
        onPress: isGuest ? block.toggle : confirmBlock,
      };

  return (
    <>
      {isFollowed && (
        <SwitchRow
          icon="notifications-off"
          title="Mute alerts"
          subtitle="Keep following, without live alerts"
          value={mute.isOn}
          onChange={mute.toggle}
          {...offlineProps}
        />
      )}
      <InlineError message={getErrorMessage(mute.error)} style={styles.error} />
      <ListRow aria-label={blockRowProps.title} {...blockRowProps} {...offlineProps} />
      <InlineError message={getErrorMessage(block.error)} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: 8 },
});
