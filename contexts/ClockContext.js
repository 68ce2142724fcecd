import { createContext, use, useCallback, useEffect, useState } from 'react';
import { MINUTE_MS } from '../functions/shared/durations';
import { subscribeToForeground } from '../utils/appState';
import { useDependencies } from './DependenciesContext';

const NowContext = createContext(0);
const RefreshClockContext = createContext(null);

/** One clock for every screen. It advances each minute, on each snapshot and on return to the foreground. */
export function ClockProvider({ children }) {
  const { clock } = useDependencies();
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  const refreshClock = useCallback(() => setNowMs(clock.getNowMs()), [clock]);

  useEffect(() => {
    const timer = setTimeout(refreshClock, MINUTE_MS - (nowMs % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [nowMs, refreshClock]);

  useEffect(() => subscribeToForeground(refreshClock), [refreshClock]);

  return (
    <RefreshClockContext value={refreshClock}>
      <NowContext value={nowMs}>{children}</NowContext>
    </RefreshClockContext>
  );
}

export function useNowMs() {
  return use(NowContext);
}

export function useRefreshClock() {
  return use(RefreshClockContext);
}
