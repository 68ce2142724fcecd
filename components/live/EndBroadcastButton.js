import useIsOnline from '../../hooks/useIsOnline';
import Button from '../ui/Button';

/** `mutation` comes from `useEndLive`. */
export default function EndBroadcastButton({ mutation }) {
  const isOnline = useIsOnline();
  return (
    <Button
      label="End"
      icon="stop"
      variant="secondary"
      accessibilityHint="Ends your broadcast now"
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      onPress={() => mutation.mutate()}
    />
  );
}
