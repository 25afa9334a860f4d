import { useState } from 'react';

import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { setRideMotorcycleOperation } from '@/lib/garage/garageOperations';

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
  const mutation = useOutboxMutation(setRideMotorcycleOperation, rideId);
  const [motorcycleId = defaultId, setMotorcycleId] = useState<string | null>();
  function saveChoice(): void {
    if (motorcycleId !== undefined) mutation.mutate({ rideId, motorcycleId });
  }
  return { motorcycleId, isChanged: motorcycleId !== defaultId, setMotorcycleId, saveChoice };
}
