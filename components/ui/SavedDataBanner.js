import { useNowMs } from '../../contexts/ClockContext';
import { formatAge } from '../../functions/shared/formatting';
import Banner from './Banner';

/** Renders nothing unless the `useLiveQuery` result `query` is showing saved data. */
export default function SavedDataBanner({ query, style }) {
  const nowMs = useNowMs();
  if (!query.isShowingSavedData) return null;
  return (
    <Banner
      icon="cloud-offline"
      title="Showing saved data"
      detail={`Updated ${formatAge(query.updatedAtMs, nowMs)}`}
      style={style}
    />
  );
}
