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
  // A power cut can leave entries of an earlier ride whose start entry is unreadable.
  const start = entries.find((entry) => entry.type === 'start');
  if (!start) return null;
  const rideEntries = entries.slice(entries.indexOf(start));
  return {
    rideId: start.rideId,
    groupRideId: rideEntries.findLast((entry) => entry.type === 'group_ride')?.groupRideId,
    ...replayRecording(start.t, rideEntries.filter(isRecordingEvent)),
  };
}
