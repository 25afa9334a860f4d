import type { Clock } from '../Clock';

export const nativeClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
