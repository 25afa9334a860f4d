import { trackingEndpoints, type TrackingReport } from '@kelok/core';

import type { Outbox } from '@/lib/outbox/Outbox';
import { findSensitivePosition } from '@/lib/recorder/findSensitivePosition';
import type { ActiveRide } from '@/lib/recorder/RideRecorder';
import { convertFixToPosition, createReportedPosition } from '@/lib/safety/localAlert';
import type { SafetyContext } from '@/lib/safety/SafetyRuntime';

import type { CheckInManager } from './CheckInManager';
import type { RepeatedRequest } from './RequestRepeater';
import { getCurrentCountry, type TrackingLinkManager } from './TrackingLinkManager';

/** Longer than a red light. */
const MIN_STOP_DURATION_MS = 120_000;

function getRideState({ status, recording }: ActiveRide): TrackingReport['rideState'] {
  if (status !== 'recording') return status === 'stopped' ? 'ended' : 'stopped';
  const { lastFix, stats, resumedAtMs } = recording;
  // A fix becomes a point only once the bike has moved.
  const movedAtMs = Math.max(resumedAtMs, stats.lastPoint?.t ?? 0);
  return lastFix && lastFix.t - movedAtMs > MIN_STOP_DURATION_MS ? 'stopped' : 'riding';
}

/** Reports the ride's position and the battery while a check-in is armed or a link is on. */
export class PositionReporter {
  constructor(
    private readonly context: SafetyContext & { outbox: Outbox },
    private readonly checkIn: CheckInManager,
    private readonly link: TrackingLinkManager,
  ) {}

  getRequest(): RepeatedRequest | null {
    const { ride } = this.context.recorder.store.getState();
    const watcherIds = this.listWatcherIds();
    if (!ride || ride.status === 'interrupted' || watcherIds.length === 0) return null;
    const hasFix = ride.recording.lastFix !== null;
    return {
      key: [...watcherIds, ride.status, hasFix].join(':'),
      send: () => this.sendReport(ride),
    };
  }

  private listWatcherIds(): string[] {
    const checkIn = this.checkIn.getValue();
    const link = this.link.getValue();
    return [
      ...(checkIn?.state === 'armed' && checkIn.confirmed ? [checkIn.id] : []),
      ...(link && !link.endReason ? [link.id] : []),
    ];
  }

  private async sendReport(ride: ActiveRide): Promise<void> {
    const { api, outbox, services } = this.context;
    const position = convertFixToPosition(ride.recording.lastFix);
    const body = {
      rideState: getRideState(ride),
      batteryPercent: await services.battery.getPercent(),
      position: createReportedPosition(position, services.clock.now()),
      sensitivePosition: findSensitivePosition(ride.recording, outbox),
      country: getCurrentCountry(),
    };
    await api.call(trackingEndpoints.report, { body });
  }
}
