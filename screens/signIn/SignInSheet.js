import { useState } from 'react';
import { Keyboard } from 'react-native';
import CodeStep from '../../components/signIn/CodeStep';
import MethodStep from '../../components/signIn/MethodStep';
import PasskeyOfferStep from '../../components/signIn/PasskeyOfferStep';
import Sheet from '../../components/ui/Sheet';
import { SIGN_IN_CODE } from '../../functions/shared/schemas/signIn';
import { useIsPasskeySupported } from '../../hooks/usePasskeys';
import { usePendingActionOnUnmount } from '../../hooks/useSignIn';
import { setUserId } from '../../stores/sessionStore';
import { playSuccessHaptic } from '../../utils/haptics';

const DEFAULT_HEADING = {
  title: 'Sign in to Flambeau',
  subtitle: 'Follow places and save events.',
};

const HEADINGS_BY_INTENT = {
  follow: { title: 'Sign in to follow', subtitle: 'Hear the moment your places go live.' },
  save: { title: 'Sign in to save', subtitle: 'Keep it in your Schedule, even offline.' },
  claim: { title: 'Sign in to claim', subtitle: 'Post specials and Go Live, for free.' },
  report: { title: 'Sign in to report', subtitle: 'The owner won’t see who sent it.' },
  block: { title: 'Sign in to block', subtitle: 'Keep this place off your map.' },
  join: { title: 'Sign in to join', subtitle: 'Help run a business from your account.' },
};

export default function SignInSheet({ navigation, route }) {
  const isPasskeySupported = useIsPasskeySupported();
  const [step, setStep] = useState('method');
  const [email, setEmail] = useState('');
  usePendingActionOnUnmount();

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setStep('code');
  }

  function handleSignedIn({ userId, isNewUser }) {
    // Firebase Auth notifies its listeners later, and the pending action needs the ID first.
    setUserId(userId);
    Keyboard.dismiss();
    playSuccessHaptic();
    if (isNewUser && isPasskeySupported) setStep('passkeyOffer');
    else navigation.goBack();
  }

  if (step === 'passkeyOffer') {
    return (
      <Sheet title="You’re in" subtitle="Add a passkey to skip the code next time.">
        <PasskeyOfferStep onDone={navigation.goBack} />
      </Sheet>
    );
  }
  if (step === 'code') {
    return (
      <Sheet title="Check your e-mail" subtitle={`We sent a ${SIGN_IN_CODE.digitCount}-digit code to ${email}`} isDirty>
        <CodeStep email={email} onChangeEmail={() => setStep('method')} onSignedIn={handleSignedIn} />
      </Sheet>
    );
  }
  return (
    <Sheet {...(HEADINGS_BY_INTENT[route.params?.intent] ?? DEFAULT_HEADING)}>
      <MethodStep defaultEmail={email} onCodeSent={handleCodeSent} onSignedIn={handleSignedIn} />
    </Sheet>
  );
}
