import {
  curvatureSchema,
  idSchema,
  outlineSchema,
  rideTrackSchema,
  type RideView,
} from '@kelok/core';
import { z } from 'zod';

export const savedRouteSummarySchema = curvatureSchema.extend({
  /** The id of the ride that it was saved from, or one derived from an imported file. */
  id: idSchema,
  title: z.string(),
  distanceM: z.number(),
  elevGainM: z.number().nullable(),
  outline: outlineSchema,
});
export type SavedRouteSummary = z.infer<typeof savedRouteSummarySchema>;

/** A line to follow. It stays on the phone, and counts towards no statistics. */
export const savedRouteSchema = savedRouteSummarySchema.extend(rideTrackSchema.shape);
export type SavedRoute = z.infer<typeof savedRouteSchema>;

export function createSavedRoute(ride: RideView & Pick<SavedRoute, 'id' | 'title'>): SavedRoute {
  return savedRouteSchema.parse(ride);
}
