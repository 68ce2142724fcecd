import { onlineManager, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRefreshClock } from '../../contexts/ClockContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { SECOND_MS } from '../../functions/shared/durations';
import { isInBounds } from '../../functions/shared/geo';
import { SAVED_AREA_KEY } from '../../services/loadedBusinesses';
import { createMapFeed } from '../../services/mapFeed';
import { subscribeToMapQuery } from '../../services/mapService';
import { isConnectionError } from '../../utils/errors';
import { buildSavedArea } from '../../utils/map/savedArea';
import { getBoundsCenter } from '../../utils/map/viewport';
import useIsForeground from '../useIsForeground';
import useIsOnline from '../useIsOnline';

const NO_BUSINESSES = [];

// Saving serializes the whole area, so it waits for a pause between changes.
const SAVE_DELAY_MS = SECOND_MS;

/** `data` is the last area that loaded completely, also after a restart. */
export function useSavedMapArea() {
  return useQuery({ queryKey: SAVED_AREA_KEY, queryFn: skipToken, structuralSharing: false });
}

function useAreaSaving(result) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!result) return undefined;
    const saveArea = () =>
      queryClient.setQueryData(SAVED_AREA_KEY, buildSavedArea(result), { updatedAt: result.updatedAtMs });
    const timer = setTimeout(saveArea, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient, result]);
}

/**
 * Keeps the businesses around `bounds` current while the app is in the foreground. The result has the
 * state fields of `useLiveQuery`. `hasAreaData` tells an empty area from one that has not loaded.
 */
export function useMapBusinesses({ cityId, bounds, shouldIncludeAll }) {
  const { clock, crashReporter, firebase } = useDependencies();
  const refreshClock = useRefreshClock();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { data: savedArea, dataUpdatedAt: savedAtMs } = useSavedMapArea();
  const [latestResult, setLatestResult] = useState(null);
  const [serverResult, setServerResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  const [feed] = useState(() =>
    createMapFeed({
      savedArea,
      subscribe: (plannedQuery, observer) => subscribeToMapQuery(firebase, plannedQuery, clock.getNowMs(), observer),
      onChange(result, hasNewBusinesses) {
        const isFromServer = result.isComplete && !result.error && onlineManager.isOnline();
        if (isFromServer) setServerResult({ ...result, updatedAtMs: clock.getNowMs() });
        if (hasNewBusinesses) refreshClock();
        setLatestResult(result);
      },
    }),
  );

  const isListening = isForeground && cityId !== null;
  useEffect(() => (isListening ? feed.stop : undefined), [feed, isListening, attemptCount]);
  useEffect(() => {
    if (isListening) feed.setArea({ cityId, bounds, shouldIncludeAll });
  }, [feed, isListening, attemptCount, cityId, bounds, shouldIncludeAll]);
  useAreaSaving(serverResult);

  const result = latestResult?.cityId === cityId ? latestResult : null;
  const cityArea = savedArea?.cityId === cityId ? savedArea : null;
  const businesses = (result ?? cityArea)?.businesses ?? NO_BUSINESSES;
  const error = result?.error ?? null;
  const isComplete = Boolean(result?.isComplete);
  const isUnreachable = !isOnline || error !== null;
  const hasAreaData = isComplete || (cityArea !== null && isInBounds(getBoundsCenter(bounds), cityArea.bounds));

  useEffect(() => {
    if (error && !isConnectionError(error)) crashReporter.captureError(error);
  }, [crashReporter, error]);

  return {
    businesses,
    hasAreaData,
    isLoading: cityId !== null && !isComplete && !isUnreachable,
    isShowingSavedData: isUnreachable && (hasAreaData || businesses.length > 0),
    isTruncated: isComplete ? result.isTruncated : isUnreachable && Boolean(cityArea?.isTruncated),
    updatedAtMs: serverResult?.updatedAtMs ?? (savedAtMs || clock.getNowMs()),
    retry: () => setAttemptCount((count) => count + 1),
  };
}
