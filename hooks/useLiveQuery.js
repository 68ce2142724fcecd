import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRefreshClock } from '../contexts/ClockContext';
import { useDependencies } from '../contexts/DependenciesContext';
import { isConnectionError } from '../utils/errors';
import useIsForeground from './useIsForeground';
import useIsOnline from './useIsOnline';

/**
 * Keeps a Firestore listener's data in the query cache while the app is in the foreground.
 * `subscribe(firebase, { onData, onError })` returns an unsubscribe function, and runs again only
 * when `queryKey` changes. `data` is undefined until there is a server answer or a saved one.
 */
export default function useLiveQuery({ queryKey, subscribe, isEnabled = true }) {
  const { clock, crashReporter, firebase } = useDependencies();
  const queryClient = useQueryClient();
  const refreshClock = useRefreshClock();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt } = useQuery({ queryKey, queryFn: skipToken });
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState(null);
  const listenerId = `${hashKey(queryKey)} ${attemptCount}`;

  const startListener = useEffectEvent(() =>
    subscribe(firebase, {
      onData(newData) {
        queryClient.setQueryData(queryKey, newData, { updatedAt: clock.getNowMs() });
        setFailure(null);
        refreshClock();
      },
      onError(error) {
        if (!isConnectionError(error)) crashReporter.captureError(error);
        setFailure({ listenerId, error });
      },
    }),
  );

  useEffect(() => (isEnabled && isForeground ? startListener() : undefined), [listenerId, isEnabled, isForeground]);

  const error = failure?.listenerId === listenerId ? failure.error : null;
  return {
    data,
    error,
    isLoading: isEnabled && data === undefined && isOnline && !error,
    isShowingSavedData: data !== undefined && (!isOnline || error !== null),
    updatedAtMs: dataUpdatedAt,
    retry: () => setAttemptCount((count) => count + 1),
  };
}
