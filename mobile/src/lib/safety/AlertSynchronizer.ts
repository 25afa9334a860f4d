import { alertEndpoints } from '@kelok/core';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/ApiClient';
import type { Clock } from '@/device/Clock';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/store/toastStore';

import type { AlertManager } from './AlertManager';
import {
  createAlertRequest,
  getDeadlineMs,
  getRequestIntervalMs,
  type LocalAlert,
} from './localAlert';
import { safetyQueryKeys } from './safetyQueryKeys';

const REQUEST_TIMEOUT_MS = 10_000;
/** Once the composer is on offer, a slow 2G link gets the time that it needs. */
const RETRY_TIMEOUT_MS = 30_000;

/** Includes the state, so that a cancel does not wait for a stalled earlier request. */
function getRequestKey({ id, state }: LocalAlert): string {
  return `${id}:${state}`;
}

/** Ends countdowns, and repeats each alert's request until its results are known. */
export class AlertSynchronizer {
  private readonly pendingRequests = new Map<string, Promise<void>>();
  private readonly lastReplyTimesMs = new Map<string, number>();
  private cancelTimer: (() => void) | null = null;
  private isRunning = false;

  constructor(
    private readonly alerts: AlertManager,
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
    private readonly clock: Clock,
  ) {
    alerts.store.subscribe(() => this.checkDeadlines());
  }

  start(): void {
    this.isRunning = true;
    this.retryNow();
  }

  stop(): void {
    this.isRunning = false;
    this.cancelTimer?.();
  }

  retryNow(): void {
    this.lastReplyTimesMs.clear();
    this.checkDeadlines();
  }

  /** Resolves once every open alert has had an attempt. */
  async flushRequests(): Promise<void> {
    this.retryNow();
    await Promise.all(this.pendingRequests.values());
  }

  /** Call it on every native event too, because a locked Android phone holds the timer. */
  checkDeadlines(): void {
    const alerts = this.alerts.listAlerts();
    if (!this.isRunning || alerts.length === 0) return;
    const nowMs = this.clock.now();
    const countdown = alerts.find(({ state }) => state === 'counting');
    const remainingMs = countdown ? getDeadlineMs(countdown) - nowMs : Infinity;
    // The change calls this method again.
    if (countdown && remainingMs <= 0) return this.alerts.sendAlert(countdown.id);

    for (const alert of alerts) {
      if (this.getRequestDelayMs(alert, nowMs) <= 0) {
        this.pendingRequests.set(getRequestKey(alert), this.submitAlert(alert));
      }
    }
    const delayMs = Math.min(
      remainingMs,
      ...alerts.map((alert) => this.getRequestDelayMs(alert, nowMs)),
    );
    this.cancelTimer?.();
    if (delayMs < Infinity)
      this.cancelTimer = this.clock.startTimer(() => this.checkDeadlines(), delayMs);
  }

  private getRequestDelayMs(alert: LocalAlert, nowMs: number): number {
    const key = getRequestKey(alert);
    if (this.pendingRequests.has(key)) return Infinity;
    const lastReplyAtMs = this.lastReplyTimesMs.get(key);
    // A reply from the future means that the clock was set back.
    if (lastReplyAtMs === undefined || lastReplyAtMs > nowMs) return 0;
    return lastReplyAtMs + getRequestIntervalMs(alert, nowMs) - nowMs;
  }

  /** Tries also when the phone reports no connection, because that report can be wrong. */
  private async submitAlert(storedAlert: LocalAlert): Promise<void> {
    const alert = this.alerts.attachPosition(storedAlert);
    const key = getRequestKey(alert);
    const body = createAlertRequest(alert, this.clock.now());
    const timeout = alert.hasRequestFailed ? RETRY_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    // Every failure has the same remedy: tell the rider, offer the composer and try again.
    const report = await this.api
      .call(alertEndpoints.submit, { body }, { timeout })
      .catch(() => null);
    this.pendingRequests.delete(key);
    if (!this.isRunning || !this.alerts.findAlert(alert.id)) return;

    this.lastReplyTimesMs.set(key, this.clock.now());
    this.alerts.recordReply(alert, report);
    if (!this.alerts.findAlert(alert.id)) showToast(i18n.t('safety.status.cancelled.title'));
    if (report) void this.queryClient.invalidateQueries({ queryKey: safetyQueryKeys.alerts });
  }
}
