import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIGN_IN_CODE } from '../../functions/shared/schemas/signIn';
import useCountdown from '../../hooks/useCountdown';
import useIsOnline from '../../hooks/useIsOnline';
import { useCodeSignIn, useRequestSignInCode } from '../../hooks/useSignIn';
import { getErrorCode, getErrorMessage } from '../../utils/errors';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';
import SubmitButton from '../ui/SubmitButton';
import CodeInput from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

function isWrongCode(error) {
  return Boolean(error) && getErrorCode(error) === 'permission-denied';
}

function isComplete(code) {
  return code.length === SIGN_IN_CODE.digitCount;
}

export default function CodeStep({ email, onChangeEmail, onSignedIn }) {
  const isOnline = useIsOnline();
  const signIn = useCodeSignIn(email);
  const resend = useRequestSignInCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');

  function submitCode(submittedCode) {
    if (!isComplete(submittedCode) || signIn.isPending) return;
    resend.reset();
    signIn.mutate(submittedCode, {
      onSuccess: onSignedIn,
      onError(error) {
        if (isWrongCode(error)) setCode('');
      },
    });
  }

  function handleCodeChange(newCode) {
    if (signIn.isPending || newCode === code) return;
    signIn.reset();
    setCode(newCode);
    submitCode(newCode);
  }

  return (
    <>
      <CodeInput
        value={code}
        hasError={isWrongCode(signIn.error)}
        onChange={handleCodeChange}
        onSubmit={() => submitCode(code)}
      />
      <SubmitButton
        mutation={signIn}
        label={signIn.isError && isComplete(code) ? 'Try again' : 'Sign in'}
        isDisabled={!isComplete(code)}
        onPress={() => submitCode(code)}
      />
      <InlineError message={getErrorMessage(resend.error)} />
      {resend.isSuccess && (
        <InlineError icon="checkmark-circle" color="success" message="We sent a new code. Either one will work." />
      )}
      <View style={styles.actions}>
        <Button isCompact variant="text" label="Change e-mail" onPress={onChangeEmail} />
        {remainingSeconds > 0 ? (
          <AppText color="textMuted" style={styles.countdown}>
            Resend in {remainingSeconds} s
          </AppText>
        ) : (
          <Button
            isCompact
            variant="text"
            label="Resend code"
            isLoading={resend.isPending}
            isDisabled={!isOnline}
            onPress={() => resend.mutate(email, { onSuccess: restartCountdown })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    marginTop: -8,
    marginHorizontal: -14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  countdown: { paddingHorizontal: 14, fontVariant: ['tabular-nums'] },
});
