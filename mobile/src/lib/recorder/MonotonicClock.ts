import type { Clock } from '@/device/Clock';

/** Keeps a ride's times increasing when the phone's clock is set back, as at a border. */
export class MonotonicClock {
  private lastReadingMs = 0;
  private shiftMs = 0;

  constructor(private readonly clock: Clock) {}

  now(): number {
    return this.clock.now() + this.measureShiftMs();
  }

  resetShift(): void {
    this.lastReadingMs = 0;
    this.shiftMs = 0;
  }

  /** Returns how far the phone's clock has been set back in total. */
  measureShiftMs(): number {
    const readingMs = this.clock.now();
    this.shiftMs += Math.max(0, this.lastReadingMs - readingMs);
    this.lastReadingMs = readingMs;
    return this.shiftMs;
  }
}
