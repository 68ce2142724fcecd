import ItemEditorLoader from '../../components/items/ItemEditorLoader';
import PopupForm from '../../components/items/PopupForm';

export default function PopupEditorScreen({ route }) {
  const { businessId, popupId } = route.params;
  return (
    <ItemEditorLoader key={popupId} collectionName="popups" businessId={businessId} itemId={popupId}>
      {(editor) => <PopupForm editor={editor} />}
    </ItemEditorLoader>
  );
}
