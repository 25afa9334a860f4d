import { replayRecording, type Recording, type RecordingEvent, type RidePoint } from '@kelok/core';

import type { JournalEntry } from '@/storage/RecordingJournal';

export interface RecordedRide {
  rideId: string;
  recording: Recording;
  points: RidePoint[];
}

export function isRecordingEvent(entry: JournalEntry): entry is RecordingEvent {
  return entry.type !== 'start' && entry.type !== 'stop';
}

/** Returns null when `entries` holds no ride. */
export function replayJournal(entries: readonly JournalEntry[]): RecordedRide | null {
  const [start] = entries;
  if (start?.type !== 'start') return null;
  return { rideId: start.rideId, ...replayRecording(start.t, entries.filter(isRecordingEvent)) };
}
