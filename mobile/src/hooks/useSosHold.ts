import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { IDLE_SOS_STATE, useSosStore } from '@/store/sosStore';

import { useServices } from './useAppRuntime';

export const SOS_HOLD_DURATION_MS = 3000;

/** Calls `onComplete` at the end of a hold. Leaving the screen ends the hold and test mode. */
export function useSosHold(onComplete: () => void): void {
  const { clock, status } = useServices();
  const hold = useSosStore((state) => state.hold);
  const isFocused = useIsFocused();
  const completeHold = useEffectEvent(() => {
    if (!useSosStore.getState().hold) return;
    useSosStore.setState({ hold: null });
    onComplete();
  });

  useEffect(() => {
    if (hold && isFocused) return clock.startTimer(() => completeHold(), SOS_HOLD_DURATION_MS);
  }, [clock, hold, isFocused]);

  useEffect(() => {
    if (!isFocused) return;
    return status.subscribe(({ isForeground }, previous) => {
      if (isForeground || !previous.isForeground) return;
      // Locking the phone holds the timer, and must not stop a ring that runs by itself.
      if (useSosStore.getState().hold === 'automatic') completeHold();
      useSosStore.setState(IDLE_SOS_STATE);
    });
  }, [status, isFocused]);

  useFocusEffect(useCallback(() => () => useSosStore.setState(IDLE_SOS_STATE), []));
}
