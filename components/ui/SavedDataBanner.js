import { useNowMs } from '../../contexts/ClockContext';
import { formatAge } from '../../functions/shared/formatting';
import useIsNarrowScreen from '../../hooks/useIsNarrowScreen';
import Banner from './Banner';

/** Renders nothing unless the `useLiveQuery` result `query` is showing saved data. */
export default function SavedDataBanner({ query, message, style }) {
  const nowMs = useNowMs();
  const isNarrow = useIsNarrowScreen();
  if (!query.isShowingSavedData) return null;
  const age = formatAge(query.updatedAtMs, nowMs);
  return (
    <Banner
      icon="cloud-offline"
      title="Showing saved data"
      detail={isNarrow ? age : `Updated ${age}`}
      message={message}
      style={style}
    />
  );
}
