import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { formatInstant } from '../../functions/shared/cityTime';
import { formatCount } from '../../functions/shared/formatting';
import useItemActions from '../../hooks/useItemActions';
import useOpenItemEditor from '../../hooks/useOpenItemEditor';
import { listSeriesRows } from '../../utils/weeklySeries';
import EventRow from '../business/EventRow';
import PopupRow from '../business/PopupRow';
import Button from '../ui/Button';
import HiddenNotice from './HiddenNotice';
import ItemActionButton from './ItemActionButton';
import ItemList from './ItemList';

/** An owner's events or popups. A weekly series shows its next item until it is expanded. */
export default function DatedItemList({ collectionName, query, ...listProps }) {
  const { business, items = [] } = query.data ?? {};
  const actions = useItemActions(business);
  const openEditor = useOpenItemEditor(business?.id);
  const [expandedSeriesIds, setExpandedSeriesIds] = useState([]);

  function renderToggle({ seriesId, laterItems, isExpanded }) {
    const lastDate = formatInstant(laterItems.at(-1).startMs, business.timezone, 'MMM D');
    const toggleSeries = () =>
      setExpandedSeriesIds(
        isExpanded ? expandedSeriesIds.filter((id) => id !== seriesId) : [...expandedSeriesIds, seriesId],
      );
    return (
      <Button
        isCompact
        variant="text"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={`${formatCount(laterItems.length, 'more week')}, through ${lastDate}`}
        aria-expanded={isExpanded}
        onPress={toggleSeries}
        style={styles.toggle}
      />
    );
  }

  function renderItem({ item }) {
    const rowProps = {
      business,
      accessory: <ItemActionButton collectionName={collectionName} item={item} business={business} actions={actions} />,
      onPress: () => openEditor(collectionName, item),
    };
    return (
      <>
        {collectionName === 'events' ? (
          <EventRow event={item} {...rowProps} />
        ) : (
          <PopupRow popup={item} {...rowProps} />
        )}
        <HiddenNotice item={item} style={styles.notice} />
      </>
    );
  }

  return (
    <ItemList
      collectionName={collectionName}
      query={query}
      rows={listSeriesRows(items, expandedSeriesIds)}
      renderRow={(row) => (row.type === 'toggle' ? renderToggle(row) : renderItem(row))}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginTop: -10, marginBottom: -6 },
  // Starts behind the lower corners of the item's card, so that the two form one shape.
  notice: {
    zIndex: -1,
    marginTop: -RADIUS.medium,
    paddingTop: RADIUS.medium + 12,
    borderRadius: RADIUS.medium,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
