import { useEffect, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { SECOND_MS } from '../functions/shared/durations';

/** Counts down from `durationSeconds`. It reads the clock, because timers stop in the background. */
export default function useCountdown(durationSeconds) {
  const { clock } = useDependencies();
  const [startMs, setStartMs] = useState(clock.getNowMs);
  const [nowMs, setNowMs] = useState(startMs);
  const remainingSeconds = Math.max(0, durationSeconds - Math.round((nowMs - startMs) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(clock.getNowMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function restartCountdown() {
    const newStartMs = clock.getNowMs();
    setStartMs(newStartMs);
    setNowMs(newStartMs);
  }

  return { remainingSeconds, restartCountdown };
}
