import type { AlertPosition, LocationFix, SafetyAlert } from '@kelok/core';
import { z } from 'zod';

import type { Clock } from '@/device/Clock';
import type { FileStore } from '@/device/FileStore';
import { FileBackedStore } from '@/storage/FileBackedStore';

import {
  convertFixToPosition,
  createLocalAlert,
  localAlertSchema,
  needsPosition,
  type LocalAlert,
} from './localAlert';

/** How long a confirmed alert stays on the phone, where it offers "I'm OK now". */
const RETENTION_MS = 24 * 60 * 60_000;

/**
 * The phone's open alerts. There can be several, because an unconfirmed cancel must outlast the
 * next crash. A change takes effect before it is stored, so a full disk stops no alert.
 */
export class AlertManager extends FileBackedStore<LocalAlert[]> {
  private latestPosition: AlertPosition | null = null;

  constructor(
    private readonly clock: Clock,
    files: FileStore,
  ) {
    super(files, 'alerts.json', z.array(localAlertSchema), []);
  }

  override async restore(): Promise<void> {
    await super.restore();
    const nowMs = this.clock.now();
    const alerts = this.listAlerts().filter(
      ({ confirmedAtMs }) => nowMs - (confirmedAtMs ?? nowMs) < RETENTION_MS,
    );
    this.store.setState({ value: alerts });
  }

  listAlerts(): LocalAlert[] {
    return this.getValue();
  }

  findAlert(alertId: string): LocalAlert | undefined {
    return this.listAlerts().find(({ id }) => id === alertId);
  }

  /** Returns the alert that would be raised now, without raising it. */
  createAlert(kind: LocalAlert['kind']): LocalAlert {
    return createLocalAlert(kind, this.latestPosition, this.clock.now());
  }

  /** Keeps the newest valid fix, for the next alert and the next request of an open one. */
  recordFix(fix: LocationFix | null): void {
    const position = convertFixToPosition(fix);
    if (position && position.locatedAtMs > (this.latestPosition?.locatedAtMs ?? 0)) {
      this.latestPosition = position;
    }
  }

  startCountdown(): void {
    if (!this.listAlerts().some(({ state }) => state === 'counting')) this.addAlert('crash');
  }

  sendSos(): void {
    const countdown = this.listAlerts().find(({ state }) => state === 'counting');
    if (countdown) this.sendAlert(countdown.id);
    else this.addAlert('sos');
  }

  sendAlert(alertId: string): void {
    if (this.findAlert(alertId)?.state === 'counting') this.changeState(alertId, 'sending');
  }

  /** Both Cancel and "I'm OK now". The server knows whether a text has left. */
  cancelAlert(alertId: string): void {
    if (this.findAlert(alertId)?.state !== 'cancelled') this.changeState(alertId, 'cancelled');
  }

  /** Requests for a hidden alert continue. */
  setHidden(alertId: string, isHidden: boolean): void {
    this.updateAlert(alertId, { isHidden });
  }

  recordComposerUse(alertId: string, phoneE164: string): void {
    const composedNumbers = [...(this.findAlert(alertId)?.composedNumbers ?? []), phoneE164];
    this.updateAlert(alertId, { composedNumbers });
  }

  /** Returns `alert` with the newest position that it should report. */
  attachPosition(alert: LocalAlert): LocalAlert {
    const position = this.latestPosition;
    const isNewer = (position?.locatedAtMs ?? 0) > (alert.position?.locatedAtMs ?? 0);
    return isNewer && needsPosition(alert) ? { ...alert, position } : alert;
  }

  /** `report` is null when the request failed. A reply to a superseded state is ignored. */
  recordReply(submitted: LocalAlert, report: SafetyAlert | null): void {
    const alert = this.findAlert(submitted.id);
    if (alert?.state !== submitted.state) return;
    const { id, position } = submitted;
    if (!report) return this.updateAlert(id, { position, hasRequestFailed: true });
    if (report.state === 'cancelled' && alert.composedNumbers.length === 0) {
      return this.setValue(this.listAlerts().filter((other) => other !== alert));
    }
    const confirmedAtMs = alert.confirmedAtMs ?? this.clock.now();
    // A delivery report can turn `sent` into `failed`, which the rider must see.
    const hasRegressed = alert.report?.state === 'sent' && report.state !== 'sent';
    const isHidden = alert.isHidden && !(hasRegressed && alert.state === 'sending');
    this.updateAlert(id, { position, report, confirmedAtMs, isHidden, hasRequestFailed: false });
    // The server's deadline comes first when the phone's clock was set back.
    if (report.state !== 'counting') this.sendAlert(id);
  }

  private addAlert(kind: LocalAlert['kind']): void {
    this.setValue([...this.listAlerts(), this.createAlert(kind)]);
  }

  private changeState(alertId: string, state: LocalAlert['state']): void {
    this.updateAlert(alertId, { state, stateChangedAtMs: this.clock.now(), confirmedAtMs: null });
  }

  private updateAlert(alertId: string, changes: Partial<LocalAlert>): void {
    this.setValue(
      this.listAlerts().map((alert) => (alert.id === alertId ? { ...alert, ...changes } : alert)),
    );
  }
}
