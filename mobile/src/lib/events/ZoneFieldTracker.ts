import {
  calculateDistanceM,
  MAX_HIDDEN_RADIUS_M,
  type LatLng,
  type PositionReport,
} from '@kelok/core';

/** Covers a fuel station or a café, and the drift of a phone at rest. */
const REVEALED_RADIUS_M = 100;

/** Supplies the fields of a `position` event by which the server applies privacy zones. */
export class ZoneFieldTracker {
  private firstPosition: LatLng | undefined;
  /** Kept in memory only, so that a restart hides the rider again. */
  private revealedPosition: LatLng | null = null;

  setRevealedPosition(position: LatLng | null): void {
    this.revealedPosition = position;
  }

  /** `firstPoint` is the recording's, which has none while the fixes are inaccurate, as indoors. */
  createFields(
    position: LatLng,
    firstPoint: LatLng | undefined,
  ): Pick<PositionReport, 'rideStart' | 'ignoresZones'> {
    this.firstPosition ??= position;
    const rideStart = firstPoint ?? this.firstPosition;
    const { revealedPosition } = this;
    if (revealedPosition && calculateDistanceM(revealedPosition, position) > REVEALED_RADIUS_M)
      this.revealedPosition = null;

    const isNearStart = calculateDistanceM(rideStart, position) <= MAX_HIDDEN_RADIUS_M;
    return {
      rideStart: isNearStart ? rideStart : undefined,
      ignoresZones: this.revealedPosition !== null,
    };
  }
}
