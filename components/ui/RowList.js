import { FlashList } from '@shopify/flash-list';

// Anchoring to the first visible row would push a row or a notice added above it off the screen.
const NO_ANCHORING = { disabled: true };

/** A FlashList of `{ key, type }` rows, which recycles each type separately. */
export default function RowList({ rows, renderRow, header, contentContainerStyle }) {
  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={contentContainerStyle}
    />
  );
}
