import { randomUUID } from 'node:crypto';

import type { ListingFields, ListingState, StoredPhoto } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';

import { createPhoto } from './photos';
import type { Rider } from './users';

export interface TestListing extends ListingFields {
  id: string;
  sellerId: string;
  state: ListingState;
  hidden: boolean;
  photos: StoredPhoto[];
  createdAt: Date;
}

export const LISTING_FIELDS: ListingFields = {
  title: 'Honda Winner X, 2022',
  description: 'One owner, serviced on time.',
  category: 'motorcycles',
  condition: 'used',
  priceMinor: 32_000_000,
  currency: 'VND',
  lat: 16.06,
  lng: 108.21,
  placeName: 'Da Nang',
};

/** Inserts an active listing in Da Nang, with one photo. */
export async function createListing(
  context: ServerContext,
  seller: Rider,
  overrides: Partial<TestListing> = {},
): Promise<TestListing> {
  const listing: TestListing = {
    ...LISTING_FIELDS,
    id: randomUUID(),
    sellerId: seller.id,
    state: 'active',
    hidden: false,
    photos: overrides.photos ?? [await createPhoto(context, seller)],
    createdAt: context.clock.now(),
    ...overrides,
  };
  await context.db('listings').insert({ ...listing, photos: JSON.stringify(listing.photos) });
  return listing;
}
