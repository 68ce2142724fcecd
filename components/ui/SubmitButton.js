import { StyleSheet, View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import Button from './Button';
import WriteStatus from './WriteStatus';

/** A button for a `useWrite` mutation: it shows the spinner and the error, and is disabled offline. */
export default function SubmitButton({ mutation, isDisabled, style, ...buttonProps }) {
  const isOnline = useIsOnline();
  return (
    <View style={[styles.container, style]}>
      <WriteStatus error={mutation.error} />
      <Button isLoading={mutation.isPending} isDisabled={isDisabled || !isOnline} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
