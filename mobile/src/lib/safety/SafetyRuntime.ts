import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/ApiClient';
import type { DeviceServices } from '@/device/DeviceServices';
import type { RideRecorder } from '@/lib/recorder/RideRecorder';
import type { AccountFileStore } from '@/storage/AccountFileStore';

import { AlertManager } from './AlertManager';
import { AlertSignals } from './AlertSignals';
import { AlertSynchronizer } from './AlertSynchronizer';
import { CrashMonitor } from './CrashMonitor';

export interface SafetyContext {
  services: DeviceServices;
  api: ApiClient;
  queryClient: QueryClient;
  files: AccountFileStore;
  recorder: RideRecorder;
}

/** Connects detection, alerts and their signals. It needs neither a screen nor a session. */
export class SafetyRuntime {
  readonly alerts: AlertManager;
  readonly signals: AlertSignals;
  readonly crashMonitor: CrashMonitor;
  private readonly synchronizer: AlertSynchronizer;

  constructor(private readonly context: SafetyContext) {
    const { services, api, queryClient, files, recorder } = context;
    this.alerts = new AlertManager(services.clock, files);
    this.signals = new AlertSignals(services, this.alerts);
    this.synchronizer = new AlertSynchronizer(this.alerts, api, queryClient, services.clock);
    this.crashMonitor = new CrashMonitor(services, recorder, {
      handleCrash: () => this.alerts.startCountdown(),
      handleBatch: () => this.synchronizer.checkDeadlines(),
    });
  }

  /**
   * Loads stored alerts, and applies a Cancel that was tapped while the app was dead.
   * Returns a function that stops everything.
   */
  async start(): Promise<() => void> {
    const { services, recorder } = this.context;
    await this.alerts.restore();
    this.recordRideFix();
    const stopFunctions = [
      this.signals.start(),
      this.crashMonitor.start(),
      recorder.store.subscribe(({ ride }, previous) => {
        // A crash before the ride's first fix still gets the last known position.
        if (ride && !previous.ride) void this.refreshPosition();
        this.recordRideFix();
        this.synchronizer.checkDeadlines();
      }),
      services.status.subscribe((status, previous) => {
        const hasChanged =
          status.isOnline !== previous.isOnline || status.isForeground !== previous.isForeground;
        if (hasChanged) this.synchronizer.retryNow();
      }),
    ];
    return () => {
      this.synchronizer.stop();
      for (const stop of stopFunctions) stop();
    };
  }

  /** Call it once the session's status is known: an earlier request would go without the token. */
  startRequests(): void {
    this.synchronizer.start();
  }

  flushRequests(): Promise<void> {
    return this.synchronizer.flushRequests();
  }

  /** No alert waits for this. It can fail for want of access or sky, and the text then says so. */
  async refreshPosition(): Promise<void> {
    const { location } = this.context.services;
    await Promise.allSettled(
      [location.getLastKnownFix(), location.getCurrentFix()].map(async (fix) => {
        this.alerts.recordFix(await fix);
        this.synchronizer.retryNow();
      }),
    );
  }

  private recordRideFix(): void {
    this.alerts.recordFix(this.context.recorder.store.getState().ride?.recording.lastFix ?? null);
  }
}
