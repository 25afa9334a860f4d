import { isStalePosition } from '@kelok/core';

import type { MapMarker } from '@/device/MapRenderer';
import type { TrackedRider } from '@/lib/events/trackedRiders';

import { RiderMarker } from './RiderMarker';
import { calculateDisplayedAgeS } from './useRiderLabels';

/**
 * Returns a function that lists the markers of the located riders. A marker keeps its identity
 * until its rider or its displayed age changes, so that a renderer repaints no other.
 */
export function createMarkerCache(
  onSelect: (riderId: string) => void,
): (riders: readonly TrackedRider[], nowMs: number) => MapMarker[] {
  const entryByRider = new WeakMap<TrackedRider, { ageS: number; marker: MapMarker }>();
  return (riders, nowMs) =>
    riders.flatMap((rider) => {
      const { id, username, position } = rider;
      if (!position) return [];
      const ageS = calculateDisplayedAgeS(position, nowMs);
      const entry = entryByRider.get(rider);
      if (entry?.ageS === ageS) return entry.marker;

      const content = (
        <RiderMarker rider={rider} ageS={ageS} isStale={isStalePosition(position, nowMs)} />
      );
      const marker = { id, position, content, label: username, onPress: () => onSelect(id) };
      entryByRider.set(rider, { ageS, marker });
      return marker;
    });
}
