import { RateLimiterMemory } from 'rate-limiter-flexible';

export const MAX_PAUSE_DURATION_MS = 500;
export const PAUSE_COUNT_LIMIT = { points: 5, duration: 60 };
/** In milliseconds for the whole process, so that many alerts behind a stalled gateway cannot stop it. */
export const PAUSE_TIME_LIMIT = { points: 4000, duration: 10 };
const PROCESS_KEY = 'process';

/**
 * Pauses the other database work of this process while an alert is in progress. Each statement of an
 * alert waits for a turn of the event loop, and other requests and jobs make the turns long.
 */
export class AlertPriority {
  private readonly pauses = new Set<Promise<unknown>>();
  private readonly countLimiter = new RateLimiterMemory(PAUSE_COUNT_LIMIT);
  private readonly timeLimiter = new RateLimiterMemory(PAUSE_TIME_LIMIT);

  /** Pauses until `task` settles, unless a limit is reached. `task` must not use the main pool. */
  async pauseOtherWork(limitKey: string, task: Promise<unknown>): Promise<void> {
    const settlement = Promise.allSettled([task]);
    if (await this.isOverLimit(limitKey)) return;

    const startTimeMs = performance.now();
    const timeout = new Promise((resolve) => setTimeout(resolve, MAX_PAUSE_DURATION_MS));
    const pause = Promise.race([settlement, timeout]);
    this.pauses.add(pause);
    await pause;
    this.pauses.delete(pause);
    await this.timeLimiter.penalty(PROCESS_KEY, Math.ceil(performance.now() - startTimeMs));
  }

  /** Ignores alerts that start later, so it takes at most `MAX_PAUSE_DURATION_MS`. */
  async waitForAlerts(): Promise<void> {
    await Promise.all(this.pauses);
  }

  private async isOverLimit(limitKey: string): Promise<boolean> {
    const { consumedPoints: count } = await this.countLimiter.penalty(limitKey);
    const pausedMs = (await this.timeLimiter.get(PROCESS_KEY))?.consumedPoints ?? 0;
    return count > PAUSE_COUNT_LIMIT.points || pausedMs >= PAUSE_TIME_LIMIT.points;
  }
}
