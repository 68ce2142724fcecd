import { useNowMs } from '../../contexts/ClockContext';
import { formatInstant } from '../../functions/shared/cityTime';
import { formatCount, formatTimeRange, joinDetails } from '../../functions/shared/formatting';
import { dismissSeries, useDismissedSeriesStore } from '../../stores/dismissedSeriesStore';
import { listEndingSeries } from '../../utils/weeklySeries';
import PromptCard from './PromptCard';

/** Offers to extend the first weekly series in `items` that is running out. */
export default function SeriesPrompt({ collectionName, items, business, actions }) {
  const { timezone } = business;
  const dismissedIds = useDismissedSeriesStore((state) => state.seriesIds);
  const series = listEndingSeries(collectionName, items, useNowMs(), timezone).find(
    ({ lastItem }) => !dismissedIds.includes(lastItem.seriesId),
  );
  if (!series) return null;

  const { lastItem, repeatCount } = series;
  return (
    <PromptCard
      icon="repeat"
      title="Keep it going?"
      message={`${lastItem.title ?? lastItem.label} ends ${formatInstant(lastItem.startMs, timezone, 'MMM D')}`}
      detail={joinDetails(
        formatInstant(lastItem.startMs, timezone, '[Every] dddd'),
        formatTimeRange(lastItem, timezone),
      )}
      otherAction={{ label: 'Let it end', onPress: () => dismissSeries(lastItem.seriesId) }}
      acceptAction={{
        label: `Add ${formatCount(repeatCount, 'week')}`,
        onPress: () => actions.extendSeries(collectionName, series),
      }}
    />
  );
}
