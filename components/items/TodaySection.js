import { StyleSheet } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { isBusinessLive, isMobileBusiness } from '../../functions/shared/businesses';
import useItemActions from '../../hooks/useItemActions';
import useOpenItemEditor from '../../hooks/useOpenItemEditor';
import { useAllOwnedItems } from '../../hooks/useOwnedItems';
import { listTodayEntries } from '../../utils/todayItems';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import QueryView from '../ui/QueryView';
import Section from '../ui/Section';
import SkeletonRows from '../ui/SkeletonRows';
import FreshnessPrompt from './FreshnessPrompt';
import ImHereButton from './ImHereButton';
import SeriesPrompt from './SeriesPrompt';
import TodayRow from './TodayRow';

function describeEmptyDay(business, nowMs) {
  const title = 'Nothing on today';
  if (business.hidden) return { title, subtitle: 'Posting is paused while you’re hidden.' };
  if (isMobileBusiness(business)) return { title, subtitle: 'Tap “I’m here” when you’ve set up.' };
  if (isBusinessLive(business, nowMs)) {
    return { title: 'Nothing else on today', subtitle: 'Post a special to keep your pin lit.' };
  }
  return { title, subtitle: 'Post something to light up your pin.' };
}

function TodayContent({ items, business, openEditor }) {
  const actions = useItemActions(business);
  const nowMs = useNowMs();
  const entries = listTodayEntries(items, nowMs, business.timezone);
  const sharedProps = { business, actions };

  return (
    <>
      {entries.map((entry) => (
        <TodayRow
          key={entry.item.id}
          entry={entry}
          onPress={() => openEditor(entry.collectionName, entry.item)}
          {...sharedProps}
        />
      ))}
      {entries.length === 0 && (
        <Card isList>
          <ListRow icon="sparkles" {...describeEmptyDay(business, nowMs)} />
        </Card>
      )}
      {isMobileBusiness(business) && !business.hidden && <ImHereButton business={business} popups={items.popups} />}
      <FreshnessPrompt
        specials={items.specials}
        onEdit={(special) => openEditor('specials', special)}
        {...sharedProps}
      />
      <SeriesPrompt collectionName="events" items={items.events} {...sharedProps} />
      <SeriesPrompt collectionName="popups" items={items.popups} {...sharedProps} />
    </>
  );
}

/** The dashboard's view of the rest of the service day, with its one-tap actions and reminders. */
export default function TodaySection({ business }) {
  const itemsQuery = useAllOwnedItems(business.id);
  const openEditor = useOpenItemEditor(business.id);
  const postButton = (
    <Button
      isCompact
      variant="text"
      icon="add"
      label="Post a special"
      onPress={() => openEditor('specials')}
      style={styles.postButton}
    />
  );

  return (
    <Section title="Today" accessory={!business.hidden && postButton}>
      <QueryView query={itemsQuery} skeleton={<SkeletonRows rowCount={1} />} isCompact>
        {(items) => <TodayContent items={items} business={business} openEditor={openEditor} />}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Keeps the heading as tall as those of other sections, and the label at the screen's edge.
  postButton: { marginVertical: -10, marginRight: -10 },
});
