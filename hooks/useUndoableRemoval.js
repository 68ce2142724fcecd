import { useCallback } from 'react';
import { OFFLINE_MESSAGE, getErrorMessage } from '../utils/errors';
import { playSelectionHaptic } from '../utils/haptics';
import useIsOnline from './useIsOnline';
import useToast from './useToast';
import useWrite from './useWrite';

/**
 * Returns `removeWithUndo(model, message)`, which calls `remove(firebase, model)` and
 * shows a toast whose Undo calls `restore(firebase, model)`. A failure of either replaces the toast.
 */
export default function useUndoableRemoval({ remove, restore }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const onError = (error) => showToast(getErrorMessage(error), { isError: true });
  const { mutate: removeModel } = useWrite(remove, { onError });
  const { mutate: restoreModel } = useWrite(restore, { onError });

  return useCallback(
    (model, message) => {
      if (!isOnline) {
        showToast(OFFLINE_MESSAGE, { icon: 'cloud-offline' });
        return;
      }
      playSelectionHaptic();
      removeModel(model);
      showToast(message, { actionLabel: 'Undo', onAction: () => restoreModel(model) });
    },
    [isOnline, removeModel, restoreModel, showToast],
  );
}
