import { useCallback } from 'react';
import { getErrorMessage } from '../utils/errors';
import { playSelectionHaptic } from '../utils/haptics';
import useToast from './useToast';
import useWrite from './useWrite';

/**
 * Returns `removeWithUndo(model, message)`, which calls `remove(firebase, model)` and
 * shows a toast whose Undo calls `restore(firebase, model)`. A failure of either replaces the toast.
 */
export default function useUndoableRemoval({ remove, restore }) {
  const showToast = useToast();
  const onError = (error) => showToast(getErrorMessage(error), { isError: true });
  const { mutate: removeModel } = useWrite(remove, { onError });
  const { mutate: restoreModel } = useWrite(restore, { onError });

  return useCallback(
    (model, message) => {
      playSelectionHaptic();
      removeModel(model);
      showToast(message, { actionLabel: 'Undo', onAction: () => restoreModel(model) });
    },
    [removeModel, restoreModel, showToast],
  );
}
