import { describeOccurrence } from '../../functions/shared/descriptions';
import { formatSpecialSchedule, joinDetails } from '../../functions/shared/formatting';
import { ITEM_COLLECTION_BY_TYPE, summarizeTarget } from '../../functions/shared/moderation';
import { useBusinessItems } from '../../hooks/useItems';
import Card from '../ui/Card';
import ExpandableList from '../ui/ExpandableList';
import QueryView from '../ui/QueryView';
import Section from '../ui/Section';
import SkeletonRows from '../ui/SkeletonRows';
import TargetRow from './TargetRow';

const INITIAL_ITEM_COUNT = 5;

function isFirstOfSeries(item, index, items) {
  return !item.seriesId || items.findIndex(({ seriesId }) => seriesId === item.seriesId) === index;
}

/** The business's items of `targetType`, hidden or not. A business without any has no section. */
export default function ItemTargetsSection({ business, targetType, title }) {
  const query = useBusinessItems(ITEM_COLLECTION_BY_TYPE[targetType], business.id, { shouldIncludeHidden: true });

  function renderItem(item) {
    const target = {
      businessId: business.id,
      targetType,
      targetId: item.id,
      targetSummary: summarizeTarget(targetType, item),
      hiddenReason: item.hiddenBy === 'moderator' ? item.hiddenReason : null,
    };
    const schedule =
      targetType === 'special' ? formatSpecialSchedule(item) : describeOccurrence(item, business.timezone);
    return (
      <TargetRow
        key={item.id}
        target={target}
        detail={joinDetails(schedule, item.seriesId && 'Weekly', item.description)}
      />
    );
  }

  if (query.data?.length === 0) return null;
  return (
    <Section title={title}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />} isCompact>
        {(items) => (
          <Card isList>
            <ExpandableList
              items={items.filter(isFirstOfSeries)}
              initialCount={INITIAL_ITEM_COUNT}
              noun={title.toLowerCase()}
              renderItem={renderItem}
            />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
