import { findSeparatedRiders, type Separation } from '@kelok/core';

import type { TrackedRider } from './trackedRiders';

/**
 * Lists the separations that concern the viewer, whose position comes from the phone. A viewer who
 * is away from everyone hears only of that: in a ride of two, the other rider is just as far away.
 */
export function listSeparations(
  riders: readonly TrackedRider[],
  viewer: Pick<TrackedRider, 'id' | 'position'>,
  nowMs: number,
): Separation<TrackedRider>[] {
  const separations = findSeparatedRiders(
    riders.map((rider) => (rider.id === viewer.id ? { ...rider, ...viewer } : rider)),
    nowMs,
  );
  const ownSeparation = separations.find(({ rider }) => rider.id === viewer.id);
  return ownSeparation ? [ownSeparation] : separations;
}
