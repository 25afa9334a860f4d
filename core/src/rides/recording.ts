import { z } from 'zod';

import {
  filterFix,
  hasValidPosition,
  INITIAL_FIX_FILTER_STATE,
  isAccurateFix,
  type FixFilterState,
} from './fixFilter';
import { KMH_PER_MS, locationFixSchema, type LocationFix, type RidePoint } from './locationFix';
import { MIN_HIDDEN_RADIUS_M } from './privacyZones';
import { foldRidePoint, INITIAL_RIDE_STATS_STATE, type RideStatsState } from './rideStats';

const FIX_TIMEOUT_MS = 10_000;
/** With no new point for this long, the bike is within its drift radius. */
const POINT_TIMEOUT_MS = 4000;

export const recordingEventSchema = z.discriminatedUnion('type', [
  locationFixSchema.extend({ type: z.literal('fix') }),
  z.object({ type: z.enum(['pause', 'resume']), t: z.number() }),
]);
export type RecordingEvent = z.infer<typeof recordingEventSchema>;

/** A ride in progress: a pure function of its start time and its events, of constant size. */
export interface Recording {
  startedAtMs: number;
  resumedAtMs: number;
  pausedAtMs: number | null;
  /** Unpaused time before `resumedAtMs`. */
  previousElapsedMs: number;
  lastEventAtMs: number;
  /** The best estimate so far of where the ride began. */
  startFix: LocationFix | null;
  /** The latest position of any accuracy, also during a pause. */
  lastFix: LocationFix | null;
  filter: FixFilterState;
  stats: RideStatsState;
}

export interface RecordingUpdate {
  recording: Recording;
  point: RidePoint | null;
}

export function createRecording(startedAtMs: number): Recording {
  return {
    startedAtMs,
    resumedAtMs: startedAtMs,
    pausedAtMs: null,
    previousElapsedMs: 0,
    lastEventAtMs: startedAtMs,
    startFix: null,
    lastFix: null,
    filter: INITIAL_FIX_FILTER_STATE,
    stats: INITIAL_RIDE_STATS_STATE,
  };
}

/** Batches from the location task can overlap, repeat and hold fixes from before Start. */
export function isNewFix(recording: Recording, fix: LocationFix): boolean {
  const isAfterLastFix = !recording.lastFix || fix.t > recording.lastFix.t;
  return hasValidPosition(fix) && fix.t >= recording.startedAtMs && isAfterLastFix;
}

function selectStartFix(
  { startFix, filter, stats }: Recording,
  fix: LocationFix,
  point: RidePoint | null,
): LocationFix {
  if (!startFix) return fix;
  // Indoors, the first fixes come from cell towers and Wi-Fi.
  if (!isAccurateFix(startFix)) {
    return (fix.accuracyM ?? 0) < (startFix.accuracyM ?? 0) ? fix : startFix;
  }
  // A receiver's first fixes can also claim accuracy far from where the ride really starts.
  const isRelocation = !!point?.isSegmentStart && filter.lastPoint !== null;
  return isRelocation && stats.distanceM < MIN_HIDDEN_RADIUS_M ? fix : startFix;
}

function applyFix(recording: Recording, fix: LocationFix): RecordingUpdate {
  // The fix's own time decides, because a batch can arrive after Pause or Resume.
  const isInsidePause = fix.t < recording.resumedAtMs || fix.t > (recording.pausedAtMs ?? Infinity);
  const { state: filter, point } = isInsidePause
    ? { state: recording.filter, point: null }
    : filterFix(recording.filter, fix);
  const startFix = selectStartFix(recording, fix, point);
  const stats = point ? foldRidePoint(recording.stats, point) : recording.stats;
  return { recording: { ...recording, startFix, lastFix: fix, filter, stats }, point };
}

function applyResume(recording: Recording, timeMs: number): Recording {
  if (recording.pausedAtMs === null) return recording;
  return {
    ...recording,
    previousElapsedMs: getElapsedTimeMs(recording, timeMs),
    resumedAtMs: timeMs,
    pausedAtMs: null,
    filter: INITIAL_FIX_FILTER_STATE,
  };
}

export function applyRecordingEvent(previous: Recording, event: RecordingEvent): RecordingUpdate {
  const recording = { ...previous, lastEventAtMs: Math.max(previous.lastEventAtMs, event.t) };
  switch (event.type) {
    case 'fix':
      return applyFix(recording, event);
    case 'pause':
      return {
        recording: { ...recording, pausedAtMs: recording.pausedAtMs ?? event.t },
        point: null,
      };
    case 'resume':
      return { recording: applyResume(recording, event.t), point: null };
  }
}

export function replayRecording(
  startedAtMs: number,
  events: readonly RecordingEvent[],
): { recording: Recording; points: RidePoint[] } {
  let recording = createRecording(startedAtMs);
  const points: RidePoint[] = [];
  for (const event of events) {
    const update = applyRecordingEvent(recording, event);
    recording = update.recording;
    if (update.point) points.push(update.point);
  }
  return { recording, points };
}

export function getElapsedTimeMs(recording: Recording, nowMs: number): number {
  const intervalEndMs = recording.pausedAtMs ?? nowMs;
  return recording.previousElapsedMs + Math.max(0, intervalEndMs - recording.resumedAtMs);
}

export type GpsSignal = 'acquiring' | 'weak' | 'good';

/** A registered location task can deliver nothing, so health is judged by the last fix. */
export function getGpsSignal({ lastFix }: Recording, nowMs: number): GpsSignal {
  if (!lastFix) return 'acquiring';
  return nowMs - lastFix.t <= FIX_TIMEOUT_MS && isAccurateFix(lastFix) ? 'good' : 'weak';
}

/** Returns null when the signal is not good enough to know the speed. */
export function getCurrentSpeedKmh(recording: Recording, nowMs: number): number | null {
  const { lastFix, stats } = recording;
  if (!lastFix || getGpsSignal(recording, nowMs) !== 'good') return null;
  const hasRecentPoint = !!stats.lastPoint && lastFix.t - stats.lastPoint.t < POINT_TIMEOUT_MS;
  const speedMs = hasRecentPoint ? stats.recentSpeedsMs.at(-1) : lastFix.speedMs;
  return (speedMs ?? 0) * KMH_PER_MS;
}
