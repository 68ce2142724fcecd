import { StyleSheet, View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../utils/errors';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';

/** `signIn` is the `usePasskeySignIn` mutation. The e-mail form beside this button shows the offline notice. */
export default function PasskeySignInButton({ signIn, isPrimary, onPress }) {
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon="finger-print"
        label="Sign in with a passkey"
        isLoading={signIn.isPending}
        isDisabled={!isOnline}
        onPress={onPress}
      />
      <InlineError message={getErrorMessage(signIn.error)} />
      {signIn.data === null && (
        <InlineError icon="information-circle" color="textMuted" message="No passkey? An e-mail code works too." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
