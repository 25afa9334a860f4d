import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createPageSchema,
  createTextSchema,
  createUrlNumberSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  searchTextSchema,
  timestampSchema,
} from '../contract/primitives';
import { photoIdsSchema, photoUrlSchema } from '../media/mediaContract';
import { riderSummarySchema } from '../riders/riderContract';
import { currencySchema, MAX_PRICE_MINOR, priceMinorSchema } from './money';

export const LISTING_CATEGORIES = ['motorcycles', 'gear', 'parts'] as const;
export type ListingCategory = (typeof LISTING_CATEGORIES)[number];
export const LISTING_CONDITIONS = ['used', 'new'] as const;

export const LISTING_SORTS = ['nearest', 'newest', 'lowestPrice', 'highestPrice'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];
export const MAX_LISTING_RADIUS_KM = 500;

export const listingStateSchema = z.enum(['active', 'reserved', 'sold', 'removed']);
export type ListingState = z.infer<typeof listingStateSchema>;
/** Only an accepted offer reserves a listing. */
const settableStateSchema = listingStateSchema.exclude(['reserved']);
export type SettableListingState = z.infer<typeof settableStateSchema>;

/** What the seller enters, apart from photos. The server snaps `lat` and `lng` to about 1 km. */
export const listingFieldsSchema = z.object({
  title: createTextSchema(1, 80),
  description: createTextSchema(0, 2000),
  category: z.enum(LISTING_CATEGORIES),
  condition: z.enum(LISTING_CONDITIONS),
  priceMinor: priceMinorSchema,
  currency: currencySchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  placeName: createTextSchema(1, 60),
});
export type ListingFields = z.infer<typeof listingFieldsSchema>;

const listingInputSchema = listingFieldsSchema.extend({ photoIds: photoIdsSchema.min(1) });
export type ListingInput = z.infer<typeof listingInputSchema>;

export const listingSummarySchema = listingFieldsSchema.omit({ description: true }).extend({
  id: idSchema,
  state: listingStateSchema,
  /** Under review after reports; only the seller gets such a listing. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
  /** In a list, only the first photo. */
  photoUrls: z.array(photoUrlSchema),
});
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export const listingSchema = listingSummarySchema.extend({
  description: z.string(),
  seller: riderSummarySchema,
  sellerJoinedAt: timestampSchema,
  isSaved: z.boolean(),
});
export type Listing = z.infer<typeof listingSchema>;

const priceBoundSchema = createUrlNumberSchema(z.int().min(0).max(MAX_PRICE_MINOR)).optional();

/** Prices in different currencies cannot be compared. */
export function isCurrencyRequired(search: {
  sort: ListingSort;
  minPriceMinor?: number;
  maxPriceMinor?: number;
}): boolean {
  const isSortedByPrice = search.sort === 'lowestPrice' || search.sort === 'highestPrice';
  return (
    isSortedByPrice || search.minPriceMinor !== undefined || search.maxPriceMinor !== undefined
  );
}

const listingSearchSchema = pageQuerySchema
  .extend({
    lat: createUrlNumberSchema(latitudeSchema),
    lng: createUrlNumberSchema(longitudeSchema),
    radiusKm: createUrlNumberSchema(z.number().min(1).max(MAX_LISTING_RADIUS_KM)),
    text: searchTextSchema.default(''),
    category: z.enum(LISTING_CATEGORIES).optional(),
    condition: z.enum(LISTING_CONDITIONS).optional(),
    currency: currencySchema.optional(),
    minPriceMinor: priceBoundSchema,
    maxPriceMinor: priceBoundSchema,
    sort: z.enum(LISTING_SORTS).default('nearest'),
  })
  .refine((search) => search.currency !== undefined || !isCurrencyRequired(search), {
    path: ['currency'],
    message: 'is required to filter or sort by price',
  })
  .refine(({ minPriceMinor = 0, maxPriceMinor = Infinity }) => minPriceMinor <= maxPriceMinor, {
    path: ['maxPriceMinor'],
    message: 'is below minPriceMinor',
  });
export type ListingSearch = z.infer<typeof listingSearchSchema>;

export const listingParamsSchema = z.object({ listingId: idSchema });
const listingPageSchema = createPageSchema(listingSummarySchema);

export const listingEndpoints = {
  create: {
    method: 'post',
    path: '/listings',
    summary: 'Publish a listing; a repeated id returns the stored listing',
    body: listingInputSchema.extend({ id: idSchema }),
    response: listingSchema,
  },
  browse: {
    method: 'get',
    path: '/listings',
    summary: 'Search active and reserved listings within a radius',
    query: listingSearchSchema,
    response: listingPageSchema,
  },
  get: {
    method: 'get',
    path: '/listings/:listingId',
    summary: 'Get a listing; only its seller gets a removed one',
    params: listingParamsSchema,
    response: listingSchema,
  },
  update: {
    method: 'put',
    path: '/listings/:listingId',
    summary: 'Edit an own listing',
    params: listingParamsSchema,
    body: listingInputSchema,
    response: listingSchema,
  },
  setState: {
    method: 'put',
    path: '/listings/:listingId/state',
    summary: 'Mark an own listing sold, remove it or relist it; relisting keeps a reservation',
    params: listingParamsSchema,
    body: z.object({ state: settableStateSchema }),
    response: listingSchema,
  },
  listOwn: {
    method: 'get',
    path: '/me/listings',
    summary: 'List own listings in every state, newest first',
    query: pageQuerySchema,
    response: listingPageSchema,
  },
  listSaved: {
    method: 'get',
    path: '/me/saved-listings',
    summary: 'List saved listings, last saved first',
    query: pageQuerySchema,
    response: listingPageSchema,
  },
  save: {
    method: 'put',
    path: '/me/saved-listings/:listingId',
    summary: 'Save a listing',
    params: listingParamsSchema,
  },
  unsave: {
    method: 'delete',
    path: '/me/saved-listings/:listingId',
    summary: 'Remove a listing from the saved ones',
    params: listingParamsSchema,
  },
} satisfies Record<string, Endpoint>;
