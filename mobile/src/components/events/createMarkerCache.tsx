import { isStalePosition, projectPosition, type ScreenPoint } from '@kelok/core';

import type { MapMarker } from '@/device/MapRenderer';
import type { TrackedRider } from '@/lib/events/trackedRiders';

import { RiderMarker } from './RiderMarker';
import { calculateDisplayedAgeS } from './useRiderLabels';

/** A photo with a label of typical length beneath it, in points. */
const LABELLED_MARKER_SIZE = { width: 116, height: 48 };

function areOverlapping(a: ScreenPoint, b: ScreenPoint): boolean {
  const { width, height } = LABELLED_MARKER_SIZE;
  return Math.abs(a.x - b.x) < width && Math.abs(a.y - b.y) < height;
}

/**
 * Returns a function that lists the markers of the located riders. One that a later marker overlaps
 * has no label. A marker keeps its identity until its appearance changes, so that a renderer repaints
 * no other.
 */
export function createMarkerCache(
  onSelect: (riderId: string) => void,
): (riders: readonly TrackedRider[], nowMs: number, zoom: number) => MapMarker[] {
  const entryByRider = new WeakMap<
    TrackedRider,
    { ageS: number; hasLabel: boolean; marker: MapMarker }
  >();
  return (riders, nowMs, zoom) => {
    const located = riders.flatMap((rider) => {
      const { position } = rider;
      return position ? { rider, position, point: projectPosition(position, zoom) } : [];
    });
    return located.map(({ rider, position, point }, index) => {
      const ageS = calculateDisplayedAgeS(position, nowMs);
      const hasLabel = !located
        .slice(index + 1)
        .some((other) => areOverlapping(point, other.point));
      const entry = entryByRider.get(rider);
      if (entry?.ageS === ageS && entry.hasLabel === hasLabel) return entry.marker;

      const { id, username } = rider;
      const isStale = isStalePosition(position, nowMs);
      const content = (
        <RiderMarker rider={rider} ageS={ageS} isStale={isStale} hasLabel={hasLabel} />
      );
      const marker = { id, position, content, label: username, onPress: () => onSelect(id) };
      entryByRider.set(rider, { ageS, hasLabel, marker });
      return marker;
    });
  };
}
