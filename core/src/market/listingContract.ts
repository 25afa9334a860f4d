import { z } from 'zod';

import { idSchema } from '../contract/primitives';

export const LISTING_CATEGORIES = ['motorcycles', 'gear', 'parts'] as const;
export type ListingCategory = (typeof LISTING_CATEGORIES)[number];
export const LISTING_CONDITIONS = ['used', 'new'] as const;
export type ListingCondition = (typeof LISTING_CONDITIONS)[number];

export const listingStateSchema = z.enum(['active', 'reserved', 'sold', 'removed']);
export type ListingState = z.infer<typeof listingStateSchema>;

export const listingParamsSchema = z.object({ listingId: idSchema });
