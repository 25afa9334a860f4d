import {
  rideEndpoints,
  rideSummarySchema,
  type Ride,
  type RideFields,
  type RideUpload,
} from '@kelok/core';
import type { QueryClient } from '@tanstack/react-query';

import { prependCachedItem, removeCachedItem } from '@/api/pagedQueries';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';
import { getRidePointsPath } from '@/storage/RecordingJournal';

import { createZoneOperation, deleteZoneOperation } from './privacyZoneOperations';
import { rideQueryKeys } from './rideQueryKeys';

/** The longest ride is about 130 kB, which takes over a minute on a 2G link. */
const UPLOAD_TIMEOUT_MS = 180_000;

/** Writes to the cache directly, so that the ride stays listed if the signal drops again. */
function cacheRide(queryClient: QueryClient, ride: Ride): void {
  prependCachedItem(queryClient, rideQueryKeys.history, rideSummarySchema.parse(ride));
  void queryClient.invalidateQueries({ queryKey: rideQueryKeys.all });
  queryClient.setQueryData(rideQueryKeys.detail(ride.id), ride);
}

export const createRideOperation: OutboxOperation<RideUpload> = {
  type: 'ride.create',
  async send(body, { api, queryClient }) {
    cacheRide(
      queryClient,
      await api.call(rideEndpoints.create, { body }, { timeout: UPLOAD_TIMEOUT_MS }),
    );
  },
  discard: ({ id }, { files }) => files.deleteFile(getRidePointsPath(id)),
};

export const updateRideOperation: OutboxOperation<{ rideId: string; fields: RideFields }> = {
  type: 'ride.update',
  async send({ rideId, fields }, { api, queryClient }) {
    cacheRide(
      queryClient,
      await api.call(rideEndpoints.update, { params: { rideId }, body: fields }),
    );
  },
};

export const deleteRideOperation: OutboxOperation<{ rideId: string }> = {
  type: 'ride.delete',
  async send({ rideId }, { api, queryClient, files }) {
    await api.call(rideEndpoints.delete, { params: { rideId } });
    await files.deleteFile(getRidePointsPath(rideId));
    removeCachedItem(queryClient, rideQueryKeys.history, rideId);
    queryClient.removeQueries({ queryKey: rideQueryKeys.detail(rideId) });
    void queryClient.invalidateQueries({ queryKey: rideQueryKeys.all });
  },
};

export const rideOperations = [
  createRideOperation,
  updateRideOperation,
  deleteRideOperation,
  createZoneOperation,
  deleteZoneOperation,
];
