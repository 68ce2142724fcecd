import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useConfirmation } from '../contexts/DialogContext';

/** Asks before a form with unsaved changes closes, and closes it once `isSaved` is true. */
export default function useEditorExit({ isDirty, isSaved }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    const shouldDiscard = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
