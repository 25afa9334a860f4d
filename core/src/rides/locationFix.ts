import { z } from 'zod';

export const KMH_PER_MS = 3.6;
export const MIN_MOVING_SPEED_MS = 2 / KMH_PER_MS;

/** One position from the receiver. Null means that the value is unknown. */
export const locationFixSchema = z.object({
  /** Milliseconds since the Unix epoch. */
  t: z.number(),
  lat: z.number(),
  lng: z.number(),
  altM: z.number().nullable(),
  /** Metres per second. */
  speedMs: z.number().nullable(),
  accuracyM: z.number().nullable(),
  altAccuracyM: z.number().nullable(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

/** A fix that passed the filter. */
export interface RidePoint extends LocationFix {
  /** No distance, time or line connects this point to the previous one. */
  isSegmentStart: boolean;
  /** The part of the time since the previous point that was spent standing still. */
  idleTimeMs: number;
  /** Known altitudes since the previous point, ending with this point's, oldest first. */
  altitudesM: readonly number[];
}
