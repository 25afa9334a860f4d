import {
  createPriceInput,
  listingFieldsSchema,
  parsePriceInput,
  type DecimalSeparator,
} from '@kelok/core';
import { z } from 'zod';

import { photoSchema } from '@/lib/media/photo';

import type { ListingContent } from './listingOperations';
import type { DisplayedListing } from './pendingListings';

const { title, description, placeName, category, condition, currency } = listingFieldsSchema.shape;

/** The form's values, complete or not. */
export const listingDraftSchema = z.object({
  photos: z.array(photoSchema),
  title: z.string(),
  description: z.string(),
  category,
  condition,
  currency,
  priceText: z.string(),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  placeName: z.string(),
});
export type ListingDraft = z.infer<typeof listingDraftSchema>;

/** True for a form that holds only defaults. */
export function isListingDraftEmpty({
  photos,
  title,
  description,
  priceText,
}: ListingDraft): boolean {
  return photos.length === 0 && `${title}${description}${priceText}`.trim() === '';
}

export const listingFormSchema = listingDraftSchema
  .extend({ title, description, placeName, photos: z.array(photoSchema).min(1) })
  .refine((draft) => draft.position !== null, { path: ['position'] })
  .refine((draft) => !!parsePriceInput(draft.priceText, draft.currency), { path: ['priceText'] })
  .transform(({ photos, position, priceText, ...fields }): ListingContent => ({
    photos,
    fields: listingFieldsSchema.parse({
      ...fields,
      ...position,
      priceMinor: parsePriceInput(priceText, fields.currency),
    }),
  }));

export function convertListingToDraft(
  listing: DisplayedListing,
  decimalSeparator: DecimalSeparator,
): ListingDraft {
  return listingDraftSchema.parse({
    ...listing,
    photos: listing.photoUrls,
    priceText: createPriceInput(listing.priceMinor, listing.currency, decimalSeparator),
    position: { lat: listing.lat, lng: listing.lng },
  });
}
