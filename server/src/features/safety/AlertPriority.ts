import { RateLimiterMemory } from 'rate-limiter-flexible';

export const MAX_PRIORITY_DURATION_MS = 500;
export const MAX_PRIORITY_COUNT_PER_MINUTE = 5;

/**
 * Keeps other requests and jobs of this process from starting while an alert is in progress. Each
 * statement of an alert waits for a turn of the event loop, and other work makes the turns long.
 */
export class AlertPriority {
  private readonly activePeriods = new Set<Promise<void>>();
  private readonly limiter = new RateLimiterMemory({
    points: MAX_PRIORITY_COUNT_PER_MINUTE,
    duration: 60,
  });

  /** Past the limit for `limitKey`, `task` still runs, but delays nothing else. */
  async runWithPriority<Result>(limitKey: string, task: () => Promise<Result>): Promise<Result> {
    const { consumedPoints } = await this.limiter.penalty(limitKey);
    if (consumedPoints > MAX_PRIORITY_COUNT_PER_MINUTE) return task();

    const result = task();
    const period = new Promise<void>((resolve) => {
      setTimeout(resolve, MAX_PRIORITY_DURATION_MS);
      void Promise.allSettled([result]).then(() => resolve());
    }).finally(() => this.activePeriods.delete(period));
    this.activePeriods.add(period);
    return result;
  }

  /** Ignores alerts that start later, so it takes at most `MAX_PRIORITY_DURATION_MS`. */
  async waitForAlerts(): Promise<void> {
    await Promise.all(this.activePeriods);
  }
}
