import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createUrlNumberSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../contract/primitives';
import { motorcycleSchema } from '../garage/garageContract';
import { followStateSchema, listedRiderSchema, riderParamsSchema } from '../riders/riderContract';
import { achievementCodeSchema, riderMetricsSchema } from './achievements';

export const STATISTICS_MONTH_COUNT = 12;

export const profileSchema = listedRiderSchema.extend({
  bio: z.string(),
  followerCount: z.int(),
  followingCount: z.int(),
  /** Whether the rider follows the viewer. */
  followerState: followStateSchema,
  canMessage: z.boolean(),
  /** Of the rides that the viewer may see. */
  metrics: riderMetricsSchema,
  motorcycles: z.array(motorcycleSchema),
  /** Empty unless the profile is the viewer's, because a private ride can earn one. */
  achievements: z.array(z.object({ code: achievementCodeSchema, earnedAt: timestampSchema })),
  /** 0 unless the profile is the viewer's. */
  followRequestCount: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;

const monthlyTotalsSchema = z.object({
  /** `YYYY-MM`. */
  month: z.string(),
  rideCount: z.int(),
  distanceM: z.number(),
});
export type MonthlyTotals = z.infer<typeof monthlyTotalsSchema>;

export const profileEndpoints = {
  get: {
    method: 'get',
    path: '/riders/:userId',
    summary: 'Get the profile of a rider',
    params: riderParamsSchema,
    response: profileSchema,
  },
  listMonthlyTotals: {
    method: 'get',
    path: '/riders/:userId/monthly-totals',
    summary: `Sum a rider's visible rides for each of the last ${STATISTICS_MONTH_COUNT} months, oldest first`,
    params: riderParamsSchema,
    query: z.object({ utcOffsetMinutes: createUrlNumberSchema(utcOffsetMinutesSchema) }),
    response: z.array(monthlyTotalsSchema),
  },
} satisfies Record<string, Endpoint>;
