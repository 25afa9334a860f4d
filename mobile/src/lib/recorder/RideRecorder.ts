import {
  applyRecordingEvent,
  createLiveLine,
  createRecording,
  extendLiveLine,
  groupPointsBySegment,
  isNewFix,
  SerialQueue,
  type LiveLine,
  type LocationFix,
  type Recording,
} from '@kelok/core';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { DeviceServices } from '@/device/DeviceServices';
import type { FileStore } from '@/device/FileStore';
import { i18n } from '@/i18n/i18n';
import { StorageError } from '@/storage/AccountFileStore';
import { RecordingJournal, type JournalEntry } from '@/storage/RecordingJournal';

import { MonotonicClock } from './MonotonicClock';
import { isRecordingEvent, replayJournal, type RecordedRide } from './replayJournal';

/**
 * When the system restarts a killed app to deliver fixes, the rider is still riding. After a longer
 * gap, such as a flat battery, the ride may be over, so the rider decides.
 */
const MAX_AUTOMATIC_RESUME_GAP_MS = 30 * 60_000;

export interface ActiveRide {
  rideId: string;
  /** `interrupted`: found on disk after a kill. `stopped`: waiting to be saved or discarded. */
  status: 'recording' | 'paused' | 'interrupted' | 'stopped';
  recording: Recording;
  liveLine: LiveLine;
  isStorageFull: boolean;
}

/** True while location updates are on. They continue through a pause, which keeps the app alive. */
export function isTracking(ride: ActiveRide | null): boolean {
  return ride?.status === 'recording' || ride?.status === 'paused';
}

/** Records outside React; the journal on disk is the truth, and `store` mirrors it for screens. */
export class RideRecorder {
  readonly store = createStore<{ ride: ActiveRide | null }>(() => ({ ride: null }));
  private readonly queue = new SerialQueue();
  private readonly journal: RecordingJournal;
  private readonly clock: MonotonicClock;

  constructor(
    private readonly services: Pick<DeviceServices, 'clock' | 'location'>,
    files: FileStore,
  ) {
    this.journal = new RecordingJournal(files);
    this.clock = new MonotonicClock(services.clock);
  }

  async restore(): Promise<void> {
    const entries = await this.journal.readEntries();
    const recordedRide = replayJournal(entries);
    if (!recordedRide) return;
    const { rideId, recording, points } = recordedRide;
    const status = entries.at(-1)?.type === 'stop' ? 'stopped' : 'interrupted';
    const liveLine = createLiveLine(groupPointsBySegment(points));
    this.store.setState({ ride: { rideId, status, recording, liveLine, isStorageFull: false } });
  }

  start(): Promise<void> {
    return this.queue.runTask(async () => {
      if (this.store.getState().ride) return;
      const rideId = randomUUID();
      this.clock.resetShift();
      const t = this.clock.now();
      await this.journal.archiveUnreadable(t);
      try {
        const isWritten = await this.journal.appendEntries([
          { type: 'start', version: 1, rideId, t },
        ]);
        if (!isWritten) throw new StorageError('cannot write the start of the recording');
        await this.startUpdates();
      } catch (error) {
        await this.journal.delete();
        throw error;
      }
      const recording = createRecording(t);
      this.store.setState({
        ride: {
          rideId,
          status: 'recording',
          recording,
          liveLine: createLiveLine([]),
          isStorageFull: false,
        },
      });
    });
  }

  pause(): Promise<void> {
    return this.runWithRide(async (ride) => {
      if (ride.status !== 'recording') return;
      await this.commitEntries(ride, 'paused', [{ type: 'pause', t: this.clock.now() }]);
    });
  }

  /** Continues a paused, interrupted or stopped ride as a new segment. */
  resume(): Promise<void> {
    return this.runWithRide(async (ride) => {
      if (ride.status === 'recording') return;
      await this.startUpdates();
      const resume: JournalEntry = { type: 'resume', t: this.clock.now() };
      await this.commitEntries(ride, 'recording', [this.createPauseEntry(ride), resume]);
    });
  }

  setGroupRideId(groupRideId: string): Promise<void> {
    return this.runWithRide(async (ride) => {
      if (!isTracking(ride)) return;
      const t = this.clock.now();
      await this.commitEntries(ride, ride.status, [{ type: 'group_ride', groupRideId, t }]);
    });
  }

  stop(): Promise<void> {
    return this.runWithRide(async (ride) => {
      if (ride.status === 'stopped') return;
      const stop: JournalEntry = { type: 'stop', t: this.clock.now() };
      await this.commitEntries(ride, 'stopped', [this.createPauseEntry(ride), stop]);
      await this.services.location.stopUpdates();
    });
  }

  /** Ends the recording only after `storeRide` has succeeded, so a failure loses nothing. */
  finish(storeRide: (recordedRide: RecordedRide) => Promise<void>): Promise<void> {
    return this.runWithRide(async ({ rideId }) => {
      const recordedRide = replayJournal(await this.journal.readEntries());
      if (!recordedRide) throw new Error(`the journal of ride ${rideId} has no start entry`);
      await storeRide(recordedRide);
      await this.journal.archive(rideId);
      await this.clearRide();
    });
  }

  discard(): Promise<void> {
    return this.runWithRide(async () => {
      await this.journal.delete();
      await this.clearRide();
    });
  }

  /** Android cannot start the foreground service of an app that it restarted in the background. */
  handleForeground(): Promise<void> {
    return this.runWithRide(async (ride) => {
      if (isTracking(ride)) await this.startUpdates();
    });
  }

  handleFixes(fixes: readonly LocationFix[]): Promise<void> {
    return this.queue.runTask(async () => {
      const { ride } = this.store.getState();
      if (!ride || !(isTracking(ride) || this.canResumeAutomatically(ride))) {
        return this.services.location.stopUpdates();
      }
      const shiftMs = this.clock.measureShiftMs();
      const entries = fixes
        .map((fix) => ({ ...fix, t: fix.t + shiftMs }))
        .filter((fix) => isNewFix(ride.recording, fix))
        .sort((a, b) => a.t - b.t)
        .map((fix): JournalEntry => ({ type: 'fix', ...fix }));
      const status = ride.recording.pausedAtMs === null ? 'recording' : 'paused';
      if (entries.length > 0) await this.commitEntries(ride, status, entries);
    });
  }

  private canResumeAutomatically({ status, recording }: ActiveRide): boolean {
    const gapMs = this.clock.now() - recording.lastEventAtMs;
    return status === 'interrupted' && gapMs <= MAX_AUTOMATIC_RESUME_GAP_MS;
  }

  /** The time for which the app was dead is not riding time. */
  private createPauseEntry({ status, recording }: ActiveRide): JournalEntry {
    const t = status === 'interrupted' ? recording.lastEventAtMs : this.clock.now();
    return { type: 'pause', t };
  }

  private startUpdates(): Promise<void> {
    return this.services.location.startUpdates({
      title: i18n.t('recorder.notificationTitle'),
      body: i18n.t('recorder.notificationBody'),
    });
  }

  private runWithRide(task: (ride: ActiveRide) => Promise<void>): Promise<void> {
    return this.queue.runTask(async () => {
      const { ride } = this.store.getState();
      if (ride) await task(ride);
    });
  }

  private async commitEntries(
    ride: ActiveRide,
    status: ActiveRide['status'],
    entries: readonly JournalEntry[],
  ): Promise<void> {
    const isStorageFull = !(await this.journal.appendEntries(entries));
    let { recording, liveLine } = ride;
    for (const event of entries.filter(isRecordingEvent)) {
      const update = applyRecordingEvent(recording, event);
      recording = update.recording;
      if (update.point) liveLine = extendLiveLine(liveLine, update.point);
    }
    this.store.setState({ ride: { ...ride, status, recording, liveLine, isStorageFull } });
  }

  private async clearRide(): Promise<void> {
    this.store.setState({ ride: null });
    await this.services.location.stopUpdates();
  }
}
