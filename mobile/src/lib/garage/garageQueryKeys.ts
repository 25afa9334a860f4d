import { rideQueryKeys } from '@/lib/rides/rideQueryKeys';

export const garageQueryKeys = {
  /** Under the key of rides, because every change to a ride can move an odometer. */
  motorcycles: [...rideQueryKeys.all, 'garage'],
  rideMotorcycle: (rideId: string) => ['garage', 'ride', rideId],
  entries: (motorcycleId: string) => ['garage', 'entries', motorcycleId],
};
