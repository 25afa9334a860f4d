import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { createPageSchema, idSchema, searchTextSchema } from '../contract/primitives';
import { photoUrlSchema } from '../media/mediaContract';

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
    query: z.object({ text: searchTextSchema.default('') }),
    response: riderPageSchema,
  },
  listSuggested: {
    method: 'get',
    path: '/me/suggested-riders',
    summary: 'List up to 10 riders to follow',
    response: riderPageSchema,
  },
} satisfies Record<string, Endpoint>;
