import type { RideSummary } from '@kelok/core';

import { useRide, useRideHistory } from '@/hooks/queries/useRides';
import { useAccount } from '@/hooks/useAccount';

/** The history comes first, because offline it holds rides whose detail was never opened. */
export function useOwnRideSummary(rideId: string): {
  ride: RideSummary | undefined;
  isLoading: boolean;
} {
  const account = useAccount();
  const listedRide = useRideHistory().rides.find(({ id }) => id === rideId);
  const detail = useRide(rideId);
  const ride = listedRide ?? detail.ride;
  return {
    ride: ride?.userId === account.id ? ride : undefined,
    isLoading: detail.query.isLoading,
  };
}
