import { StyleSheet, View } from 'react-native';
import { ITEM_COLLECTION_DETAILS } from '../../constants/itemCollections';
import useEditorExit from '../../hooks/useEditorExit';
import { useDeleteItems } from '../../hooks/useItemWrites';
import AppText from '../ui/AppText';
import InlineError from '../ui/InlineError';
import Screen from '../ui/Screen';
import SubmitButton from '../ui/SubmitButton';
import DeleteItemButtons from './DeleteItemButtons';
import HiddenNotice from './HiddenNotice';

/** What the editors share: the preview, saving, deleting and the guard for unsaved changes. */
export default function ItemEditorFrame({
  editor,
  form,
  saveMutation,
  onSubmit = saveMutation.mutate,
  preview,
  children,
}) {
  const { title, business, collectionName, item } = editor;
  const deleteMutation = useDeleteItems(editor);
  useEditorExit({ isDirty: form.isDirty, isSaved: saveMutation.isSuccess || deleteMutation.isSuccess });

  // The field with the error can be out of view.
  const errorSummary = Object.keys(form.errors).length > 0 && 'Check the marked fields';
  const footer = (
    <>
      <InlineError message={errorSummary} />
      <SubmitButton
        mutation={saveMutation}
        label={item ? 'Save changes' : `Post ${ITEM_COLLECTION_DETAILS[collectionName].noun}`}
        isDisabled={deleteMutation.isPending}
        onPress={form.handleSubmit((values) => onSubmit(values))}
      />
    </>
  );

  return (
    <Screen title={title} overline={business.name} footer={footer}>
      <HiddenNotice item={item} />
      <View style={styles.preview}>
        <AppText variant="overline" color="textMuted">
          What people will see
        </AppText>
        {preview}
      </View>
      {children}
      {item && <DeleteItemButtons editor={editor} mutation={deleteMutation} isDisabled={saveMutation.isPending} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 8 },
});
