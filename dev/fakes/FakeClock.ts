import type { Clock } from '@/device/Clock';

import type { PhoneStateStore } from './phoneState';

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** Runs at real speed, can jump ahead, and like Android holds timers while the screen is locked. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private nextCheck: ReturnType<typeof setTimeout> | undefined;
  private hasEnded = false;

  constructor(private readonly state: PhoneStateStore) {
    state.subscribe(() => this.runDueTimers());
  }

  now(): number {
    return Date.now() + this.state.getState().clockOffsetMs;
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueAtMs: this.now() + delayMs, callback };
    if (!this.hasEnded) this.timers.add(timer);
    this.scheduleCheck();
    return () => {
      this.timers.delete(timer);
      this.scheduleCheck();
    };
  }

  advanceTime(durationMs: number): void {
    this.state.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
  }

  /** What the end of the process does. A timer that starts afterwards never fires. */
  cancelTimers(): void {
    this.hasEnded = true;
    this.timers.clear();
    this.scheduleCheck();
  }

  private runDueTimers(): void {
    if (!this.state.getState().isForeground) return;
    for (const timer of [...this.timers]) {
      if (timer.dueAtMs <= this.now() && this.timers.delete(timer)) timer.callback();
    }
    this.scheduleCheck();
  }

  private scheduleCheck(): void {
    clearTimeout(this.nextCheck);
    if (this.timers.size === 0) return;
    const dueAtMs = Math.min(...[...this.timers].map((timer) => timer.dueAtMs));
    this.nextCheck = setTimeout(() => this.runDueTimers(), Math.max(0, dueAtMs - this.now()));
  }
}
