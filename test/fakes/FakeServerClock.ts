import type { Clock } from '@kelok/server/context';

/** Runs at real speed from a time that a test can move. */
export class FakeServerClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  setTime(timestamp: string): void {
    this.offsetMs = Date.parse(timestamp) - Date.now();
  }

  resetTime(): void {
    this.offsetMs = 0;
  }
}
