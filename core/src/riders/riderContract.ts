import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { createPageSchema, createTextSchema, idSchema } from '../contract/primitives';
import { photoUrlSchema } from '../media/mediaContract';

export const MAX_RIDER_SEARCH_LENGTH = 60;

/** How every response names a rider. */
export const riderSummarySchema = z.object({
  id: idSchema,
  username: z.string(),
  avatarUrl: photoUrlSchema.nullable(),
});
export type RiderSummary = z.infer<typeof riderSummarySchema>;

/** Whether the viewer follows the rider. */
export const followStateSchema = z.enum(['none', 'requested', 'following']);
export type FollowState = z.infer<typeof followStateSchema>;

export const listedRiderSchema = riderSummarySchema.extend({
  locationText: z.string(),
  followState: followStateSchema,
  approveFollowers: z.boolean(),
});
export type ListedRider = z.infer<typeof listedRiderSchema>;

export const riderPageSchema = createPageSchema(listedRiderSchema);
export const riderParamsSchema = z.object({ userId: idSchema });

export const riderEndpoints = {
  search: {
    method: 'get',
    path: '/riders',
    summary: 'Find up to 20 riders by username, followed riders first; no text gives only those',
    query: z.object({ text: createTextSchema(0, MAX_RIDER_SEARCH_LENGTH).default('') }),
    response: riderPageSchema,
  },
  listSuggested: {
    method: 'get',
    path: '/me/suggested-riders',
    summary: 'List up to 10 riders to follow',
    response: riderPageSchema,
  },
} satisfies Record<string, Endpoint>;
