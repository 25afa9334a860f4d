import { RequestError } from '@/api/RequestError';
import type { Clock } from '@/device/Clock';
import { logError } from '@/lib/logError';

const REPEAT_DELAY_MS = 60_000;
const RETRY_DELAY_MS = 10_000;

export interface RepeatedRequest {
  /** A request whose key differs from the previous one is sent without delay. */
  key: string;
  send(): Promise<void>;
}

interface RequestSource {
  /** Returns null while there is nothing to send. */
  getRequest(): RepeatedRequest | null;
}

/** Sends a source's requests one at a time: again after a minute, or sooner after a failure. */
export class RequestRepeater {
  private isRunning = false;
  private pendingAttempt: Promise<void> | null = null;
  private lastAttempt: { key: string; endedAtMs: number; delayMs: number } | null = null;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly source: RequestSource,
  ) {}

  setRunning(isRunning: boolean): void {
    this.isRunning = isRunning;
    this.checkDeadline();
  }

  /** Call it on every native event too, because a locked Android phone holds the timer. */
  checkDeadline(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    const request = this.isRunning && !this.pendingAttempt && this.source.getRequest();
    if (!request) return;
    const delayMs = this.getRemainingDelayMs(request);
    if (delayMs > 0) this.cancelTimer = this.clock.startTimer(() => this.checkDeadline(), delayMs);
    else this.pendingAttempt = this.sendRequest(request);
  }

  /** Skips the delay, and resolves once the attempt has ended, whatever its result. */
  async sendNow(): Promise<void> {
    await this.pendingAttempt;
    this.lastAttempt = null;
    this.checkDeadline();
    await this.pendingAttempt;
  }

  private async sendRequest(request: RepeatedRequest): Promise<void> {
    let delayMs = REPEAT_DELAY_MS;
    try {
      await request.send();
    } catch (error) {
      if (!(error instanceof RequestError)) logError(`cannot send request ${request.key}`, error);
      delayMs = RETRY_DELAY_MS;
    }
    this.lastAttempt = { key: request.key, endedAtMs: this.clock.now(), delayMs };
    this.pendingAttempt = null;
    this.checkDeadline();
  }

  private getRemainingDelayMs({ key }: RepeatedRequest): number {
    if (this.lastAttempt?.key !== key) return 0;
    const elapsedMs = this.clock.now() - this.lastAttempt.endedAtMs;
    // An attempt from the future means that the clock was set back.
    return elapsedMs < 0 ? 0 : this.lastAttempt.delayMs - elapsedMs;
  }
}
