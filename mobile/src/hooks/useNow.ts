import { useEffect, useState } from 'react';

import { useServices } from './useAppRuntime';

/** The current time as state, because React Compiler caches a clock read made during render. */
export function useNow(intervalMs: number): number {
  const { clock, status } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    const updateTime = (): void => setNowMs(clock.now());
    const interval = setInterval(updateTime, intervalMs);
    const unsubscribe = status.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, status, intervalMs]);
  return nowMs;
}
