import { useNavigation } from '@react-navigation/native';
import useIsOnline from '../../hooks/useIsOnline';
import Button from '../ui/Button';

/**
 * Opens the sheet that asks for the reason for `action`. `target` is
 * `{ businessId, targetType, targetId, targetSummary }`.
 */
export default function ActionButton({ action, target, label, ...buttonProps }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Button
      isCompact
      variant="secondary"
      label={label}
      aria-label={`${label} ${target.targetSummary}`}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('ModerationReason', { action, target })}
      {...buttonProps}
    />
  );
}
