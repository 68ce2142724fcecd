import { render, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import Button from '../../components/ui/Button';
import { ToastProvider } from '../../contexts/ToastContext';
import useToast from '../../hooks/useToast';
import { press } from '../support/interactions';

function RemoveButton({ onUndo }) {
  const showToast = useToast();
  return <Button label="Remove" onPress={() => showToast('Removed', { actionLabel: 'Undo', onAction: onUndo })} />;
}

/** Returns the overlay, which holds no toast yet. */
function renderProvider(onUndo = () => {}) {
  render(
    <ToastProvider>
      <RemoveButton onUndo={onUndo} />
    </ToastProvider>,
  );
  return screen.UNSAFE_getByType(FullWindowOverlay);
}

test('a toast appears in the overlay that is already mounted above the sheets', async () => {
  const overlay = renderProvider();

  await press('Remove');

  expect(await within(overlay).findByText('Removed')).toBeOnTheScreen();
});

test('the overlay is not modal for VoiceOver', () => {
  expect(renderProvider().props.unstable_accessibilityContainerViewIsModal).toBe(false);
});

test('the overlay passes on touches outside its content', () => {
  const contentView = renderProvider().props.children;

  expect(StyleSheet.flatten(contentView.props.style).pointerEvents).toBe('box-none');
});

test('a toast’s action can be pressed', async () => {
  const onUndo = jest.fn();
  renderProvider(onUndo);
  await press('Remove');

  await press('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});
