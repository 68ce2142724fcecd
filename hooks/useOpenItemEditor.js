import { useNavigation } from '@react-navigation/native';
import { ITEM_COLLECTION_DETAILS } from '../constants/itemCollections';

/** Returns `openEditor(collectionName, item)`. Without `item`, the editor creates one. */
export default function useOpenItemEditor(businessId) {
  const navigation = useNavigation();
  return (collectionName, item) => {
    const { editorRoute, idParam } = ITEM_COLLECTION_DETAILS[collectionName];
    navigation.navigate(editorRoute, { businessId, [idParam]: item?.id });
  };
}
