import type { LocationFix } from '@kelok/core';
import { createStore } from 'zustand';

import type { FakeClock } from './FakeClock';
import type { FakeLocationProvider } from './FakeLocationProvider';
import type { PhoneStateStore } from './phoneState';

const TICK_INTERVAL_MS = 200;
/** With the screen locked, fixes arrive late and in batches that span this long. */
const BACKGROUND_BATCH_MS = 5000;

/** Rides a track with the fake phone. The phone's clock speeds up with the track. */
export class TrackPlayer {
  /** The played share of the track, or null while none is playing. */
  readonly store = createStore<{ progress: number | null }>(() => ({ progress: null }));

  constructor(
    private readonly state: PhoneStateStore,
    private readonly clock: FakeClock,
    private readonly location: FakeLocationProvider,
  ) {}

  get isPlaying(): boolean {
    return this.store.getState().progress !== null;
  }

  async playTrack(track: readonly LocationFix[], speedFactor: number): Promise<void> {
    const shiftMs = this.clock.now() + 1000 - (track[0]?.t ?? 0);
    const remainingFixes = track.map((fix) => ({ ...fix, t: fix.t + shiftMs }));
    this.store.setState({ progress: 0 });

    while (remainingFixes.length > 0 && this.isPlaying) {
      this.store.setState({ progress: 1 - remainingFixes.length / track.length });
      const tickStartMs = Date.now();
      await this.location.emitFixes(remainingFixes.splice(0, this.countDueFixes(remainingFixes)));
      if (remainingFixes.length === 0) break;
      await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
      const remainingMs = Math.max(0, (remainingFixes.at(-1)?.t ?? 0) - this.clock.now());
      this.clock.advanceTime(Math.min(remainingMs, (Date.now() - tickStartMs) * (speedFactor - 1)));
    }
    this.stopTrack();
  }

  stopTrack(): void {
    this.store.setState({ progress: null });
  }

  private countDueFixes(fixes: readonly LocationFix[]): number {
    const nowMs = this.clock.now();
    const firstFutureIndex = fixes.findIndex((fix) => fix.t > nowMs);
    if (firstFutureIndex === -1) return fixes.length;
    const isBatchComplete = nowMs - (fixes[0]?.t ?? nowMs) >= BACKGROUND_BATCH_MS;
    return this.state.getState().isForeground || isBatchComplete ? firstFutureIndex : 0;
  }
}
