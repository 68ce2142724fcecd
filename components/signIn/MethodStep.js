import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useIsPasskeySupported } from '../../hooks/usePasskeys';
import { usePasskeySignIn } from '../../hooks/useSignIn';
import { usePasskeyStore } from '../../stores/passkeyStore';
import AppText from '../ui/AppText';
import EmailForm from './EmailForm';
import LegalLinks from './LegalLinks';
import OrDivider from './OrDivider';
import PasskeySignInButton from './PasskeySignInButton';

export default function MethodStep({ defaultEmail, onCodeSent, onSignedIn }) {
  const { ExtraSignInOptions } = useDependencies();
  const isPasskeySupported = useIsPasskeySupported();
  const isPasskeyFirst = usePasskeyStore((state) => state.hasPasskey) && isPasskeySupported;
  const passkeySignIn = usePasskeySignIn();

  const passkeyButton = (
    <PasskeySignInButton
      signIn={passkeySignIn}
      isPrimary={isPasskeyFirst}
      onPress={() => passkeySignIn.mutate(undefined, { onSuccess: (session) => session && onSignedIn(session) })}
    />
  );

  return (
    <>
      {isPasskeyFirst && (
        <>
          {passkeyButton}
          <OrDivider />
        </>
      )}
      <EmailForm defaultEmail={defaultEmail} isPrimary={!isPasskeyFirst} onCodeSent={onCodeSent} />
      {isPasskeySupported && !isPasskeyFirst && (
        <>
          <OrDivider />
          {passkeyButton}
        </>
      )}
      {ExtraSignInOptions && <ExtraSignInOptions onSignedIn={onSignedIn} />}
      <View style={styles.legal}>
        <AppText variant="detail" color="textMuted" isCentered>
          {'New here? Your first code creates your account.\nBy signing in, you accept the terms.'}
        </AppText>
        <LegalLinks />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legal: { marginBottom: -12 },
});
