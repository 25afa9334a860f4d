import { replayRecording, type Recording, type RecordingEvent, type RidePoint } from '@kelok/core';

import type { JournalEntry } from '@/storage/RecordingJournal';

export interface RecordedRide {
  rideId: string;
  groupRideId?: string;
  recording: Recording;
  points: RidePoint[];
}

export function isRecordingEvent(entry: JournalEntry): entry is RecordingEvent {
  return entry.type !== 'start' && entry.type !== 'stop' && entry.type !== 'group_ride';
}

/** Returns null when `entries` holds no ride. */
export function replayJournal(entries: readonly JournalEntry[]): RecordedRide | null {
  const [start] = entries;
  if (start?.type !== 'start') return null;
  return {
    rideId: start.rideId,
    groupRideId: entries.findLast((entry) => entry.type === 'group_ride')?.groupRideId,
    ...replayRecording(start.t, entries.filter(isRecordingEvent)),
  };
}
