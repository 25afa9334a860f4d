import type { LocationFix } from '@kelok/core';

const MAX_CLOCK_DIFFERENCE_MS = 30_000;
const MAX_STEADY_VARIATION_MS = 2000;
const MIN_STEADY_BATCH_COUNT = 5;
const MIN_STEADY_DURATION_MS = 10_000;

/** Consecutive batches whose newest fixes arrived at the same age. */
interface SteadyRun {
  ageMs: number;
  startedAtMs: number;
  batchCount: number;
}

/**
 * Moves fix times onto the phone's clock. Android can stamp a fix with satellite time, and on a phone
 * whose clock is an hour fast every fix of the first hour would then fall before Start.
 */
export class FixTimeCorrector {
  private offsetMs = 0;
  private run: SteadyRun | null = null;

  correctBatch(fixes: readonly LocationFix[], nowMs: number): LocationFix[] {
    if (fixes.length === 0) return [];
    const ageMs = nowMs - Math.max(...fixes.map(({ t }) => t));
    if (!this.run || Math.abs(ageMs - this.run.ageMs) > MAX_STEADY_VARIATION_MS) {
      this.run = { ageMs, startedAtMs: nowMs, batchCount: 0 };
    }
    this.run.batchCount += 1;

    // No fix comes from the future, but an old one may only be late, until its age proves steady.
    const isSteady =
      this.run.batchCount >= MIN_STEADY_BATCH_COUNT &&
      nowMs - this.run.startedAtMs >= MIN_STEADY_DURATION_MS;
    const differenceMs = ageMs - this.offsetMs;
    if (Math.abs(differenceMs) > MAX_CLOCK_DIFFERENCE_MS && (differenceMs < 0 || isSteady)) {
      this.offsetMs = ageMs;
    }
    return fixes.map((fix) => ({ ...fix, t: fix.t + this.offsetMs }));
  }
}
