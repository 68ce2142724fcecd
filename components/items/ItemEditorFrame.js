import { ITEM_COLLECTION_DETAILS } from '../../constants/itemCollections';
import useEditorExit from '../../hooks/useEditorExit';
import { useDeleteItems } from '../../hooks/useItemWrites';
import EditorPreview from '../owner/EditorPreview';
import FormFooter from '../ui/FormFooter';
import Screen from '../ui/Screen';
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
  useEditorExit({
    isDirty: form.isDirty,
    isSaved: saveMutation.isSuccess || deleteMutation.isSuccess,
    isUnconfirmed: saveMutation.isUnconfirmed || deleteMutation.isUnconfirmed,
  });

  const footer = (
    <FormFooter
      errors={form.errors}
      mutation={saveMutation}
      label={item ? 'Save changes' : `Post ${ITEM_COLLECTION_DETAILS[collectionName].noun}`}
      isDisabled={deleteMutation.isPending}
      onPress={form.handleSubmit((values) => onSubmit(values))}
    />
  );

  return (
    <Screen title={title} overline={business.name} footer={footer}>
      <HiddenNotice item={item} />
      <EditorPreview>{preview}</EditorPreview>
      {children}
      {item && <DeleteItemButtons editor={editor} mutation={deleteMutation} isDisabled={saveMutation.isPending} />}
    </Screen>
  );
}
