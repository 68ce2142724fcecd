import PasskeyRow from '../../components/profile/PasskeyRow';
import PasskeyBenefits from '../../components/signIn/PasskeyBenefits';
import Banner from '../../components/ui/Banner';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import Section from '../../components/ui/Section';
import SkeletonRows from '../../components/ui/SkeletonRows';
import SubmitButton from '../../components/ui/SubmitButton';
import { useAddPasskey, useIsPasskeySupported, usePasskeys } from '../../hooks/usePasskeys';
import useToast from '../../hooks/useToast';
import { playSuccessHaptic } from '../../utils/haptics';

function renderPasskeys(passkeys) {
  if (passkeys.length === 0) {
    return (
      <EmptyState
        icon="finger-print"
        hasMarkers={false}
        title="No passkeys yet"
        message="With a passkey, you sign in with your face, fingerprint or screen lock instead of a code."
      />
    );
  }
  return (
    <>
      <Section title="Your passkeys">
        <Card isList>
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} />
          ))}
        </Card>
      </Section>
      <Section title="How they work">
        <Card isList>
          <PasskeyBenefits />
        </Card>
      </Section>
    </>
  );
}

export default function PasskeysScreen() {
  const isSupported = useIsPasskeySupported();
  const passkeysQuery = usePasskeys();
  const addPasskey = useAddPasskey();
  const showToast = useToast();

  function announceResult(isAdded) {
    if (!isAdded) return;
    playSuccessHaptic();
    showToast('Passkey added');
  }

  const addButton = (
    <SubmitButton
      mutation={addPasskey}
      icon="add"
      label="Add a passkey"
      onPress={() => addPasskey.mutate(undefined, { onSuccess: announceResult })}
    />
  );

  return (
    <Screen title="Passkeys" footer={isSupported && addButton}>
      {!isSupported && (
        <Banner
          icon="information-circle"
          title="This phone can’t use passkeys"
          message="You can always sign in with an e-mail code."
        />
      )}
      <QueryView query={passkeysQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {renderPasskeys}
      </QueryView>
    </Screen>
  );
}
