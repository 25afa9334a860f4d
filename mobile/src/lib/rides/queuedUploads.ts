import type { RideFields, RideUpload } from '@kelok/core';

import type { Outbox } from '@/lib/outbox/Outbox';
import { selectEntries, type OutboxEntry } from '@/lib/outbox/outboxEntry';
import type { RideRecorder } from '@/lib/recorder/RideRecorder';

import { createRideOperation, updateRideOperation } from './rideOperations';

function findQueuedUpload(outbox: Outbox, rideId: string): OutboxEntry<RideUpload> | undefined {
  return selectEntries(outbox.listEntries(rideId), createRideOperation)[0];
}

/** Also corrects a queued upload, so that a ride made private offline is never public in between. */
export async function enqueueRideUpdate(
  outbox: Outbox,
  rideId: string,
  fields: RideFields,
): Promise<void> {
  // The update is always needed: the server may have the upload, with only its reply lost.
  await outbox.enqueue(updateRideOperation, rideId, { rideId, fields });
  const upload = findQueuedUpload(outbox, rideId);
  if (upload) await outbox.retryEntry({ ...upload, payload: { ...upload.payload, ...fields } });
}

/**
 * Ends a recording that a kill left open after its upload was queued. If it were resumed, the
 * server would ignore the longer ride as a repeat of the same id.
 */
export async function finishInterruptedSave(recorder: RideRecorder, outbox: Outbox): Promise<void> {
  const { ride } = recorder.store.getState();
  if (ride && findQueuedUpload(outbox, ride.rideId)) await recorder.finish(() => Promise.resolve());
}
