import { useEffect, useState } from 'react';

import { useIsOnline, useServices } from './useAppRuntime';

const OFFLINE_DELAY_MS = 3000;
/** Longer, because in the mountains a signal that returns is often gone at the next bend. */
const ONLINE_DELAY_MS = 20_000;

/** Follows the connection only once it has stayed up or down for a while. */
export function useDebouncedIsOnline(): boolean {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const [debouncedIsOnline, setDebouncedIsOnline] = useState(isOnline);
  useEffect(() => {
    if (isOnline === debouncedIsOnline) return;
    return clock.startTimer(
      () => setDebouncedIsOnline(isOnline),
      isOnline ? ONLINE_DELAY_MS : OFFLINE_DELAY_MS,
    );
  }, [clock, isOnline, debouncedIsOnline]);
  return debouncedIsOnline;
}
