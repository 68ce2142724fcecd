import OwnershipConsequences from '../../components/profile/OwnershipConsequences';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import Screen from '../../components/ui/Screen';
import Section from '../../components/ui/Section';
import SubmitButton from '../../components/ui/SubmitButton';
import { useConfirmation } from '../../contexts/DialogContext';
import { useDeleteAccount } from '../../hooks/useAccount';
import useToast from '../../hooks/useToast';

const DELETED_DATA = [
  { icon: 'person', title: 'Your profile', subtitle: 'Name, e-mail address and passkeys' },
  { icon: 'heart', title: 'Your lists', subtitle: 'Follows, saved events and blocks' },
  { icon: 'notifications', title: 'Your alerts', subtitle: 'Settings and any stored location' },
  { icon: 'document-text', title: 'Pending claims', subtitle: 'And every proof photo you sent' },
];

const CONFIRMATION_DIALOG = {
  title: 'Delete your account?',
  message: 'Your profile, follows, saved events and pending claims go for good. This can’t be undone.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

export default function DeleteAccountScreen({ navigation }) {
  const deletion = useDeleteAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  function handleDeleted() {
    navigation.popToTop();
    showToast('Your account was deleted');
  }

  async function confirmDeletion() {
    if (await requestConfirmation(CONFIRMATION_DIALOG)) deletion.mutate(undefined, { onSuccess: handleDeleted });
  }

  return (
    <Screen
      title="Delete account"
      footer={
        <SubmitButton
          mutation={deletion}
          variant="danger"
          icon="trash"
          label="Delete my account"
          onPress={confirmDeletion}
        />
      }
    >
      <Section title="What goes">
        <Card isList>
          {DELETED_DATA.map((row) => (
            <ListRow key={row.title} iconColor="error" {...row} />
          ))}
        </Card>
      </Section>
      <OwnershipConsequences />
      <Section title="What stays">
        <AppText color="textMuted">
          Decided claims, reports and moderators’ decisions stay on record, without your name, account or phone number.
        </AppText>
      </Section>
    </Screen>
  );
}
