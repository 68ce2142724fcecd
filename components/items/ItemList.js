import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { ITEM_COLLECTION_DETAILS } from '../../constants/itemCollections';
import useIsOnline from '../../hooks/useIsOnline';
import useOpenItemEditor from '../../hooks/useOpenItemEditor';
import { findPostingRestriction } from '../../utils/itemQuota';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import QueryView from '../ui/QueryView';
import SavedDataBanner from '../ui/SavedDataBanner';
import Screen from '../ui/Screen';
import WriteStatus from '../ui/WriteStatus';

function ListFooter({ collectionName, business, items, secondaryAction }) {
  const isOnline = useIsOnline();
  const openEditor = useOpenItemEditor(business.id);
  const restriction = findPostingRestriction(business, collectionName, items);
  if (restriction) {
    return <ListRow icon="lock-closed" iconColor="warning" title={restriction.title} subtitle={restriction.message} />;
  }
  return (
    <>
      <WriteStatus />
      <View style={styles.buttons}>
        {secondaryAction}
        <Button
          icon="add"
          label={`New ${ITEM_COLLECTION_DETAILS[collectionName].noun}`}
          isDisabled={!isOnline}
          onPress={() => openEditor(collectionName)}
          style={styles.button}
        />
      </View>
    </>
  );
}

/**
 * The frame of an owner's list. `query` comes from `useOwnedItems`, each of `rows` has a `key`, and
 * `emptyContent` is `{ title, message }`.
 */
export default function ItemList({ title, collectionName, query, rows, renderRow, emptyContent, secondaryAction }) {
  const { data } = query;
  const footer = data && <ListFooter collectionName={collectionName} secondaryAction={secondaryAction} {...data} />;

  const renderList = (contentContainerStyle) => (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: row }) => <View style={styles.row}>{renderRow(row)}</View>}
      contentContainerStyle={contentContainerStyle}
      ListHeaderComponent={<SavedDataBanner query={query} style={styles.banner} />}
    />
  );

  return (
    <Screen title={title} overline={data?.business.name} footer={footer}>
      {rows.length > 0 ? (
        renderList
      ) : (
        <QueryView query={query}>
          {() => <EmptyState icon={ITEM_COLLECTION_DETAILS[collectionName].icon} {...emptyContent} />}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 10 },
  banner: { marginBottom: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
