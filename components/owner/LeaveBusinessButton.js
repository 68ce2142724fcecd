import { useNavigation } from '@react-navigation/native';
import { useConfirmation } from '../../contexts/DialogContext';
import { useRemoveOwner } from '../../hooks/useOwners';
import { useUserId } from '../../hooks/useSession';
import useToast from '../../hooks/useToast';
import SubmitButton from '../ui/SubmitButton';

const CO_OWNER_MESSAGE = 'The other owners keep everything. To come back, you’ll need a new invitation.';
const SOLE_OWNER_MESSAGE =
  'You’re the only owner. The listing stays and becomes unclaimed, and its specials, upcoming events, pop-ups, photos and menu are deleted for good.';

export default function LeaveBusinessButton({ business }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const userId = useUserId();
  // Not a callback of `mutate`, which is dropped when losing ownership unmounts this button.
  const mutation = useRemoveOwner(business.id, {
    onSuccess() {
      navigation.popTo('Tabs', { screen: 'Profile' });
      showToast(`You left ${business.name}`);
    },
  });

  async function confirmAndLeave() {
    const isSoleOwner = business.ownerIds.length === 1;
    const isConfirmed = await requestConfirmation({
      title: `Leave ${business.name}?`,
      message: isSoleOwner ? SOLE_OWNER_MESSAGE : CO_OWNER_MESSAGE,
      confirmLabel: isSoleOwner ? 'Leave and delete' : 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(userId);
  }

  return (
    <SubmitButton
      mutation={mutation}
      variant="dangerText"
      icon="exit-outline"
      label="Leave this business"
      onPress={confirmAndLeave}
    />
  );
}
