import { useNowMs } from '../../contexts/ClockContext';
import { formatCover } from '../../functions/shared/formatting';
import { getEventStatus } from '../../utils/itemStatus';
import DatedRow from './DatedRow';

/** Remaining props (`notice`, `accessory`, `onPress`) go to DatedRow. */
export default function EventRow({ event, business, ...rowProps }) {
  const nowMs = useNowMs();
  const status = getEventStatus(event, business, nowMs);
  return (
    <DatedRow
      occurrence={event}
      timezone={business.timezone}
      title={event.title}
      details={[formatCover(event.cover), event.seriesId && 'Weekly', event.locationLabel]}
      status={status.isException || event.startMs <= nowMs ? status : null}
      {...rowProps}
    />
  );
}
