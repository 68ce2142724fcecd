import { StyleSheet, View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import { OFFLINE_MESSAGE, getErrorMessage } from '../../utils/errors';
import Button from './Button';
import InlineError from './InlineError';

/** A button for a `useWrite` mutation: it shows the spinner and the error, and is disabled offline. */
export default function SubmitButton({ mutation, isDisabled, style, ...buttonProps }) {
  const isOnline = useIsOnline();
  return (
    <View style={[styles.container, style]}>
      {isOnline ? (
        <InlineError message={getErrorMessage(mutation.error)} />
      ) : (
        <InlineError message={OFFLINE_MESSAGE} icon="cloud-offline" color="warning" />
      )}
      <Button isLoading={mutation.isPending} isDisabled={isDisabled || !isOnline} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
