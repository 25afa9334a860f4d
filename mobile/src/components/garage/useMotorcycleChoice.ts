import { useState } from 'react';

import { useRideMotorcycleMutation } from '@/hooks/queries/useGarage';

export interface MotorcycleChoice {
  /** Undefined while unknown, and null for a motorcycle that is not in the garage. */
  motorcycleId: string | null | undefined;
  isChanged: boolean;
  setMotorcycleId: (motorcycleId: string | null) => void;
  /** Call it after the ride's own write is queued, so that it is sent after that one. */
  saveChoice: () => void;
}

/** The state of a `MotorcyclePicker` in a ride's form. */
export function useMotorcycleChoice(
  rideId: string,
  defaultId: string | null | undefined,
): MotorcycleChoice {
  const mutation = useRideMotorcycleMutation(rideId);
  const [motorcycleId = defaultId, setMotorcycleId] = useState<string | null>();
  function saveChoice(): void {
    if (motorcycleId !== undefined) mutation.mutate(motorcycleId);
  }
  return { motorcycleId, isChanged: motorcycleId !== defaultId, setMotorcycleId, saveChoice };
}
