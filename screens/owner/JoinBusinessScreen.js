import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/ui/EmptyState';
import FormTextField from '../../components/ui/FormTextField';
import Screen from '../../components/ui/Screen';
import SubmitButton from '../../components/ui/SubmitButton';
import { acceptInvitationRequestSchema } from '../../functions/shared/schemas/owners';
import { useAcceptInvitation } from '../../hooks/useOwners';
import { useRequireSignIn } from '../../hooks/useSession';
import { getErrorMessage, isRefusal } from '../../utils/errors';

const TITLE = 'Join a business';

export default function JoinBusinessScreen({ navigation }) {
  const requireSignIn = useRequireSignIn();
  const mutation = useAcceptInvitation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(acceptInvitationRequestSchema),
    defaultValues: { code: '' },
  });

  function moveRefusalToField(error) {
    if (!isRefusal(error)) return;
    setError('code', { message: getErrorMessage(error) });
    mutation.reset();
  }

  const submitCode = handleSubmit((values) =>
    requireSignIn('join', () => mutation.mutate(values, { onError: moveRefusalToField })),
  );

  if (mutation.isSuccess) {
    const { businessId, businessName } = mutation.data;
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="checkmark-circle"
          title={`You now help manage ${businessName}`}
          message="You can post specials and events, go live and keep its page up to date."
          action={{ label: 'Open the dashboard', onPress: () => navigation.replace('Dashboard', { businessId }) }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={TITLE} footer={<SubmitButton mutation={mutation} label="Join" onPress={submitCode} />}>
      <EmptyState
        isCompact
        icon="people"
        title="Got an invitation?"
        message="Enter the code that an owner sent you to manage their business from your own account."
      />
      <FormTextField
        control={control}
        name="code"
        label="Invitation code"
        placeholder="XXXX-XXXX"
        hint="The other owners will see your name and e-mail address."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitCode}
        inputStyle={styles.code}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, fontWeight: '800', letterSpacing: 2, textAlign: 'center' },
});
