import ItemEditorLoader from '../../components/items/ItemEditorLoader';
import SpecialForm from '../../components/items/SpecialForm';

export default function SpecialEditorScreen({ route }) {
  const { businessId, specialId } = route.params;
  return (
    <ItemEditorLoader key={specialId} collectionName="specials" businessId={businessId} itemId={specialId}>
      {(editor) => <SpecialForm editor={editor} />}
    </ItemEditorLoader>
  );
}
