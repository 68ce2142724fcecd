import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useConfirmation } from '../contexts/DialogContext';

const UNSAVED_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
};

const UNCONFIRMED_QUESTION = {
  title: 'Leave before it’s confirmed?',
  message: 'What you already sent may still go through. Anything else you entered here will be lost.',
  confirmLabel: 'Leave',
};

/**
 * Asks before a form with unsaved changes closes, and closes it once `isSaved` is true. `isUnconfirmed`
 * comes from the form's `useWrite`: closing the form cannot cancel a write that was sent.
 */
export default function useEditorExit({ isDirty, isSaved, isUnconfirmed }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    const shouldDiscard = await requestConfirmation({
      ...(isUnconfirmed ? UNCONFIRMED_QUESTION : UNSAVED_QUESTION),
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
