import { trackingEndpoints } from '@kelok/core';

import type { Outbox } from '@/lib/outbox/Outbox';
import type { SafetyContext, SafetyRuntime } from '@/lib/safety/SafetyRuntime';

import { CheckInManager } from './CheckInManager';
import { CheckInReminders } from './CheckInReminders';
import { PositionReporter } from './PositionReporter';
import { RequestRepeater } from './RequestRepeater';
import { TrackingLinkManager } from './TrackingLinkManager';

/** Connects the check-in, the tracking link and their position reports. It needs no screen. */
export class TrackingRuntime {
  readonly checkIn: CheckInManager;
  readonly link: TrackingLinkManager;
  readonly reminders: CheckInReminders;
  private readonly repeaters: RequestRepeater[];

  constructor(private readonly context: SafetyContext & { safety: SafetyRuntime; outbox: Outbox }) {
    this.checkIn = new CheckInManager(context);
    this.link = new TrackingLinkManager(context);
    this.reminders = new CheckInReminders(context, this.checkIn);
    const reporter = new PositionReporter(context, this.checkIn, this.link);
    this.repeaters = [this.checkIn, this.link, reporter].map(
      (source) => new RequestRepeater(context.services.clock, source),
    );
  }

  /** Call it after the recorder is restored. Returns a function that stops everything. */
  async start(): Promise<() => void> {
    const { services, recorder, safety } = this.context;
    await this.checkIn.restore();
    await this.link.restore();
    // Fixes and motion batches arrive while timers are held, the latter also with no GPS.
    const stores = [this.checkIn.store, this.link.store, recorder.store, safety.crashMonitor.store];
    const stopFunctions = [
      ...stores.map((store) => store.subscribe(() => this.checkDeadlines())),
      this.reminders.start(),
      services.status.subscribe((status, previous) => {
        const hasReconnected = status.isOnline && !previous.isOnline;
        const hasResumed = status.isForeground && !previous.isForeground;
        if (hasReconnected || hasResumed) void this.flushRequests();
      }),
    ];
    return () => {
      for (const repeater of this.repeaters) repeater.setRunning(false);
      for (const stop of stopFunctions) stop();
    };
  }

  /** Call it once the session's status is known: an earlier request would go without the token. */
  startRequests(): void {
    this.link.checkExpiry();
    for (const repeater of this.repeaters) repeater.setRunning(true);
  }

  /** Resolves once every unconfirmed change has had an attempt. */
  async flushRequests(): Promise<void> {
    await Promise.all(this.repeaters.map((repeater) => repeater.sendNow()));
  }

  /** A rider whose battery died can sign in on another phone and answer there. */
  async loadServerState(signal?: AbortSignal): Promise<void> {
    const checkIn = this.checkIn.store.getState();
    const link = this.link.store.getState();
    const reply = await this.context.api.call(trackingEndpoints.getCurrent, {}, { signal });
    // A change made during the request is newer than the reply.
    if (checkIn === this.checkIn.store.getState()) this.checkIn.adoptServerState(reply.checkIn);
    if (link === this.link.store.getState()) this.link.adoptServerState(reply.link);
  }

  private checkDeadlines(): void {
    this.link.checkExpiry();
    for (const repeater of this.repeaters) repeater.checkDeadline();
  }
}
