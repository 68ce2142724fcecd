import useIsOnline from '../../hooks/useIsOnline';
import { useSaveToggle } from '../../hooks/useSavedEvents';
import useToast from '../../hooks/useToast';
import { OFFLINE_MESSAGE, getErrorMessage } from '../../utils/errors';
import IconButton from '../ui/IconButton';
import ToggleButton from '../ui/ToggleButton';

export default function SaveButton({ event, business, isIconOnly, style }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  // An icon has no room for an inline error.
  const onError = isIconOnly ? (error) => showToast(getErrorMessage(error), { isError: true }) : undefined;
  const state = useSaveToggle(event, business, { onError });

  if (!isIconOnly) return <ToggleButton state={state} offLabel="Save" onLabel="Saved" icon="bookmark" style={style} />;
  return (
    <IconButton
      label={`${state.isOn ? 'Saved' : 'Save'} ${event.title}`}
      accessibilityHint={isOnline ? undefined : OFFLINE_MESSAGE}
      icon={state.isOn ? 'bookmark' : 'bookmark-outline'}
      color="link"
      isDisabled={!isOnline}
      onPress={state.toggle}
      style={style}
    />
  );
}
