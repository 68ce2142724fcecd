import { StyleSheet } from 'react-native';
import { useAddPasskey } from '../../hooks/usePasskeys';
import Button from '../ui/Button';
import SubmitButton from '../ui/SubmitButton';
import PasskeyBenefits from './PasskeyBenefits';

export default function PasskeyOfferStep({ onDone }) {
  const addPasskey = useAddPasskey();
  return (
    <>
      <PasskeyBenefits />
      <SubmitButton
        mutation={addPasskey}
        icon="finger-print"
        label="Add a passkey"
        onPress={() => addPasskey.mutate(undefined, { onSuccess: (isAdded) => isAdded && onDone() })}
      />
      <Button variant="text" label="Not now" onPress={onDone} style={styles.skipButton} />
    </>
  );
}

const styles = StyleSheet.create({
  skipButton: { marginVertical: -8 },
});
