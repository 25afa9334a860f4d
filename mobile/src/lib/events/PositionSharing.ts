import {
  calculateDistanceM,
  eventEndpoints,
  idSchema,
  isStalePosition,
  POSITION_INTERVAL_MS,
  SerialQueue,
  type LatLng,
  type TimedPosition,
} from '@kelok/core';
import { z } from 'zod';
import { createStore } from 'zustand';

import { hasErrorCode, RequestError } from '@/api/RequestError';
import { i18n } from '@/i18n/i18n';
import { logError } from '@/lib/logError';
import type { Outbox } from '@/lib/outbox/Outbox';
import { selectEntries } from '@/lib/outbox/outboxEntry';
import type { RealtimeClient } from '@/lib/realtime/RealtimeClient';
import { findSensitivePosition } from '@/lib/recorder/findSensitivePosition';
import { isTracking, type RideRecorder } from '@/lib/recorder/RideRecorder';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';
import { JsonFile } from '@/storage/JsonFile';

import { getSharingResourceId, setSharingOperation } from './eventOperations';
import { SeparationNotifier } from './SeparationNotifier';
import { showRideNotification } from './showRideNotification';

/** A fix from a cell tower can be kilometres off, which would look like a lost rider. */
const MAX_SHARED_ACCURACY_M = 200;
/** Covers a fuel station or a café, and the drift of a phone at rest. */
const REVEALED_RADIUS_M = 100;

const storedSharingSchema = z.object({ version: z.literal(1), eventId: idSchema });

type SharingContext = RuntimeContext & {
  outbox: Outbox;
  realtime: RealtimeClient;
  recorder: RideRecorder;
};

/**
 * Sends the recorder's position to one live ride. Fixes drive it and its state is on disk, so it
 * goes on with timers held, and in a process that the system has restarted for a fix.
 */
export class PositionSharing {
  readonly store = createStore<{ eventId: string | null }>(() => ({ eventId: null }));
  private readonly queue = new SerialQueue();
  private readonly file: JsonFile<z.infer<typeof storedSharingSchema>>;
  private readonly separations: SeparationNotifier;
  /** Kept in memory only, so that a restart hides the rider again. */
  private revealedPosition: LatLng | null = null;
  private startedAtMs = 0;
  private lastSentIntervalIndex: number | null = null;

  constructor(private readonly context: SharingContext) {
    this.file = new JsonFile(context.files, 'position-sharing.json', storedSharingSchema);
    this.separations = new SeparationNotifier(context);
  }

  /** Call after the recorder and the outbox are restored. Returns the functions that unsubscribe. */
  async restore(): Promise<(() => void)[]> {
    const { realtime, recorder } = this.context;
    this.setEventId((await this.file.tryRead())?.eventId ?? null);
    this.stopIfRecordingEnded();
    return [
      recorder.store.subscribe(() => this.stopIfRecordingEnded()),
      realtime.subscribe('ready', () => this.sendDuePosition()),
      realtime.subscribe('event_changed', ({ eventId }) => {
        this.stopIfRevoked(eventId).catch((error: unknown) =>
          logError(`cannot check sharing in event ${eventId}`, error),
        );
      }),
    ];
  }

  /** Starts or continues the recording too, so it needs the foreground and the location permission. */
  startSharing(eventId: string): Promise<void> {
    const { recorder } = this.context;
    return this.queue.runTask(async () => {
      if (this.store.getState().eventId !== eventId) await this.clearSharing();
      await (recorder.store.getState().ride ? recorder.resume() : recorder.start());
      await recorder.setGroupRideId(eventId);
      await this.enqueueSharing(eventId, true);
      await this.file.write({ version: 1, eventId });
      this.setEventId(eventId);
    });
  }

  /** The recording goes on. */
  stopSharing(): Promise<void> {
    return this.queue.runTask(() => this.clearSharing());
  }

  /** Shows the rider inside a privacy zone, until they leave this place. */
  revealPosition(): void {
    this.revealedPosition = this.findPosition();
    this.lastSentIntervalIndex = null;
    this.sendDuePosition();
  }

  sendDuePosition(): void {
    const { outbox, realtime, recorder, services } = this.context;
    const { eventId } = this.store.getState();
    const nowMs = services.clock.now();
    // Counted from the start, so that a late batch of fixes does not delay the following positions.
    const intervalIndex = Math.floor((nowMs - this.startedAtMs) / POSITION_INTERVAL_MS);
    if (!eventId || intervalIndex === this.lastSentIntervalIndex || this.hasUnsentChange(eventId))
      return;

    const position = this.findPosition();
    const { ride } = recorder.store.getState();
    if (!ride || !position || isStalePosition(position, nowMs)) return;
    const { revealedPosition } = this;
    if (revealedPosition && calculateDistanceM(revealedPosition, position) > REVEALED_RADIUS_M)
      this.revealedPosition = null;

    const { lat, lng, seenAtMs } = position;
    const ageMs = Math.max(0, nowMs - seenAtMs);
    const zoneFields = {
      sensitivePosition: findSensitivePosition(ride.recording, outbox),
      ignoresZones: this.revealedPosition !== null,
    };
    if (!realtime.send({ type: 'position', eventId, lat, lng, ageMs, ...zoneFields })) return;
    this.lastSentIntervalIndex = intervalIndex;
    this.separations.checkRiders(eventId, position);
  }

  private findPosition(): TimedPosition | null {
    const { ride } = this.context.recorder.store.getState();
    const fix = isTracking(ride) && ride?.recording.lastFix;
    if (!fix || (fix.accuracyM ?? 0) > MAX_SHARED_ACCURACY_M) return null;
    return { lat: fix.lat, lng: fix.lng, seenAtMs: fix.t };
  }

  private setEventId(eventId: string | null): void {
    this.startedAtMs = this.context.services.clock.now();
    this.lastSentIntervalIndex = null;
    this.revealedPosition = null;
    this.store.setState({ eventId });
    this.context.realtime.setNeededInBackground(eventId !== null);
  }

  private async clearSharing(): Promise<void> {
    const { eventId } = this.store.getState();
    if (!eventId) return;
    this.setEventId(null);
    await this.file.delete();
    await this.enqueueSharing(eventId, false);
  }

  /** A refused entry is discarded first, because it would keep the last position from being erased. */
  private async enqueueSharing(eventId: string, isSharing: boolean): Promise<void> {
    const { outbox } = this.context;
    const resourceId = getSharingResourceId(eventId);
    const isBlocked = outbox.store
      .getState()
      .entries.some((entry) => entry.resourceId === resourceId && entry.failure);
    const payload = { eventId, isSharing };
    if (isBlocked) await outbox.enqueueReplacement(setSharingOperation, resourceId, payload);
    else await outbox.enqueue(setSharingOperation, resourceId, payload);
  }

  private hasUnsentChange(eventId: string): boolean {
    const { entries } = this.context.outbox.store.getState();
    return selectEntries(entries, setSharingOperation).some(
      ({ payload, failure }) => payload.eventId === eventId && !failure,
    );
  }

  private stopIfRecordingEnded(): void {
    const { ride } = this.context.recorder.store.getState();
    if (ride && ride.status !== 'stopped') return;
    this.stopSharing().catch((error: unknown) =>
      logError('cannot store the end of position sharing', error),
    );
  }

  private async stopIfRevoked(eventId: string): Promise<void> {
    const state = this.store.getState();
    if (state.eventId !== eventId || this.hasUnsentChange(eventId)) return;
    if (!(await this.fetchIsRevoked(eventId)) || this.store.getState() !== state) return;
    await this.stopSharing();
    showRideNotification(this.context, eventId, {
      id: 'sharing-stopped',
      title: i18n.t('events.live.sharingStopped'),
      body: i18n.t('events.live.stillRecording'),
    });
  }

  private async fetchIsRevoked(eventId: string): Promise<boolean> {
    try {
      const { isSharing } = await this.context.api.call(eventEndpoints.get, {
        params: { eventId },
      });
      return !isSharing;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      // After any other failure, the next refused position repeats the check.
      return hasErrorCode(error, 'not_found');
    }
  }
}
