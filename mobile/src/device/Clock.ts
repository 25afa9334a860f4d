export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /**
   * Returns a function that cancels the timer. Android holds timers while the screen is locked, so
   * a deadline that matters is also checked on native events such as fixes.
   */
  startTimer(callback: () => void, delayMs: number): () => void;
}
