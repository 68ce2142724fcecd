import { useNowMs } from '../../contexts/ClockContext';
import { getClosureException } from '../../utils/itemStatus';
import { getPopupStatus } from '../../utils/statusLabels';
import DatedRow from './DatedRow';

/** Remaining props (`notice`, `accessory`, `onPress`) go to DatedRow. */
export default function PopupRow({ popup, business, ...rowProps }) {
  const nowMs = useNowMs();
  const activeStatus = popup.startMs <= nowMs ? getPopupStatus(popup, nowMs, business.timezone) : null;
  return (
    <DatedRow
      occurrence={popup}
      timezone={business.timezone}
      title={popup.label}
      details={[popup.seriesId && 'Weekly']}
      status={getClosureException(popup, business, nowMs) ?? activeStatus}
      {...rowProps}
    />
  );
}
