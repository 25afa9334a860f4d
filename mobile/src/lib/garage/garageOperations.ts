import { garageEndpoints, type OwnMotorcycle, type ServiceEntry } from '@kelok/core';

import { updateCachedPages } from '@/api/pagedQueries';
import { sendWithPhotos } from '@/lib/media/sendWithPhotos';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';

import { applyChangeToEntries, replaceItem, type GarageChange } from './garageChanges';
import { garageQueryKeys } from './garageQueryKeys';

interface GaragePayload {
  motorcycleId: string;
  change: GarageChange;
}

/** Returns the motorcycle after the change; undefined after its deletion. */
async function sendChange(
  { motorcycleId, change }: GaragePayload,
  context: RuntimeContext,
): Promise<OwnMotorcycle | undefined> {
  const { api } = context;
  const params = { motorcycleId };
  switch (change.type) {
    case 'save':
      return sendWithPhotos(context, change.photos, ([photoId = null]) =>
        api.call(garageEndpoints.save, { params, body: { ...change.fields, photoId } }),
      );
    case 'delete':
      await api.call(garageEndpoints.delete, { params });
      return undefined;
    case 'setOdometer':
      return api.call(garageEndpoints.setOdometer, { params, body: change.reading });
    case 'saveEntry':
      return api.call(garageEndpoints.saveEntry, {
        params: { motorcycleId, entryId: change.entry.id },
        body: change.entry,
      });
    case 'deleteEntry':
      return api.call(garageEndpoints.deleteEntry, {
        params: { motorcycleId, entryId: change.entryId },
      });
    case 'saveReminder':
      return api.call(garageEndpoints.saveReminder, {
        params: { motorcycleId, reminderId: change.reminder.id },
        body: change.reminder,
      });
    case 'deleteReminder':
      return api.call(garageEndpoints.deleteReminder, {
        params: { motorcycleId, reminderId: change.reminderId },
      });
  }
}

/** It has no `discard`, because two unsent edits of a motorcycle can share one photo. */
export const changeGarageOperation: OutboxOperation<GaragePayload> = {
  type: 'garage.change',
  async send(payload, context) {
    const { motorcycleId, change } = payload;
    const { queryClient } = context;
    const motorcycle = await sendChange(payload, context);
    queryClient.setQueryData<OwnMotorcycle[]>(garageQueryKeys.motorcycles, (motorcycles = []) =>
      replaceItem(motorcycles, motorcycleId, motorcycle),
    );
    // It also cancels a fetch in progress, whose reply may predate the change.
    void queryClient.invalidateQueries({ queryKey: garageQueryKeys.motorcycles });
    if (!motorcycle) return;

    const queryKey = garageQueryKeys.entries(motorcycleId);
    updateCachedPages<ServiceEntry>(queryClient, queryKey, (entries) =>
      applyChangeToEntries(entries, change),
    );
    void queryClient.invalidateQueries({ queryKey });
  },
};

/** Its resource is the ride, so that it follows the ride's upload. */
export const setRideMotorcycleOperation: OutboxOperation<{
  rideId: string;
  motorcycleId: string | null;
}> = {
  type: 'garage.setRideMotorcycle',
  async send({ rideId, motorcycleId }, { api, queryClient }) {
    const body = { motorcycleId };
    await api.call(garageEndpoints.setRideMotorcycle, { params: { rideId }, body });
    queryClient.setQueryData(garageQueryKeys.rideMotorcycle(rideId), body);
    void queryClient.invalidateQueries({ queryKey: garageQueryKeys.motorcycles });
  },
};

export const garageOperations = [changeGarageOperation, setRideMotorcycleOperation];
